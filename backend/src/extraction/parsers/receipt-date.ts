import type { ExtractedFields } from '@roadtally/domain/scan/extraction';

import type { ReadingHints } from '../photo-reader';
import type { TextRow } from '../text';
import { getDigitProbability } from './amounts';
import { CONFIDENCE } from './confidence';
import { countDaysBetween, type DateMatch, findDates, resolveDate } from './dates';
import { createLabelPattern, normalizeLabel } from './labels';

const DATE_LABEL = createLabelPattern(
  'date, datum, fecha, data, tarikh, tarih, paid, exit, exited, out, ende, ausfahrt',
);
const START_LABEL = createLabelPattern('entry, entered, enter, arrival, arrived, in$, from$, start, beginn, einfahrt');
const DEADLINE_LABEL =
  createLabelPattern(`exp, expir, valid, until, good thru, good through, before, ends, due, return, by$,
  since, offer, next, gultig, bis, jusqu, hasta, warranty`);
const TIME_PATTERN =
  /(?<!\d[:;]?)([01]?\d|2[0-3]) ?[:;] ?([0-5]\d)(?: ?: ?[0-5]\d)?(?!\d)(?: ?([ap])\.?[mhn]?(?![a-z]))?/i;
const RECENT_DAYS = 100;
const PLAUSIBLE_DAYS = 400;
const LEGIBLE_PROBABILITY = 0.85;
const CERTAIN_PROBABILITY = 0.97;
const DECISIVE_MARGIN = 1;

interface DateCandidate {
  date: string;
  score: number;
  /** Legible, complete, plausible and in an order that needs no guess. */
  isClear: boolean;
  rowIndex: number;
  text: string;
}

function scoreAge(ageDays: number): number {
  if (ageDays > PLAUSIBLE_DAYS) return 0;
  // The fraction only breaks ties, in favor of the later date.
  return (ageDays <= RECENT_DAYS ? 4 : 2.5) - ageDays / (10 * PLAUSIBLE_DAYS);
}

function listCandidates(row: TextRow, rowIndex: number, dateMatch: DateMatch, today: string): DateCandidate[] {
  const { match, interpretations } = dateMatch;
  const label = normalizeLabel(row.text.slice(0, match.index));
  if (DEADLINE_LABEL.test(label)) return [];
  const probability = getDigitProbability(row.probabilities, match);
  const isLegible = probability >= LEGIBLE_PROBABILITY;
  const hasTime = TIME_PATTERN.test(row.text.replace(match[0], ' '));
  const contextScore = Number(DATE_LABEL.test(label)) + Number(hasTime) - 2 * Number(START_LABEL.test(label));

  return interpretations.flatMap((parts) => {
    const printedAge = countDaysBetween(resolveDate(parts, today), today);
    const isYearMisread = !isLegible && (printedAge < -1 || printedAge > PLAUSIBLE_DAYS);
    const year = isYearMisread ? undefined : parts.year;
    const date = resolveDate({ ...parts, year }, today);
    const ageDays = countDaysBetween(date, today);
    if (ageDays < -1 || (year === undefined && ageDays > RECENT_DAYS)) return [];

    const isOrderKnown = parts.isExpectedOrder || interpretations.length === 1;
    const penalty = (isOrderKnown ? 0 : 3) + (year === undefined ? 3 : 0) + (isLegible ? 0 : 0.5);
    const maxClearAge = probability >= CERTAIN_PROBABILITY ? PLAUSIBLE_DAYS : RECENT_DAYS;
    const isClear = isLegible && isOrderKnown && year !== undefined && ageDays <= maxClearAge;
    return [{ date, score: scoreAge(ageDays) + contextScore - penalty, isClear, rowIndex, text: match[0] }];
  });
}

/** Takes the time that is printed nearest to the date. */
function findTime(rows: TextRow[], date: DateCandidate): ExtractedFields['time'] {
  const [nearest] = rows
    .flatMap((row, rowIndex) => {
      const match = TIME_PATTERN.exec(row.text.replace(date.text, ' '.repeat(date.text.length)));
      return match === null ? [] : [{ row, match, distance: Math.abs(rowIndex - date.rowIndex) }];
    })
    .sort((a, b) => a.distance - b.distance);
  if (nearest === undefined) return undefined;

  const [, hourText, minute, meridiem] = nearest.match;
  const afternoonOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour =
    meridiem === undefined || Number(hourText) > 12 ? Number(hourText) : (Number(hourText) % 12) + afternoonOffset;
  const isLegible = getDigitProbability(nearest.row.probabilities, nearest.match) >= LEGIBLE_PROBABILITY;
  return {
    value: `${String(hour).padStart(2, '0')}:${minute}`,
    confidence: isLegible && nearest.distance <= 2 ? CONFIDENCE.clear : CONFIDENCE.likely,
  };
}

export function findReceiptDate(rows: TextRow[], hints: ReadingHints): Pick<ExtractedFields, 'date' | 'time'> {
  const candidates = rows.flatMap((row, rowIndex) =>
    findDates(row.text, hints.locale).flatMap((match) => listCandidates(row, rowIndex, match, hints.today)),
  );
  const ranked = candidates
    .map((candidate) => {
      const isRepeated = candidates.some(
        ({ date, rowIndex }) => date === candidate.date && rowIndex !== candidate.rowIndex,
      );
      return { ...candidate, isRepeated, score: candidate.score + (isRepeated ? 1.5 : 0) };
    })
    .sort((a, b) => b.score - a.score);
  const [best] = ranked;
  if (best === undefined) return {};

  const hasRival = ranked.some(({ date, score }) => date !== best.date && best.score - score < DECISIVE_MARGIN);
  const isRecent = countDaysBetween(best.date, hints.today) <= RECENT_DAYS;
  const unclearConfidence = isRecent ? CONFIDENCE.likely : CONFIDENCE.guessed;
  const clearConfidence = best.isRepeated ? CONFIDENCE.confirmed : CONFIDENCE.clear;
  return {
    date: { value: best.date, confidence: best.isClear && !hasRival ? clearConfidence : unclearConfidence },
    time: findTime(rows, best),
  };
}
