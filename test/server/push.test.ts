import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, test } from 'vitest';

import { createAccount, type TestAccount } from '../support/api';
import { buildChange, buildIncome, buildShift } from '../support/builders';
import { listAmounts } from '../support/sync-steps';
import { startTestServer } from '../support/test-server';
import { createRandom } from '../sync/simulation/random';
import { createRandomFields } from '../sync/simulation/random-fields';

const ID = randomUUID();
const EARLIER = '2026-03-02T10:00:00.000Z';
const LATER = '2026-03-02T11:00:00.000Z';

const server = await startTestServer();
afterAll(server.close);

let account: TestAccount;
beforeEach(async () => {
  account = await createAccount(server.url);
});

function buildVersion(amountMinor: number, updatedAt: string, deletedAt: string | null = null) {
  return buildIncome(amountMinor, { id: ID, date: EARLIER, createdAt: EARLIER, updatedAt, deletedAt });
}

function buildReport(fields: object = {}) {
  const timestamps = { createdAt: EARLIER, updatedAt: EARLIER };
  return buildChange('report', { ...createRandomFields('report', createRandom(1)), id: ID, ...timestamps, ...fields });
}

async function listRejections(changes: unknown[]) {
  return (await account.call('POST', '/sync/push', { changes })).body.rejected;
}

test.each([
  ['the later updatedAt', buildVersion(100, LATER), buildVersion(200, EARLIER)],
  ['the same side of a tie', buildVersion(200, LATER), buildVersion(100, LATER)],
  ['a tombstone over a later edit', buildVersion(100, EARLIER, EARLIER), buildVersion(200, LATER)],
])('every order of arrival selects %s', async (_rule, winner, loser) => {
  const deliveries = [[[winner], [loser]], [[loser], [winner]], [[winner, loser]], [[loser, winner]]];
  for (const batches of deliveries) {
    const receiver = await createAccount(server.url);
    for (const batch of batches) await receiver.pushChanges(batch);

    expect(await receiver.pullAllChanges()).toEqual([winner]);
  }
});

test('parallel pushes of one record all succeed and keep the latest version', async () => {
  const versions = Array.from({ length: 40 }, (_, index) =>
    buildVersion(40 - index, new Date(40 - index).toISOString()),
  );

  await Promise.all(versions.map((version) => account.pushChanges([version])));

  expect(await listAmounts(account)).toEqual([40]);
});

test('a replay gives other phones nothing to pull', async () => {
  const changes = [buildIncome(100), buildShift(), buildReport()];
  await account.pushChanges(changes);
  const { cursor } = (await account.call('GET', '/sync/pull')).body;

  await account.pushChanges(changes);

  expect((await account.call('GET', `/sync/pull?since=${cursor}`)).body.changes).toEqual([]);
});

test('an invalid record is refused with its reason, and the rest of the batch is stored', async () => {
  const invalid = { entity: 'transaction', record: { ...buildVersion(1, LATER).record, amountMinor: 0 } };

  const rejections = await listRejections([buildIncome(100), invalid, { entity: 'invoice' }, buildIncome(200)]);

  expect(rejections).toEqual([
    { entity: 'transaction', id: ID, reason: expect.stringContaining('amountMinor') },
    { entity: 'invoice', id: null, reason: 'entity: Unknown entity' },
  ]);
  expect(await listAmounts(account)).toEqual([100, 200]);
});

test.each([
  ['the clock', [buildIncome(100, { date: '2999-01-01T00:00:00Z', updatedAt: '2999-01-01T00:00:00Z' })]],
  ['other records', [buildShift(), buildShift(), buildIncome(100, { shiftId: randomUUID() })]],
  ['Pro', [buildShift({ mode: 'gps' })]],
])('push applies no rule that involves %s', async (_subject, changes) => {
  expect(await listRejections(changes)).toEqual([]);
});

test('a link to a deleted shift or vehicle reads as cleared, with the same updatedAt', async () => {
  const shift = buildShift({ deletedAt: LATER });
  const vehicle = buildChange('vehicle', { name: 'Prius', odometerUnit: 'mi', deletedAt: LATER });
  const income = buildIncome(100, { shiftId: shift.record.id, vehicleId: vehicle.record.id });

  for (const change of [shift, income, vehicle]) await account.pushChanges([change]);

  expect(await account.listRecords('transaction')).toEqual([{ ...income.record, shiftId: null, vehicleId: null }]);
});

test('a chat message is refused', async () => {
  const message = buildChange('chatMessage', { role: 'assistant', text: 'Made up' });

  expect(await listRejections([message])).toMatchObject([{ reason: 'entity: chatMessage is pull-only' }]);
  expect(await account.pullAllChanges()).toEqual([]);
});

test("a profile with another id than the user's is refused", async () => {
  const profile = buildChange('profile', { currency: 'EUR', distanceUnit: 'km' });

  expect(await listRejections([profile])).toMatchObject([{ reason: "id: Must equal the user's id" }]);
});

test('a stored report cannot be changed', async () => {
  await account.pushChanges([buildReport()]);

  const rejections = await listRejections([buildReport({ snapshotHash: 'changed', updatedAt: LATER })]);

  expect(rejections).toMatchObject([{ entity: 'report', id: ID }]);
  expect(await account.pullAllChanges()).toEqual([buildReport()]);
});

test('deleting a report keeps its stored fields', async () => {
  await account.pushChanges([buildReport()]);

  await account.pushChanges([buildReport({ snapshotHash: 'changed', updatedAt: LATER, deletedAt: LATER })]);

  expect(await account.pullAllChanges()).toEqual([buildReport({ updatedAt: LATER, deletedAt: LATER })]);
});

test('two accounts can each hold a record with the same id', async () => {
  const otherAccount = await createAccount(server.url);

  await account.pushChanges([buildVersion(100, EARLIER)]);
  await otherAccount.pushChanges([buildVersion(200, LATER)]);

  expect([await listAmounts(account), await listAmounts(otherAccount)]).toEqual([[100], [200]]);
});
