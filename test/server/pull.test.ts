import { appendServerRecords } from '@roadtally/backend/services/sync/server-writes';
import type { PullResponse } from '@roadtally/domain/sync/protocol';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { createAccount, type TestAccount } from '../support/api';
import { buildChange, buildIncome, buildShift } from '../support/builders';
import { connectClient } from '../support/database-faults';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);

let account: TestAccount;
beforeEach(async () => {
  account = await createAccount(server.url);
});

async function pullPage(cursor = '0'): Promise<PullResponse> {
  return (await account.call('GET', `/sync/pull?since=${cursor}`)).body;
}

test('a record uploaded years late follows the cursor', async () => {
  await account.pushChanges([buildIncome(100)]);
  const { cursor } = await pullPage();
  const lateChange = buildIncome(200, { createdAt: '2020-01-01T00:00:00Z', updatedAt: '2020-01-01T00:00:00Z' });

  await account.pushChanges([lateChange]);

  expect((await pullPage(cursor)).changes).toEqual([lateChange]);
});

test("the cursor increases after the database's clock is set back", async () => {
  const client = await connectClient(server.config.DATABASE_URL);
  const futureVersion = Date.parse('2200-01-01T00:00:00Z') * 1000;
  await client.query('update users set sync_version = $1 where id = $2', [futureVersion, account.user.id]);
  const { cursor } = await pullPage();
  const change = buildIncome(100);

  await account.pushChanges([change, change]);

  expect((await pullPage(cursor)).changes).toEqual([change]);
});

test('a pull during an open transaction does not skip its records', async () => {
  const change = buildChange('chatMessage', { role: 'user', text: 'Net this week?' });

  const { cursor } = await server.context.db.transaction(async (tx) => {
    await appendServerRecords(tx, account.user.id, change.entity, [change.record]);
    return pullPage();
  });

  expect((await pullPage(cursor)).changes).toEqual([change]);
});

test('pulls that run during parallel pushes receive every record once', async () => {
  const changes = Array.from({ length: 200 }, (_, index) => (index % 2 === 0 ? buildIncome(100) : buildShift()));
  const pendingChanges = [...changes];
  const pulledIds: string[] = [];
  let cursor = '0';
  async function pullNextPage() {
    const page = await pullPage(cursor);
    pulledIds.push(...page.changes.map(({ record }) => record.id));
    cursor = page.cursor;
  }

  const clients = Array.from({ length: 8 }, async () => {
    while (pendingChanges.length > 0) await account.pushChanges(pendingChanges.splice(0, 1));
  });
  while (pendingChanges.length > 0) await pullNextPage();
  await Promise.all(clients);
  await pullNextPage();

  expect(pulledIds.sort()).toEqual(changes.map(({ record }) => record.id).sort());
});

test('a long history arrives in pages, and the first page counts the rest', async () => {
  await account.pushChanges(Array.from({ length: 1200 }, () => buildIncome(100)));

  const firstPage = await pullPage();
  const secondPage = await pullPage(firstPage.cursor);

  expect([firstPage.changes.length, firstPage.hasMore, firstPage.remainingCount]).toEqual([1000, true, 200]);
  expect([secondPage.changes.length, secondPage.hasMore]).toEqual([200, false]);
});

test('a page holds at most ten routes', async () => {
  await account.pushChanges(Array.from({ length: 11 }, () => buildChange('shiftRoute', { polyline: '_p~iF' })));

  expect((await pullPage()).changes).toHaveLength(10);
});
