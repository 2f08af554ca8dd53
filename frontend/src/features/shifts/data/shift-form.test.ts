import { expect, test } from 'vitest';

import { createFormat } from '@/i18n/format';

import { createShiftFormSchema, getShiftFormValues, type ShiftFormValues } from './shift-form';

const format = createFormat('en-US', { currency: 'USD', distanceUnit: 'mi' });
const SHIFT = {
  platformIds: ['uber'],
  vehicleId: null,
  startAt: '2020-03-01T10:00:00.000Z',
  endAt: '2020-03-01T15:00:00.000Z',
};

function parseForm(values: Partial<ShiftFormValues>) {
  const schema = createShiftFormSchema(format, { requiresPlatform: true });
  return schema.safeParse({ ...getShiftFormValues(SHIFT, format.locale), ...values });
}

test.each([
  ['no platform', { platformIds: [] }, 'platformIds'],
  ['an end reading below the start', { startOdometer: '10,000', endOdometer: '9,990' }, 'endOdometer'],
  ['an end reading without a start', { endOdometer: '10,085' }, 'startOdometer'],
  ['an end before the start', { endAt: '2020-03-01T09:00:00.000Z' }, 'endAt'],
  ['a distance that is not a number', { manualDistance: 'far' }, 'manualDistance'],
])('reports %s at its field', (_name, values, expectedField) => {
  expect(parseForm(values).error?.issues).toMatchObject([{ path: [expectedField] }]);
});

test('accepts equal readings', () => {
  expect(parseForm({ startOdometer: '10000', endOdometer: '10 000' }).success).toBe(true);
});

test('drops a typed distance once there are readings', () => {
  expect(parseForm({ startOdometer: '1', endOdometer: '9', manualDistance: '5' }).data?.manualDistance).toBeNull();
});
