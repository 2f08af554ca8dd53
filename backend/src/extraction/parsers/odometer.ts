import type { ExtractedFields } from '@roadtally/domain/scan/extraction';

import type { ReadingHints } from '../photo-reader';
import type { TextSpan } from '../text';
import { CONFIDENCE } from './confidence';
import { countKindTerms, resemblesOtherKind } from './document-kind';
import { listVotes, type Vote } from './odometer-votes';

/** Distances since the last known reading, in its unit. */
const USUAL_DISTANCE = 1000;
const PLAUSIBLE_DISTANCE = 10_000;
const MIN_SCORE = 0.02;
const LEGIBLE_PROBABILITY = 0.85;
const DECISIVE_SHARE = 0.8;
const MIN_AGREEING_VOTES = 3;
const MIN_DISSENT_PROBABILITY = 0.5;

function isWithinDistance(value: number, lastOdometer: number | undefined, distance: number): boolean {
  return lastOdometer !== undefined && value >= Math.floor(lastOdometer) && value <= lastOdometer + distance;
}

function ratePlausibility({ value, cut, digitCount, isLabeled }: Vote, lastOdometer?: number): number {
  // Three digits fall within the expected range by chance.
  if (isWithinDistance(value, lastOdometer, USUAL_DISTANCE)) return digitCount > 3 ? 1 : 0.1;
  if (cut === 'fragment' || digitCount < 4) return 0;
  if (digitCount > 4 && isWithinDistance(value, lastOdometer, PLAUSIBLE_DISTANCE)) return 0.1;
  if (digitCount > 6) return 0;
  // Without a usable last reading, the last digit is taken for tenths only when it is the seventh.
  if (cut === 'withoutTenths') return digitCount === 6 ? 0.03 : 0;
  return digitCount > 4 || isLabeled ? 0.03 : 0.001;
}

/** `spans` can hold several readings of the same number, which vote. */
export function parseOdometer(spans: TextSpan[], { lastOdometer }: ReadingHints): ExtractedFields {
  if (resemblesOtherKind(spans, 'odometer', ['receipt', 'statement', 'fuel'])) return {};
  const votes = spans
    .flatMap(listVotes)
    .map((vote) => ({ ...vote, weight: vote.weight * ratePlausibility(vote, lastOdometer) }));
  const scores = new Map<number, number>();
  for (const { value, weight } of votes) scores.set(value, (scores.get(value) ?? 0) + weight);
  const [value, score] = [...scores].sort((a, b) => b[1] - a[1])[0] ?? [0, 0];
  if (score < MIN_SCORE) return {};

  const agreeing = votes.filter((vote) => vote.value === value && vote.weight > 0);
  // A display's 1 and 7 can be confused in most readings, so a majority does not settle a disagreement.
  const isDisputed = votes
    .filter((vote) => vote.cut === 'whole' && vote.digitCount > 3 && vote.probability >= MIN_DISSENT_PROBABILITY)
    .some((vote) => vote.value !== value && isWithinDistance(vote.value, lastOdometer, USUAL_DISTANCE));
  const isAgreed =
    agreeing.length >= MIN_AGREEING_VOTES &&
    !isDisputed &&
    agreeing.some((vote) => vote.probability >= LEGIBLE_PROBABILITY && vote.digitCount > 3) &&
    score >= DECISIVE_SHARE * votes.reduce((sum, vote) => sum + vote.weight, 0);
  if (isWithinDistance(value, lastOdometer, USUAL_DISTANCE)) {
    return { odometer: { value, confidence: isAgreed ? CONFIDENCE.confirmed : CONFIDENCE.likely } };
  }
  // Outside the expected range, a pump's volume such as 12.540 would pass for a reading.
  if (countKindTerms(spans, 'fuel') > countKindTerms(spans, 'odometer')) return {};
  const isClear =
    isAgreed && lastOdometer === undefined && agreeing.some((vote) => vote.isLabeled && vote.digitCount > 4);
  return { odometer: { value, confidence: isClear ? CONFIDENCE.clear : CONFIDENCE.guessed } };
}
