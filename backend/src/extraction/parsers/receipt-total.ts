import type { ExtractedField } from '@roadtally/domain/scan/extraction';

import { CONFIDENCE } from './confidence';
import { correctReceiptLines } from './receipt-corrections';
import type { ReceiptLine } from './receipt-lines';
import { listDerivations, listNetPayments, listSums, listValues } from './receipt-sums';

const EVIDENCE_WEIGHTS = {
  hasTotalLabel: 4,
  hasFinalLabel: 1.5,
  hasSubtotalLabel: 0.5,
  equalsPayment: 3,
  equalsNetPayment: 3.5,
  equalsSum: 3,
  isRepeated: 1,
  isLargest: 1.5,
  isLegible: 0.5,
  isCashRounded: 2,
  isSuperseded: -6,
  isFarBelowSubtotal: -3,
};
type Evidence = Record<keyof typeof EVIDENCE_WEIGHTS, boolean>;

const LEGIBLE_PROBABILITY = 0.9;
const DECISIVE_MARGIN = 2.5;
/** The smallest coin, in minor units, where cash totals are rounded. */
const CASH_STEP = 5;

interface Candidate {
  value: number;
  evidence: Evidence;
  score: number;
}

function scoreEvidence(evidence: Evidence): number {
  const names = Object.keys(evidence) as (keyof Evidence)[];
  return names.reduce((score, name) => score + (evidence[name] ? EVIDENCE_WEIGHTS[name] : 0), 0);
}

function listCandidates(lines: ReceiptLine[]): Candidate[] {
  const amounts = lines.flatMap((line) => line.amounts);
  const totals = listValues(lines, 'total', 'finalTotal');
  const subtotals = listValues(lines, 'subtotal');
  const netPayments = listNetPayments(lines);
  const payments = netPayments.length > 0 ? [] : listValues(lines, 'payment', 'cash');
  const sums = listSums(lines);
  const prices = [...totals, ...subtotals, ...listValues(lines, 'item')];
  const largestPrice = Math.max(...prices);
  const paidValues = [...totals, ...payments, ...netPayments];
  const roundedValues = listValues(lines, 'rounding').length > 0 ? paidValues : [...totals, ...netPayments];
  const roundsTo = (exact: number, rounded: number): boolean =>
    exact % CASH_STEP !== 0 && rounded % CASH_STEP === 0 && Math.abs(rounded - exact) < CASH_STEP;
  const supersededValues = listDerivations(lines)
    .filter(({ result }) => result.role !== 'cash' && paidValues.includes(result.amount.minor))
    .map(({ base }) => base.amount.minor);
  // A total that was paid exactly, with change that leaves another printed price, was a prepayment.
  const prepaidValues = netPayments.some((value) => amounts.some((amount) => amount.minor === value))
    ? listValues(lines, 'cash').filter((value) => !netPayments.includes(value))
    : [];

  return [...new Set([...prices, ...paidValues])]
    .filter((value) => value > 0)
    .map((value) => {
      const occurrences = amounts.filter((amount) => amount.minor === value);
      const evidence: Evidence = {
        hasTotalLabel: totals.includes(value),
        hasFinalLabel: listValues(lines, 'finalTotal').includes(value),
        hasSubtotalLabel: subtotals.includes(value),
        equalsPayment: payments.includes(value),
        equalsNetPayment: netPayments.includes(value),
        equalsSum: sums.includes(value),
        isRepeated: occurrences.length > 1,
        isLargest: Math.abs(value - largestPrice) < CASH_STEP,
        isLegible: occurrences.some((amount) => amount.probability >= LEGIBLE_PROBABILITY),
        isCashRounded: roundedValues.includes(value) && totals.some((total) => roundsTo(total, value)),
        isSuperseded:
          supersededValues.includes(value) ||
          prepaidValues.includes(value) ||
          roundedValues.some((rounded) => roundsTo(value, rounded)),
        isFarBelowSubtotal: subtotals.some((subtotal) => value < subtotal / 2),
      };
      return { value, evidence, score: scoreEvidence(evidence) };
    });
}

function rateConfidence({ evidence, score }: Candidate, secondBestScore: number): number {
  const { hasTotalLabel, equalsPayment, equalsNetPayment, equalsSum, isRepeated, isLargest, isLegible } = evidence;
  const sourceCount = [hasTotalLabel, equalsPayment || equalsNetPayment, equalsSum].filter(Boolean).length;
  if (sourceCount === 0) return evidence.hasSubtotalLabel ? CONFIDENCE.likely : CONFIDENCE.guessed;
  if (score - secondBestScore < DECISIVE_MARGIN || evidence.isSuperseded) return CONFIDENCE.likely;
  if (sourceCount > 1) return CONFIDENCE.confirmed;
  const isClear = isLegible && isLargest && (hasTotalLabel || equalsNetPayment || (equalsPayment && isRepeated));
  return isClear ? CONFIDENCE.clear : CONFIDENCE.likely;
}

/** True when the receipt's own arithmetic gives results and `value` is none of them. */
function isContradicted(value: number, lines: ReceiptLine[]): boolean {
  const computedValues = [...listSums(lines), ...listNetPayments(lines), ...listValues(lines, 'payment')];
  return computedValues.length > 0 && !computedValues.includes(value);
}

export function findReceiptTotal(recognizedLines: ReceiptLine[]): ExtractedField<number> | undefined {
  const lines = correctReceiptLines(recognizedLines);
  const [best, secondBest] = listCandidates(lines).sort((a, b) => b.score - a.score || b.value - a.value);
  if (best === undefined) return undefined;
  const confidence = rateConfidence(best, secondBest?.score ?? 0);
  const isDoubtful = confidence === CONFIDENCE.clear && isContradicted(best.value, lines);
  return { value: best.value, confidence: isDoubtful ? CONFIDENCE.likely : confidence };
}
