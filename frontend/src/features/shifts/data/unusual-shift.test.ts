import { expect, test } from 'vitest';

import { createFormat } from '@/i18n/format';

import { getUnusualShiftQuestion } from './unusual-shift';

const format = createFormat('en-US', { currency: 'USD', distanceUnit: 'mi' });
const USUAL_SHIFT = {
  startAt: '2027-03-01T00:00:00.000Z',
  endAt: '2027-03-01T08:00:00.000Z',
  odometerUnit: 'mi',
  startOdometer: 100,
  endOdometer: 185,
  manualDistance: null,
} as const;

function getQuestion(overrides: object) {
  return getUnusualShiftQuestion({ ...USUAL_SHIFT, ...overrides }, format, new Date('2027-03-05'));
}

test('asks nothing about a usual shift', () => {
  expect(getQuestion({})).toBeNull();
});

test('asks nothing about an open shift', () => {
  expect(getQuestion({ endAt: null, endOdometer: null })).toBeNull();
});

test.each([
  ['Did you cover 1,750 mi?', { endOdometer: 1850 }],
  ['Did this shift last 17h 0m?', { endAt: '2027-03-01T17:00:00.000Z' }],
  ['Save without an end reading?', { endOdometer: null }],
])('asks "%s"', (expectedTitle, overrides) => {
  expect(getQuestion(overrides)?.title).toBe(expectedTitle);
});

test('merges several questions into one', () => {
  expect(getQuestion({ endOdometer: 1850, endAt: '2027-03-01T17:00:00.000Z' })?.message).toMatch(/1,750 mi.*17h 0m/s);
});
