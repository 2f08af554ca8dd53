import type { ExtractedField } from '@roadtally/domain/scan/extraction';

import type { TextRow, TextSpan } from '../text';
import { type Amount, type AmountFormat, findAmounts, removeMisreadSymbol } from './amounts';
import { CONFIDENCE } from './confidence';
import { createLabelPattern, normalizeLabel } from './labels';
import { MONTH_NAME } from './month-names';
import { type AmountRole, classifyStatementLabel } from './statement-roles';

const ROLE_SCORES: Record<AmountRole, number> = {
  netEarnings: 7,
  totalEarnings: 5.5,
  earnings: 3,
  payout: 1.5,
  unlabeled: 0,
  component: -3,
  excluded: -10,
};
const HEADLINE_SCORE = 4;
const SUM_SCORE = 3;
const DECISIVE_MARGIN = 2;
/** A headline is this much taller than the median text. */
const HEADLINE_HEIGHT_RATIO = 1.3;
const MAX_SUM_TERMS = 10;
const LEGIBLE_PROBABILITY = 0.9;
/** A whole number counts as money only when it stands alone, apart from a currency symbol or code. */
const LONE_NUMBER = new RegExp(String.raw`^(?!.*${MONTH_NAME})\D{0,5}\d[\d., ]{0,14}\D{0,3}$`, 'i');
const BUTTON_LABEL = createLabelPattern('^cash out, ^withdraw$, ^transfer$, ^view, ^see');

interface LabeledAmount extends Amount {
  role: AmountRole;
}

/** Classifies the nearest classifiable caption directly above or below `span`. */
function classifyCaption(span: TextSpan, captions: TextSpan[], isLarge: boolean): AmountRole {
  const measureDistance = (caption: TextSpan): number => Math.abs(caption.centerY - span.centerY);
  const roles = captions
    .filter((caption) => Math.abs(caption.centerX - span.centerX) < (caption.width + span.width) / 2)
    .filter((caption) => measureDistance(caption) < 1.5 * (caption.height + span.height))
    .sort((a, b) => measureDistance(a) - measureDistance(b))
    .filter((caption) => !BUTTON_LABEL.test(normalizeLabel(caption.text)))
    .map((caption) => ({
      role: classifyStatementLabel(normalizeLabel(caption.text)),
      isAbove: caption.centerY < span.centerY,
    }))
    // Beside a large figure, text such as "42 trips" is a statistic and not its label.
    .filter(({ role }) => role !== 'unlabeled' && !(isLarge && role === 'component'));
  const nearestRole = roles[0]?.role ?? 'unlabeled';
  // "Next payout" below a balance does not make the balance a payout.
  const isBelowExcluded = roles.find(({ isAbove }) => isAbove)?.role === 'excluded';
  return nearestRole === 'payout' && isBelowExcluded ? 'excluded' : nearestRole;
}

function listLabeledAmounts(rows: TextRow[], format: AmountFormat, headlineHeight: number): LabeledAmount[] {
  const allAmounts = rows.flatMap((row) => row.spans).flatMap((span) => findAmounts(span, format));
  const allowsWhole = allAmounts.filter((amount) => amount.hasFraction).length < 2;
  const amounts = allAmounts.filter(
    ({ hasFraction, span }) => hasFraction || (LONE_NUMBER.test(span.text) && (allowsWhole || /[$£¥]/.test(span.text))),
  );
  const listRowAmounts = (row: TextRow): Amount[] => amounts.filter((amount) => row.spans.includes(amount.span));
  const captions = rows.filter((row) => listRowAmounts(row).length === 0).flatMap((row) => row.spans);

  return rows.flatMap((row) =>
    listRowAmounts(row).map((amount) => {
      const labelSpans = row.spans.slice(0, row.spans.indexOf(amount.span) + 1);
      const label = normalizeLabel(labelSpans.map((span) => span.text).join(' '));
      const role = /[a-z]{4}|tip|tax|fee/.test(label)
        ? classifyStatementLabel(label)
        : classifyCaption(amount.span, captions, amount.span.height >= headlineHeight);
      return { ...amount, role };
    }),
  );
}

/** Lists the signed sum of every run of two or more consecutive nonzero amounts. */
function listRunSums(amounts: Amount[]): Set<number> {
  const terms = amounts.filter(({ minor }) => minor > 0).map(({ minor, isNegative }) => (isNegative ? -minor : minor));
  const sums = new Set<number>();
  terms.forEach((firstTerm, index) => {
    let sum = firstTerm;
    for (const term of terms.slice(index + 1, index + MAX_SUM_TERMS)) {
      sum += term;
      sums.add(sum);
    }
  });
  return sums;
}

export function findEarnings(rows: TextRow[], format: AmountFormat): ExtractedField<number> | undefined {
  const heights = rows.flatMap((row) => row.spans.map((span) => span.height)).sort((a, b) => a - b);
  const headlineHeight = HEADLINE_HEIGHT_RATIO * (heights[Math.floor((heights.length - 1) / 2)] ?? 0);
  const amounts = listLabeledAmounts(rows, format, headlineHeight);
  const sums = listRunSums(amounts);
  const candidates = amounts.filter(({ minor, isNegative, role }) => minor > 0 && !isNegative && role !== 'excluded');
  const maxHeight = Math.max(headlineHeight, ...candidates.map(({ span }) => span.height));

  const ranked = candidates
    .map((amount) => {
      const sum = [amount.minor, removeMisreadSymbol(amount)].find((value) => value !== undefined && sums.has(value));
      const isHeadline = amount.span.height === maxHeight;
      const isRepeated = amounts.some((other) => other !== amount && other.minor === amount.minor);
      const score =
        ROLE_SCORES[amount.role] + (isHeadline ? HEADLINE_SCORE : 0) + (sum ? SUM_SCORE : 0) + Number(isRepeated) / 2;
      return { value: sum ?? amount.minor, score, isSum: sum !== undefined, probability: amount.probability };
    })
    .sort((a, b) => b.score - a.score || b.value - a.value);
  const [best] = ranked;
  if (best === undefined || best.score < 0) return undefined;

  const { value, score, isSum, probability } = best;
  const margin = score - (ranked.find((other) => other.value !== value)?.score ?? 0);
  if (score < ROLE_SCORES.payout) return { value, confidence: CONFIDENCE.guessed };
  if (score < ROLE_SCORES.totalEarnings || margin < DECISIVE_MARGIN) return { value, confidence: CONFIDENCE.likely };
  if (isSum) return { value, confidence: CONFIDENCE.confirmed };
  return { value, confidence: probability >= LEGIBLE_PROBABILITY ? CONFIDENCE.clear : CONFIDENCE.likely };
}
