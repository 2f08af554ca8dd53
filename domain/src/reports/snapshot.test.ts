import { describe, expect, test } from 'vitest';

import { compareSnapshots, createSnapshot, serializeSnapshot } from './snapshot';

const TOTALS = {
  incomeMinor: 12_000,
  expenseMinor: 3000,
  netMinor: 9000,
  transactionCount: 2,
  distanceM: 85 * 1609.344,
  durationMs: 0,
  shiftCount: 1,
};
const SNAPSHOT = { income: 12_000, expense: 3000, net: 9000, miles: 85, shiftCount: 1, txCount: 2 };

describe('createSnapshot', () => {
  test('stores money in minor units and distance in miles', () => {
    expect(createSnapshot(TOTALS)).toEqual(SNAPSHOT);
  });

  test('keeps an unknown distance null', () => {
    expect(createSnapshot({ ...TOTALS, distanceM: null }).miles).toBeNull();
  });
});

test('serializeSnapshot does not depend on key order', () => {
  const { income, ...otherFields } = SNAPSHOT;
  expect(serializeSnapshot({ ...otherFields, income })).toBe(JSON.stringify(SNAPSHOT));
});

describe('compareSnapshots', () => {
  test('finds no difference between equal snapshots', () => {
    expect(compareSnapshots(SNAPSHOT, { ...SNAPSHOT })).toEqual([]);
  });

  test.each(Object.entries(SNAPSHOT))('reports a change of 1 in %s', (field, stored) => {
    expect(compareSnapshots(SNAPSHOT, { ...SNAPSHOT, [field]: stored + 1 })).toEqual([
      { field, stored, current: stored + 1 },
    ]);
  });

  test('reports a change of 0.01 miles', () => {
    expect(compareSnapshots(SNAPSHOT, { ...SNAPSHOT, miles: 85.01 })).toHaveLength(1);
  });

  test('ignores floating-point error in miles', () => {
    expect(compareSnapshots(SNAPSHOT, { ...SNAPSHOT, miles: 85.000001 })).toEqual([]);
  });

  test('reports a distance that became known', () => {
    expect(compareSnapshots({ ...SNAPSHOT, miles: null }, SNAPSHOT)).toEqual([
      { field: 'miles', stored: null, current: 85 },
    ]);
  });
});
