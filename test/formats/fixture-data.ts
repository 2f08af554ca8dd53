import { createDeterministicId } from '@roadtally/domain/records/deterministic-id';
import type { Change } from '@roadtally/domain/sync/protocol';

import { buildChange, buildExpense, buildIncome, buildShift, DOORDASH_ID, FUEL_ID } from '../support/builders';

export const FIXTURE_CREDENTIALS = { email: 'fixture@example.test', password: 'made-up password' };
export const FIXTURE_VERIFY_CODE = 'ABCDEFGH2345';

const vehicleId = createDeterministicId('fixture:vehicle');
const goalId = createDeterministicId('fixture:goal');
const gpsShiftId = createDeterministicId('fixture:gps-shift');
const attachmentId = createDeterministicId('fixture:attachment');

/** Made-up records of March 2026. With onboarding's records and a chat message, they cover every entity. */
export function buildSyncedChanges(): Change[] {
  return [
    buildChange('vehicle', { id: vehicleId, name: 'Prius', year: 2019, odometerUnit: 'mi' }),
    buildShift({
      vehicleId,
      startAt: '2026-03-02T14:00:00Z',
      endAt: '2026-03-02T20:00:00Z',
      startOdometer: 10_000,
      endOdometer: 10_085.5,
    }),
    buildShift({
      id: gpsShiftId,
      mode: 'gps',
      platformIds: [DOORDASH_ID],
      startAt: '2026-03-03T22:00:00Z',
      endAt: '2026-03-04T00:00:00Z',
      gpsDistanceM: 201_168,
      pointCount: 2,
    }),
    buildChange('shiftRoute', { id: gpsShiftId, polyline: '_p~iF~ps|U_ulLnnqC' }),
    buildIncome(12_000, { date: '2026-03-02T20:00:00Z', vehicleId }),
    buildIncome(4550, { date: '2026-03-03T23:00:00Z', platformId: DOORDASH_ID, shiftId: gpsShiftId }),
    buildExpense(3000, { date: '2026-03-02T13:00:00Z', note: "O'Hare ⛽", source: 'scan', attachmentId }),
    buildExpense(999, { date: '2026-03-02T13:00:00Z', deletedAt: '2026-03-02T13:05:00Z' }),
    buildChange('attachment', {
      id: attachmentId,
      mime: 'image/jpeg',
      kind: 'receipt',
      extracted: { amountMinor: { value: 3000, confidence: 0.95 } },
    }),
    buildChange('maintenanceRecord', { vehicleId, date: '2026-03-05T15:00:00Z', odometer: 10_300, serviceType: 'Oil' }),
    buildChange('documentRecord', { vehicleId, kind: 'insurance', title: 'Policy', expiresAt: '2026-12-31' }),
    buildChange('budget', { categoryId: FUEL_ID, period: 'month', limitMinor: 10_000 }),
    buildChange('savingsGoal', { id: goalId, name: 'Tires', targetMinor: 40_000 }),
    buildChange('goalContribution', { goalId, amountMinor: 5000, date: '2026-03-02T21:00:00Z' }),
    buildChange('goalContribution', { goalId, amountMinor: -1250, date: '2026-03-06T21:00:00Z' }),
    buildChange('sentAlert', { key: 'made-up' }),
    buildChange('report', {
      periodStart: '2026-03-01',
      periodEnd: '2026-03-31',
      generatedAt: '2026-04-01T12:00:00Z',
      verifyCode: FIXTURE_VERIFY_CODE,
      snapshot: { income: 16_550, expense: 3000, net: 13_550, miles: 210.5, shiftCount: 2, txCount: 3 },
      snapshotHash: 'made-up',
    }),
  ];
}

/** Stays in the phone's outbox. */
export function buildQueuedChange(): Change {
  return buildExpense(725, { date: '2026-03-07T13:00:00Z' });
}
