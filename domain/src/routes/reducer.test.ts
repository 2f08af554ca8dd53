import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { Fix } from './fixes';
import { measurePathM } from './geometry';
import { reduceRoute, type RouteUpdate } from './reducer';

const METERS_PER_DEGREE = 111_319.49;

function buildFix(second: number, northM: number, fields: Partial<Fix> = {}): Fix {
  return { t: second * 1000, lat: 40 + northM / METERS_PER_DEGREE, lng: -75, accuracyM: 5, ...fields };
}

function buildFixes(firstSecond: number, lastSecond: number, getNorthM: (second: number) => number) {
  const seconds = Array.from({ length: lastSecond - firstSecond + 1 }, (_value, index) => firstSecond + index);
  return seconds.map((second) => buildFix(second, getNorthM(second)));
}

/** Applies each update to the points so far, as the phone's store does. */
function reduceBatches(...batches: Fix[][]) {
  let route: RouteUpdate = { state: null, points: [] };
  for (const batch of batches) {
    const anchorTime = route.state?.anchor.t ?? 0;
    const { state, points } = reduceRoute(JSON.parse(JSON.stringify(route.state)), batch);
    route = { state, points: [...route.points.filter((point) => point.t < anchorTime), ...points] };
  }
  return route;
}

function measureBatches(...batches: Fix[][]) {
  return Math.round(measurePathM(reduceBatches(...batches).points));
}

/** 2,500 m due north, from second 10 to second 110. */
const DRIVE = buildFixes(10, 110, (second) => (second - 10) * 25);

test('sums the distances between consecutive points', () => {
  expect(measureBatches(DRIVE)).toBe(2500);
});

test('counts a gap without fixes as a straight line', () => {
  expect(measureBatches(DRIVE, [buildFix(410, 8500)])).toBe(8500);
});

describe('filters', () => {
  test.each([
    ['at 0,0', { lat: 0, lng: 0 }],
    ['with negative accuracy', { accuracyM: -1 }],
    ['with accuracy over 50 m', { accuracyM: 50.1 }],
    ['with a NaN coordinate', { lat: NaN }],
    ['with a latitude over 90', { lat: 91 }],
  ])('drops a first fix %s', (_name, fields) => {
    expect(measureBatches([buildFix(0, -300, fields)], DRIVE)).toBe(2500);
  });

  test('keeps a fix with an accuracy of exactly 50 m', () => {
    expect(measureBatches([buildFix(0, -300, { accuracyM: 50 })], DRIVE)).toBe(2800);
  });

  test('drops a stale first position that has a fresh timestamp', () => {
    expect(measureBatches([buildFix(8, -3000), buildFix(9, -3000)], DRIVE)).toBe(2500);
  });

  test.each([
    [69, 2569],
    [70, 2500],
  ])('applies the 250 km/h limit to a step of %i m in one second', (stepM, expectedM) => {
    expect(measureBatches(DRIVE, [buildFix(111, 2500 + stepM)])).toBe(expectedM);
  });

  test('continues after an outlier', () => {
    expect(measureBatches(DRIVE.with(50, buildFix(60, 90_000)))).toBe(2500);
  });

  test('ignores a repeated batch', () => {
    expect(measureBatches(DRIVE.slice(0, 50), DRIVE.slice(0, 50), DRIVE.slice(50))).toBe(2500);
  });

  test('adds nothing for a batch that arrives after a newer one', () => {
    expect(measureBatches(DRIVE.slice(0, 20), DRIVE.slice(40, 60), DRIVE.slice(20, 40), DRIVE.slice(60))).toBe(2500);
  });

  test('sorts the fixes of a batch', () => {
    expect(measureBatches(DRIVE.toReversed())).toBe(2500);
  });
});

describe('sampling', () => {
  test.each([
    ['10 s at low speed', 1, 10_000],
    ['20 m at high speed', 11, 2000],
  ])('takes a point every %s', (_name, speedMPerSecond, expectedIntervalMs) => {
    const { points } = reduceBatches(buildFixes(0, 200, (second) => second * speedMPerSecond));
    expect(points.slice(0, 3).map((point) => point.t)).toEqual([0, expectedIntervalMs, 2 * expectedIntervalMs]);
  });
});

describe('stops', () => {
  const getDriftM = (second: number) => 20 * Math.sin(second / 7);

  test('adds nothing for an hour of drift', () => {
    expect(measureBatches(buildFixes(0, 3600, getDriftM))).toBe(0);
  });

  test('counts the travel before and after a stop', () => {
    const stop = buildFixes(111, 999, (second) => 2520 + getDriftM(second));
    const departure = buildFixes(1000, 1100, (second) => 2550 + (second - 1000) * 25);
    expect(measureBatches(DRIVE, stop, departure)).toBe(5050);
  });

  test('counts traffic that moves at walking pace', () => {
    expect(measureBatches(buildFixes(0, 600, (second) => second * 0.7))).toBe(420);
  });
});

describe('any sequence of fixes', () => {
  const step = fc.record({
    seconds: fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 300 })),
    meters: fc.oneof(fc.integer({ min: -30, max: 30 }), fc.integer({ min: -900, max: 900 })),
    accuracyM: fc.integer({ min: -5, max: 60 }),
  });
  const fixSequence = fc.array(step, { maxLength: 80, size: 'max' }).map((steps) => {
    let second = 0;
    let northM = 0;
    return steps.map(({ seconds, meters, accuracyM }) => {
      second += seconds;
      northM += meters;
      return buildFix(second, northM, { accuracyM });
    });
  });

  test('gives the same route in one batch as fix by fix', () => {
    fc.assert(
      fc.property(fixSequence, (fixes) => {
        expect(reduceBatches(...fixes.map((fix) => [fix]))).toEqual(reduceBatches(fixes));
      }),
    );
  });

  test('has a live distance within 50 m of its final distance', () => {
    fc.assert(
      fc.property(fixSequence, (fixes) => {
        const { state, points } = reduceBatches(fixes);
        expect(Math.abs(measurePathM(points) - (state?.distanceM ?? 0))).toBeLessThan(50.01);
      }),
    );
  });
});

test('only intervals of five minutes or more without a fix count as gaps', () => {
  const { state } = reduceBatches([buildFix(0, 0), buildFix(60, 500)], [buildFix(660, 900)]);
  expect(state?.gapMs).toBe(600_000);
});
