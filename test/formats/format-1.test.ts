import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createAdapters } from '@roadtally/backend/adapters';
import { getTotals } from '@roadtally/backend/db/totals-queries';
import { startServer } from '@roadtally/backend/server';
import { ENTITIES } from '@roadtally/domain/records/entities';
import { millisecondsInHour } from 'date-fns/constants';
import { Client } from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { listGoalProgress } from '@/db/goals';
import { getCurrentOdometer } from '@/db/odometer';
import { listRecords } from '@/db/records';
import { getRangeSummary } from '@/db/totals';

import { callApi } from '../support/api';
import { DOORDASH_ID, FUEL_ID, UBER_ID } from '../support/builders';
import { createTestPhone, openTestConnection, openTestStore } from '../support/test-phone';
import { createTestEnvironment } from '../support/test-server';
import { FIXTURE_CREDENTIALS, FIXTURE_VERIFY_CODE } from './fixture-data';

const FIXTURE_DIRECTORY = join(import.meta.dirname, 'format-1');
const MARCH = { startAt: '2026-03-01T00:00:00.000Z', endAt: '2026-04-01T00:00:00.000Z' };
const NOW = new Date(MARCH.endAt);
const SYNCED_TOTALS = {
  incomeMinor: 16_550,
  expenseMinor: 3000,
  netMinor: 13_550,
  transactionCount: 3,
  shiftCount: 2,
  durationMs: 8 * millisecondsInHour,
  distanceM: expect.closeTo(210.5 * 1609.344),
};
// The phone's outbox holds one more expense.
const PHONE_TOTALS = { ...SYNCED_TOTALS, expenseMinor: 3725, netMinor: 12_825, transactionCount: 4 };

async function openFixtureConnection() {
  return openTestConnection(await readFile(join(FIXTURE_DIRECTORY, 'store.db')));
}

/** Restores the dump into an empty database, starts the server on it and signs in. */
async function startRestoredServer() {
  const { config, dispose } = await createTestEnvironment();
  const client = new Client(config.DATABASE_URL);
  await client.connect();
  await client.query(await readFile(join(FIXTURE_DIRECTORY, 'database.sql'), 'utf8')).finally(() => client.end());

  const server = await startServer(config, createAdapters(config));
  const serverUrl = `http://127.0.0.1:${server.port}`;
  const { token, user } = (await callApi(serverUrl, 'POST', '/auth/sign-in', { body: FIXTURE_CREDENTIALS })).body;
  return {
    serverUrl,
    token,
    getMarchTotals: () => getTotals(server.context.db, user.id, MARCH, NOW),
    close: async () => {
      await server.close();
      await dispose();
    },
  };
}

const server = await startRestoredServer();
const { db } = await openTestStore({ connection: await openFixtureConnection() });
afterAll(server.close);

test("the phone's totals and breakdowns survive the migrations", async () => {
  expect(await getRangeSummary(db, MARCH, NOW)).toMatchObject({
    totals: PHONE_TOTALS,
    incomeByPlatform: [
      { id: UBER_ID, amountMinor: 12_000 },
      { id: DOORDASH_ID, amountMinor: 4550 },
    ],
    expenseByCategory: [{ id: FUEL_ID, amountMinor: 3725 }],
  });
});

test("the phone's goal balance and odometer survive the migrations", async () => {
  const [vehicle] = await listRecords(db, 'vehicle');

  expect(await listGoalProgress(db, NOW)).toMatchObject([{ savedMinor: 3750 }]);
  expect(await getCurrentOdometer(db, vehicle!, 'mi')).toBeCloseTo(10_300);
});

test("the server's totals survive the migrations", async () => {
  expect(await server.getMarchTotals()).toEqual(SYNCED_TOTALS);
});

test('the stored report still matches', async () => {
  const { body } = await callApi(server.serverUrl, 'GET', `/reports/${FIXTURE_VERIFY_CODE}/verification`, server);

  expect(body.result).toBe('match');
});

test('the migrated store and database hold the same records of every entity', async () => {
  const newPhone = await createTestPhone(server);

  await newPhone.sync();

  for (const entity of ENTITIES) {
    const serverRecords = await listRecords(newPhone.store.db, entity);
    expect(serverRecords, entity).not.toEqual([]);
    expect(await listRecords(db, entity)).toEqual(expect.arrayContaining(serverRecords));
  }
});

test('the queued record reaches the server', async () => {
  const writableServer = await startRestoredServer();
  onTestFinished(writableServer.close);
  const phone = await createTestPhone(writableServer, { connection: await openFixtureConnection() });

  await phone.sync();

  expect(await writableServer.getMarchTotals()).toEqual(PHONE_TOTALS);
});
