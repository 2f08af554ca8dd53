import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getAmountToAdd, getStatementRange } from './reconciliation';

test.each([
  ['difference', 2800],
  ['full', 64_000],
] as const)('with 612.00 logged, choosing %s for a statement of 640.00 adds %i', (choice, expected) => {
  expect(getAmountToAdd(64_000, 61_200, choice)).toBe(expected);
});

test('adding the difference brings the total to the larger of the statement and the logged income', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1 }), fc.nat(), (statementMinor, loggedMinor) => {
      const totalMinor = loggedMinor + getAmountToAdd(statementMinor, loggedMinor, 'difference');
      expect(totalMinor).toBe(Math.max(statementMinor, loggedMinor));
    }),
  );
});

test('the range covers whole local days across a daylight-saving change', () => {
  expect(getStatementRange('2027-03-08', '2027-03-14T16:00:00.000Z')).toEqual({
    startAt: '2027-03-08T05:00:00.000Z',
    endAt: '2027-03-15T04:00:00.000Z',
  });
});
