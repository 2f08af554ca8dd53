import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { addPlatform } from '@/db/platforms';
import { findRecord, listRecords } from '@/db/records';
import { transactions } from '@/db/schema/ledger';
import { outbox } from '@/db/schema/local';
import { RecordDeletedError } from '@/db/writer';

import { buildExpense, buildIncome, buildShift, FUEL_ID } from '../support/builders';
import { insertChanges, openTestConnection, openTestStore } from '../support/test-phone';

const { record: income } = buildIncome(1000);

test('a save queues its record in the outbox', async () => {
  const store = await openTestStore();
  const saved = await store.write((writer) => writer.save('transaction', income.id, income));
  expect(await store.db.select().from(outbox)).toEqual([
    { entity: 'transaction', id: income.id, updatedAt: saved.updatedAt, rejectionReason: null },
  ]);
});

test('concurrent saves with one id yield one record', async () => {
  const store = await openTestStore();
  await Promise.all([1, 2].map(() => store.write((writer) => writer.save('transaction', income.id, income))));
  expect(await listRecords(store.db, 'transaction')).toHaveLength(1);
});

test('a failed write leaves neither a record nor an outbox entry', async () => {
  const store = await openTestStore();
  const write = store.write(async (writer) => {
    await writer.save('transaction', income.id, income);
    await writer.save('transaction', randomUUID(), { ...income, amountMinor: 0 });
  });
  await expect(write).rejects.toThrow('amountMinor');
  expect([await listRecords(store.db, 'transaction'), await store.db.select().from(outbox)]).toEqual([[], []]);
});

test('an edit is stamped after the version it replaces when the clock is behind', async () => {
  const store = await openTestStore({ getNow: () => new Date('2020-01-01') });
  await insertChanges(store, [buildIncome(1000, { id: income.id, updatedAt: '2027-01-01T00:00:00Z' })]);
  const edited = await store.write((writer) => writer.update('transaction', income.id, { note: 'Tip' }));
  expect(edited.updatedAt).toBe('2027-01-01T00:00:00.001Z');
});

test('a save without changes keeps its version', async () => {
  const store = await openTestStore();
  await insertChanges(store, [{ entity: 'transaction', record: income }]);
  expect(await store.write((writer) => writer.save('transaction', income.id, income))).toEqual(income);
});

test('a deleted record cannot be saved again', async () => {
  const store = await openTestStore();
  await insertChanges(store, [buildIncome(1000, { id: income.id, deletedAt: income.updatedAt })]);
  await expect(store.write((writer) => writer.save('transaction', income.id, income))).rejects.toThrow(
    RecordDeletedError,
  );
});

test("deleting a shift clears its transactions' link without changing their version", async () => {
  const store = await openTestStore();
  const shift = buildShift();
  const linked = buildIncome(1000, { shiftId: shift.record.id });
  await insertChanges(store, [shift, linked]);
  await store.write((writer) => writer.delete('shift', shift.record.id));
  expect(await findRecord(store.db, 'transaction', linked.record.id)).toEqual({ ...linked.record, shiftId: null });
});

test('a bulk update changes only the matching records', async () => {
  const store = await openTestStore();
  await insertChanges(store, [buildExpense(1), buildExpense(2), buildIncome(3)]);
  await store.write((writer) =>
    writer.updateDerivedWhere('transaction', eq(transactions.categoryId, FUEL_ID), { note: 'Moved' }),
  );
  const moved = await listRecords(store.db, 'transaction', eq(transactions.note, 'Moved'));
  expect(moved.map((transaction) => transaction.amountMinor).sort()).toEqual([1, 2]);
});

test('adding "uber " when Uber exists creates no second platform', async () => {
  const store = await openTestStore();
  for (const name of ['Uber', 'uber ']) await store.write((writer) => addPlatform(writer, name));
  expect(await listRecords(store.db, 'platform')).toMatchObject([{ name: 'Uber' }]);
});

test('a store written by a newer release is refused', async () => {
  const connection = await openTestConnection();
  await connection.execute('pragma user_version = 999', []);
  await expect(openTestStore({ connection })).rejects.toThrow('Store format 999');
});
