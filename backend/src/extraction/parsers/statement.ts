import type { ExtractedFields, ScanKind } from '@roadtally/domain/scan/extraction';

import type { ReadingHints } from '../photo-reader';
import type { TextRow } from '../text';
import { createAmountFormat } from './amounts';
import { CONFIDENCE } from './confidence';
import { countKindTerms, resemblesOtherKind } from './document-kind';
import { normalizeLabel } from './labels';
import { findEarnings } from './statement-earnings';
import { findStatementPeriod } from './statement-period';
import { findPlatform } from './statement-platform';

const OTHER_KINDS: ScanKind[] = ['receipt', 'fuel', 'odometer'];

export function parseStatement(rows: TextRow[], hints: ReadingHints): ExtractedFields {
  const amountMinor = findEarnings(rows, createAmountFormat(hints));
  if (amountMinor === undefined) return {};
  const { periodStart, date } = findStatementPeriod(rows, hints);
  const platform = findPlatform(rows.map((row) => normalizeLabel(row.text)));
  const fields = { amountMinor, periodStart, date, platform };

  // Some platforms word their statement as an invoice, but a receipt does not cover several days.
  if (periodStart?.value !== date?.value) return fields;
  if (resemblesOtherKind(rows, 'statement', OTHER_KINDS)) return {};
  if (countKindTerms(rows, 'statement') > 0) return fields;

  const minConfidence = date === undefined && platform === undefined ? CONFIDENCE.clear : CONFIDENCE.likely;
  const hasOtherWording = OTHER_KINDS.some((kind) => countKindTerms(rows, kind) > 0);
  return amountMinor.confidence >= minConfidence && !hasOtherWording ? fields : {};
}
