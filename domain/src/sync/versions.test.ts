import fc from 'fast-check';
import { expect, test } from 'vitest';

import { compareRecords, getNextUpdatedAt } from './versions';

const instantArbitrary = fc.constantFrom('2026-03-01T10:00:00.000Z', '2026-03-01T10:00:00.001Z');
const dateArbitrary = fc.date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
const recordArbitrary = fc.record({
  id: fc.constant('id'),
  createdAt: instantArbitrary,
  updatedAt: instantArbitrary,
  deletedAt: fc.option(instantArbitrary),
  note: fc.string({ maxLength: 2 }),
});

test('the winner does not depend on the order of arrival', () => {
  fc.assert(
    fc.property(fc.array(recordArbitrary, { minLength: 1 }), (records) => {
      const findWinner = (list: typeof records) =>
        list.reduce((winner, record) => (compareRecords(record, winner) > 0 ? record : winner));

      expect(findWinner(records.toReversed())).toEqual(findWinner(records));
    }),
  );
});

test('the order of properties does not affect the comparison', () => {
  fc.assert(
    fc.property(recordArbitrary, ({ note, ...base }) => {
      const noteFirst = { note, ...base };
      const noteLast = { ...base, note };

      expect(compareRecords(noteFirst, noteLast)).toBe(0);
    }),
  );
});

test('a tombstone beats every live version', () => {
  fc.assert(
    fc.property(recordArbitrary, recordArbitrary, instantArbitrary, (left, right, deletedAt) => {
      expect(compareRecords({ ...left, deletedAt }, { ...right, deletedAt: null })).toBeGreaterThan(0);
    }),
  );
});

test('the next updatedAt is later than the previous one for any clock', () => {
  fc.assert(
    fc.property(dateArbitrary, dateArbitrary, (previous, now) => {
      expect(Date.parse(getNextUpdatedAt(previous.toISOString(), now))).toBeGreaterThan(previous.getTime());
    }),
  );
});
