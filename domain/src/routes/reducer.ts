import { millisecondsInMinute } from 'date-fns/constants';

import { exceedsMaxSpeed, type Fix, isSampleDue, isUsableFix } from './fixes';
import { measureDistanceM } from './geometry';

// Samples that stay this close to one point for this long count as that point.
const STOP_RADIUS_M = 50;
const STOP_DURATION_MS = 3 * millisecondsInMinute;
// A longer interval between usable fixes is reported, because travel during it is at best a straight line.
const MIN_GAP_MS = 5 * millisecondsInMinute;

/** What the next batch needs. It is JSON, and its size does not grow with the route. */
export interface RouteState {
  lastFix: Fix;
  lastSample: Fix;
  /** The route's newest point, and the center of a possible stop. */
  anchor: Fix;
  /** Samples within STOP_RADIUS_M of `anchor` that may still prove to be travel or a stop. */
  pendingSamples: Fix[];
  /** The route's length and number of points, up to and including `anchor`. */
  distanceM: number;
  pointCount: number;
  /** The total duration of the gaps between fixes. */
  gapMs: number;
}

export interface RouteUpdate {
  /** Null until the first usable fix. */
  state: RouteState | null;
  /** The route from the previous state's anchor onward. It replaces any points stored for that span. */
  points: Fix[];
}

interface Accumulator {
  state: RouteState;
  /** The points before `state.anchor` that this batch has confirmed. */
  confirmedPoints: Fix[];
}

function startRoute(fix: Fix): Accumulator {
  return {
    state: { lastFix: fix, lastSample: fix, anchor: fix, pendingSamples: [], distanceM: 0, pointCount: 1, gapMs: 0 },
    confirmedPoints: [],
  };
}

function addSample({ state, confirmedPoints }: Accumulator, sample: Fix): void {
  const isOutsideStop = (fix: Fix): boolean => measureDistanceM(state.anchor, fix) > STOP_RADIUS_M;
  const hasStopped = sample.t - state.anchor.t >= STOP_DURATION_MS;
  const samples = hasStopped ? [sample].filter(isOutsideStop) : [...state.pendingSamples, sample];
  state.lastSample = sample;
  state.pendingSamples = samples;

  // Advances the anchor until every pending sample is within its radius.
  for (const nextAnchor of samples) {
    if (!state.pendingSamples.some(isOutsideStop)) break;
    confirmedPoints.push(state.anchor);
    state.distanceM += measureDistanceM(state.anchor, nextAnchor);
    state.pointCount += 1;
    state.anchor = nextAnchor;
    state.pendingSamples = state.pendingSamples.slice(1);
  }
}

function addFix(accumulator: Accumulator | null, fix: Fix): Accumulator {
  if (accumulator === null) return startRoute(fix);
  const { state } = accumulator;
  if (fix.t <= state.lastFix.t) return accumulator;
  // Until the route has moved, the wrong fix may be its first, and restarting loses no distance.
  if (exceedsMaxSpeed(state.lastFix, fix)) return state.pointCount === 1 ? startRoute(fix) : accumulator;
  const intervalMs = fix.t - state.lastFix.t;
  if (intervalMs >= MIN_GAP_MS) state.gapMs += intervalMs;
  state.lastFix = fix;
  if (isSampleDue(state.lastSample, fix)) addSample(accumulator, fix);
  return accumulator;
}

/** Applies a batch of fixes in any order. Its cost depends on the batch, not on the route so far. */
export function reduceRoute(previousState: RouteState | null, fixes: readonly Fix[]): RouteUpdate {
  const accumulator = fixes
    .filter(isUsableFix)
    // iOS timestamps can be fractional.
    .map((fix) => ({ ...fix, t: Math.round(fix.t) }))
    .sort((left, right) => left.t - right.t)
    .reduce<Accumulator | null>(addFix, previousState && { state: { ...previousState }, confirmedPoints: [] });
  if (accumulator === null) return { state: null, points: [] };
  const { state, confirmedPoints } = accumulator;
  return { state, points: [...confirmedPoints, state.anchor, ...state.pendingSamples.slice(-1)] };
}
