import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { convertFromMeters } from '../distance/units';
import { type MeasurableShift, sumDistanceM, sumDurationMs } from './shift-measures';
import { computeDistanceRate, computeHourlyRate, computeNetMinor } from './totals';

const NOW = new Date('2027-12-01T12:00:00Z');

function buildShift(fields: Partial<MeasurableShift>): MeasurableShift {
  return {
    mode: 'odometer',
    odometerUnit: 'mi',
    startAt: '2027-12-01T10:00:00Z',
    endAt: null,
    startOdometer: null,
    endOdometer: null,
    manualDistance: null,
    gpsDistanceM: 0,
    pointCount: 0,
    ...fields,
  };
}

test('net profit is income minus expenses', () => {
  expect(computeNetMinor({ incomeMinor: 12_000, expenseMinor: 3000 })).toBe(9000);
});

test('a distance between decimal readings has no floating-point residue', () => {
  expect(convertFromMeters(sumDistanceM([buildShift({ startOdometer: 10_000.1, endOdometer: 10_085.4 })])!, 'mi')).toBe(
    85.3,
  );
});

test('distances in different odometer units are converted before they are added', () => {
  const shifts = [buildShift({ manualDistance: 10 }), buildShift({ manualDistance: 10, odometerUnit: 'km' })];
  expect(convertFromMeters(sumDistanceM(shifts)!, 'km')).toBe(26.09344);
});

test('the distance of shifts without readings is unknown, not zero', () => {
  expect(sumDistanceM([buildShift({})])).toBeNull();
});

test.each([
  ['2027-03-13T22:00', '2027-03-14T04:00', 5],
  ['2027-11-06T22:00', '2027-11-07T04:00', 7],
])('a New York shift from %s to %s lasts %i hours', (start, end, expectedHours) => {
  const shift = { startAt: new Date(start).toISOString(), endAt: new Date(end).toISOString() };
  expect(sumDurationMs([shift], NOW)).toBe(expectedHours * millisecondsInHour);
});

test('an open shift counts until now', () => {
  expect(sumDurationMs([buildShift({})], NOW)).toBe(2 * millisecondsInHour);
});

test('overlapping hours count once', () => {
  const formatHour = (hour: number) => new Date(hour * millisecondsInHour).toISOString();
  fc.assert(
    fc.property(fc.array(fc.record({ start: fc.nat(48), length: fc.nat(12) })), (intervals) => {
      const workedHours = new Set(
        intervals.flatMap(({ start, length }) => Array.from({ length }, (_, index) => start + index)),
      );
      const shifts = intervals.map(({ start, length }) => ({
        startAt: formatHour(start),
        endAt: formatHour(start + length),
      }));
      expect(sumDurationMs(shifts, NOW)).toBe(workedHours.size * millisecondsInHour);
    }),
  );
});

test('rates divide by hours and by distance in the display unit', () => {
  expect([computeHourlyRate(9000, 4.5 * millisecondsInHour), computeDistanceRate(9000, 60_000, 'km')]).toEqual([
    2000, 150,
  ]);
});

test('a rate with nothing to divide by is unknown', () => {
  expect([
    computeHourlyRate(9000, 0),
    computeDistanceRate(9000, 0, 'mi'),
    computeDistanceRate(9000, null, 'mi'),
  ]).toEqual([null, null, null]);
});
