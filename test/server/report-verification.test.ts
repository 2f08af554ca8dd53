import type { Report } from '@roadtally/domain/records/reports';
import type { Change } from '@roadtally/domain/sync/protocol';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { callApi, createAccount } from '../support/api';
import { buildChange, buildExpense, buildIncome, buildShift, DOORDASH_ID, UBER_ID } from '../support/builders';
import { startTestServer, type TestServer } from '../support/test-server';

const VERIFY_CODE = '7K0M1QX9AB23';
const MID_MARCH = '2025-03-15T16:00:00.000Z';
const DELETED_AT = '2025-05-01T00:00:00.000Z';
const UNKNOWN_RESPONSE = { status: 404, body: { error: { code: 'unknown_report', message: 'Unknown report.' } } };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** A report of March 2025 in Chicago, whose snapshot is one income of 120.00. */
function buildReport(fields: Partial<Report> = {}) {
  return buildChange('report', {
    periodStart: '2025-03-01',
    periodEnd: '2025-03-31',
    timeZone: 'America/Chicago',
    generatedAt: '2025-04-02T00:00:00.000Z',
    verifyCode: VERIFY_CODE,
    snapshot: { income: 12_000, expense: 0, net: 12_000, miles: 0, shiftCount: 0, txCount: 1 },
    snapshotHash: 'hash',
    ...fields,
  });
}

/** Pushes `changes` to a new account and requests the verification of `encodedCode`. */
async function requestVerification(changes: Change[], encodedCode = VERIFY_CODE) {
  const account = await createAccount(server.url);
  await account.pushChanges(changes);
  const { status, body } = await account.call('GET', `/reports/${encodedCode}/verification`);
  return { status, body };
}

describe('comparison', () => {
  test('unchanged records give a match with the stored report', async () => {
    const report = buildReport();
    const { body } = await requestVerification([report, buildIncome(12_000, { date: MID_MARCH })]);
    expect(body).toEqual({ result: 'match', report: report.record, differences: [] });
  });

  test('an added expense lists each changed field with its stored and current value', async () => {
    const { body } = await requestVerification([
      buildReport(),
      buildIncome(12_000, { date: MID_MARCH }),
      buildExpense(3000, { date: MID_MARCH }),
    ]);
    expect(body).toMatchObject({
      result: 'changed',
      differences: [
        { field: 'expense', stored: 0, current: 3000 },
        { field: 'net', stored: 12_000, current: 9000 },
        { field: 'txCount', stored: 1, current: 2 },
      ],
    });
  });

  test('a platform scope excludes the records of other platforms', async () => {
    const { body } = await requestVerification([
      buildReport({ scope: { kind: 'platform', id: UBER_ID, name: 'Uber' } }),
      buildIncome(12_000, { date: MID_MARCH }),
      buildIncome(500, { date: MID_MARCH, platformId: DOORDASH_ID }),
      buildShift({ startAt: MID_MARCH, platformIds: [DOORDASH_ID] }),
    ]);
    expect(body.result).toBe('match');
  });

  test('a deleted scope vehicle has no current records', async () => {
    const vehicle = buildChange('vehicle', { name: 'Prius', odometerUnit: 'mi', deletedAt: DELETED_AT });
    const { body } = await requestVerification([
      buildIncome(12_000, { date: MID_MARCH, vehicleId: vehicle.record.id }),
      buildReport({ scope: { kind: 'vehicle', id: vehicle.record.id, name: 'Prius' } }),
      vehicle,
    ]);
    expect(body.differences).toContainEqual({ field: 'income', stored: 12_000, current: 0 });
  });
});

describe('bounds', () => {
  test.each([
    ['2025-02-28T23:59:59.999-06:00', 'changed'],
    ['2025-03-01T00:00:00.000-06:00', 'match'],
    ['2025-03-31T23:59:59.999-05:00', 'match'],
    ['2025-04-01T00:00:00.000-05:00', 'changed'],
  ])('without startAt and endAt, an income at %s gives %s', async (date, expectedResult) => {
    const { body } = await requestVerification([buildReport(), buildIncome(12_000, { date })]);
    expect(body.result).toBe(expectedResult);
  });

  test('startAt and endAt take precedence over timeZone', async () => {
    const report = buildReport({ startAt: '2025-03-01T00:00:00+08:00', endAt: '2025-04-01T00:00:00+08:00' });
    const { body } = await requestVerification([report, buildIncome(12_000, { date: '2025-03-01T07:30:00+08:00' })]);
    expect(body.result).toBe('match');
  });

  test('an invalid timeZone without bounds gives invalid_report', async () => {
    const response = await requestVerification([buildReport({ timeZone: 'Not/AZone' })]);
    expect(response).toMatchObject({ status: 422, body: { error: { code: 'invalid_report' } } });
  });
});

describe('lookup', () => {
  test('normalizes the requested code', async () => {
    const { body } = await requestVerification([buildReport()], '7kom-lqx9%20ab23');
    expect(body.report.verifyCode).toBe(VERIFY_CODE);
  });

  test('finds a stored code that contains confusable letters', async () => {
    const { body } = await requestVerification([buildReport({ verifyCode: 'OILU23456789' })], 'OILU23456789');
    expect(body.report.verifyCode).toBe('OILU23456789');
  });

  test('an unused code is unknown', async () => {
    expect(await requestVerification([buildReport()], 'AAAABBBBCCCC')).toEqual(UNKNOWN_RESPONSE);
  });

  test('the code of a deleted report is unknown', async () => {
    expect(await requestVerification([buildReport({ deletedAt: DELETED_AT })])).toEqual(UNKNOWN_RESPONSE);
  });

  test("another account's code is unknown", async () => {
    const owner = await createAccount(server.url);
    await owner.pushChanges([buildReport()]);
    expect(await requestVerification([])).toEqual(UNKNOWN_RESPONSE);
  });

  test.each(['', 'ABC', '%00', '%E0%A4%A', `${VERIFY_CODE}0`])('the malformed code %j is unknown', async (code) => {
    expect(await requestVerification([buildReport()], code)).toEqual(UNKNOWN_RESPONSE);
  });

  test('requires a session', async () => {
    const { status } = await callApi(server.url, 'GET', `/reports/${VERIFY_CODE}/verification`);
    expect(status).toBe(401);
  });
});
