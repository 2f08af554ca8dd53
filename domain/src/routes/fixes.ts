import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { type Coordinate, measureDistanceM } from './geometry';

const MAX_ACCURACY_M = 50;
const MAX_SPEED_M_PER_HOUR = 250_000;
const SAMPLE_INTERVAL_MS = 10_000;
const SAMPLE_DISTANCE_M = 20;
const MAX_CLOCK_SKEW_MS = 5 * millisecondsInMinute;
const SIGNAL_TIMEOUT_MS = millisecondsInMinute;

/** One position from the phone. `t` is in milliseconds since the Unix epoch. */
export interface Fix extends Coordinate {
  t: number;
  accuracyM: number;
}

export type SignalStatus = 'searching' | 'receiving' | 'lost';

/** iOS marks invalid coordinates with a negative accuracy. NaN fails every comparison. */
export function isUsableFix({ t, lat, lng, accuracyM }: Fix): boolean {
  const isValidPosition = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return Number.isFinite(t) && isValidPosition && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

/** Excludes cached fixes, and future ones, after which every real fix would look out of order. */
export function isFixInShift({ t }: Fix, startAt: string, now: Date): boolean {
  return t >= Date.parse(startAt) && t <= now.getTime() + MAX_CLOCK_SKEW_MS;
}

export function exceedsMaxSpeed(from: Fix, to: Fix): boolean {
  return measureDistanceM(from, to) > (MAX_SPEED_M_PER_HOUR * (to.t - from.t)) / millisecondsInHour;
}

export function isSampleDue(lastSample: Fix, fix: Fix): boolean {
  return fix.t - lastSample.t >= SAMPLE_INTERVAL_MS || measureDistanceM(lastSample, fix) >= SAMPLE_DISTANCE_M;
}

export function getSignalStatus(lastFixTime: number | null, startAt: string, now: Date): SignalStatus {
  if (now.getTime() - (lastFixTime ?? Date.parse(startAt)) > SIGNAL_TIMEOUT_MS) return 'lost';
  return lastFixTime === null ? 'searching' : 'receiving';
}
