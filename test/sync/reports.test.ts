import type { ReportScope } from '@roadtally/domain/records/reports';
import { getPeriod, PERIOD_KINDS } from '@roadtally/domain/time/periods';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { generateReport } from '@/features/reports/data/generate-report';
import { syncAndVerifyReport } from '@/features/reports/data/verify-report';

import { createAccount } from '../support/api';
import {
  buildChange,
  buildExpense,
  buildIncome,
  buildOnboardingChanges,
  buildShift,
  DOORDASH_ID,
  UBER_ID,
} from '../support/builders';
import { createReportEnvironment } from '../support/report-environment';
import { createTestPhone, insertChanges, type TestPhone } from '../support/test-phone';
import { startTestServer, type TestServer } from '../support/test-server';

const VEHICLE_ID = '00000000-0000-4000-8000-0000000000a1';
const FIRST_MARCH_HOUR = '2025-03-01T00:30:00-05:00';
const MARCH = { period: getPeriod('month', new Date(FIRST_MARCH_HOUR)), scope: { kind: 'all' } } as const;
const SCOPES: ReportScope[] = [
  { kind: 'all' },
  { kind: 'platform', id: UBER_ID, name: 'Uber' },
  { kind: 'vehicle', id: VEHICLE_ID, name: 'Prius' },
];

// The range spans a week boundary, a month boundary and Europe's daylight-saving change.
const instantArbitrary = fc
  .integer({ min: 0, max: 4 * 24 * 4 })
  .map((quarterHours) => new Date(Date.UTC(2025, 2, 29, 0, 15 * quarterHours)).toISOString());
const vehicleIdArbitrary = fc.constantFrom(VEHICLE_ID, null);
const amountArbitrary = fc.integer({ min: 1, max: 1_000_000 });
const incomeFieldsArbitrary = fc.record({
  date: instantArbitrary,
  vehicleId: vehicleIdArbitrary,
  platformId: fc.constantFrom(UBER_ID, DOORDASH_ID),
});
const expenseFieldsArbitrary = fc.record({ date: instantArbitrary, vehicleId: vehicleIdArbitrary });
const shiftFieldsArbitrary = fc.record({
  startAt: instantArbitrary,
  endAt: fc.constant('2025-04-03T00:00:00.000Z'),
  vehicleId: vehicleIdArbitrary,
  platformIds: fc.subarray([UBER_ID, DOORDASH_ID]),
  odometerUnit: fc.constantFrom('mi', 'km'),
  manualDistance: fc.option(fc.nat(5000).map((tenths) => tenths / 10)),
});
const changeArbitrary = fc.oneof(
  fc.tuple(amountArbitrary, incomeFieldsArbitrary).map(([amount, fields]) => buildIncome(amount, fields)),
  fc.tuple(amountArbitrary, expenseFieldsArbitrary).map(([amount, fields]) => buildExpense(amount, fields)),
  shiftFieldsArbitrary.map((fields) => buildShift(fields)),
);

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function createSyncedPhone() {
  const account = await createAccount(server.url);
  await account.pushChanges([
    ...buildOnboardingChanges(account.user.id),
    buildChange('vehicle', { id: VEHICLE_ID, name: 'Prius', odometerUnit: 'mi' }),
  ]);
  const phone = await createTestPhone(account);
  await phone.sync();
  return { ...phone, userId: account.user.id };
}

function verifyOnPhone({ api, sync }: TestPhone, codeText: string) {
  return syncAndVerifyReport(api, { syncNow: sync }, codeText);
}

test.each(['America/Chicago', 'Europe/Berlin', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'a new report matches on the server for every period and scope in %s',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const changesArbitrary = fc.array(changeArbitrary, { minLength: 30, maxLength: 60 });
    const property = fc.asyncProperty(changesArbitrary, instantArbitrary, async (changes, instant) => {
      const phone = await createSyncedPhone();
      await insertChanges(phone.store, changes);
      for (const kind of PERIOD_KINDS) {
        for (const scope of SCOPES) {
          const period = getPeriod(kind, new Date(instant));
          const report = await generateReport(createReportEnvironment(phone.store), { period, scope });
          expect(await verifyOnPhone(phone, report.verifyCode)).toEqual({ result: 'match', report, differences: [] });
        }
      }
    });
    await fc.assert(property, { numRuns: 2 });
  },
);

test('verification includes an edit that was not yet synced', async () => {
  const phone = await createSyncedPhone();
  const { verifyCode } = await generateReport(createReportEnvironment(phone.store), MARCH);
  await phone.sync();
  await insertChanges(phone.store, [buildIncome(500, { date: FIRST_MARCH_HOUR })]);
  expect(await verifyOnPhone(phone, verifyCode)).toMatchObject({ result: 'changed' });
});

test('a report still matches after the phone changes time zone', async () => {
  const phone = await createSyncedPhone();
  await insertChanges(phone.store, [buildIncome(500, { date: FIRST_MARCH_HOUR })]);
  const { verifyCode } = await generateReport(createReportEnvironment(phone.store), MARCH);
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(await verifyOnPhone(phone, verifyCode)).toMatchObject({ result: 'match' });
});

test('a report still matches after the distance unit changes', async () => {
  const phone = await createSyncedPhone();
  await insertChanges(phone.store, [
    buildShift({ startAt: FIRST_MARCH_HOUR, endAt: '2025-03-01T04:00:00-05:00', manualDistance: 85.3 }),
  ]);
  const { verifyCode } = await generateReport(createReportEnvironment(phone.store), MARCH);
  await phone.store.write((writer) => writer.update('profile', phone.userId, { distanceUnit: 'km' }));
  expect(await verifyOnPhone(phone, verifyCode)).toMatchObject({ result: 'match' });
});

test('scanned text that is not a code is an unknown report', async () => {
  expect(await verifyOnPhone(await createSyncedPhone(), 'https://example.test/menu')).toBeNull();
});
