import { MAX_TITLE_LENGTH } from '@roadtally/domain/records/fields';
import type { ExtractedField } from '@roadtally/domain/scan/extraction';

import { countDigits, getMeanProbability, type TextRow } from '../text';
import { CONFIDENCE } from './confidence';
import { createLabelPattern, normalizeLabel } from './labels';

const HEADER_ROW_COUNT = 7;
const MIN_ROW_PROBABILITY = 0.85;
const LEGIBLE_PROBABILITY = 0.8;
/** A row up to this length can be a legal suffix that wrapped below the name. */
const MAX_SUFFIX_LENGTH = 15;
const GREETING =
  /^\W*(?:welcome(?: ?t\w\b| ?to)?|thanks?(?: ?you)? for \w+(?: at| with)?|willkommen(?: bei)?|bienvenue(?: chez)?)/i;
/** A store number or a registration number after the name. */
const TRAILING_NUMBER = /(?:(?:store ?)?#|\() ?\d.*$/i;
const NOT_A_NAME =
  createLabelPattern(`receipt, invoice, quittung, rechnung, beleg, facture, ticket, order, copy, customer, thank, tel, fax, phone,
  www, http, date, time, cashier, server, ^table, pump, subtotal, reg no, gst, vat, street, road, ave, avenue, blvd, jalan, taman, strasse, rue`);
const COMPANY_SUFFIX = createLabelPattern('bhd, ltd, llc, inc, gmbh, plc, pty, sarl, enterprise, trading, company');

export function findReceiptMerchant(rows: TextRow[]): ExtractedField<string> | undefined {
  const candidates = rows
    .filter((row) => getMeanProbability(row) >= MIN_ROW_PROBABILITY)
    .slice(0, HEADER_ROW_COUNT)
    .flatMap((row) => {
      const text = row.text.slice(0, MAX_TITLE_LENGTH).replace(GREETING, '').replace(TRAILING_NUMBER, '');
      const name = text.replace(/^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu, '').replace(/' s\b/i, "'s");
      const label = normalizeLabel(name);
      const isAddressOrPrice = /^\d+ \w+ \w|\d[.,]\d\d/.test(name) || countDigits(name) > 4;
      if (label.length < 2 || isAddressOrPrice || NOT_A_NAME.test(label)) return [];
      return [{ row, name, isCompany: COMPANY_SUFFIX.test(label), height: row.spans[0]?.height ?? 0 }];
    });
  const maxHeight = Math.max(...candidates.map((candidate) => candidate.height));
  const [best] = candidates
    .map((candidate, index) => ({
      ...candidate,
      index,
      score:
        (2 * candidate.height) / maxHeight +
        (candidate.isCompany && candidate.name.length > MAX_SUFFIX_LENGTH ? 1.5 : 0) -
        0.6 * index,
    }))
    .sort((a, b) => b.score - a.score);
  if (best === undefined) return undefined;
  const isClear = (best.index === 0 || best.isCompany) && Math.min(...best.row.probabilities) >= LEGIBLE_PROBABILITY;
  return { value: best.name, confidence: isClear ? CONFIDENCE.clear : CONFIDENCE.likely };
}
