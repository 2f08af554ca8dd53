import { createDefaultCategories } from '@roadtally/domain/records/default-categories';
import type { Change } from '@roadtally/domain/sync/protocol';
import { addHours } from 'date-fns';
import { afterAll, expect, test } from 'vitest';

import { listGoalProgress } from '@/db/goals';
import { getCurrentOdometer } from '@/db/odometer';
import { findRecord } from '@/db/records';
import { recordSentAlert } from '@/db/sent-alerts';
import { listOpenShifts } from '@/db/shifts';
import { pullRemoteChanges } from '@/sync/pull';

import { createAccount } from '../support/api';
import { buildChange, buildIncome, buildOnboardingChanges, buildShift, FUEL_ID } from '../support/builders';
import { editAmount, listAmounts, saveIncome, startSyncEngine } from '../support/sync-steps';
import { createTestPhone, insertChanges } from '../support/test-phone';
import { startTestServer } from '../support/test-server';

const NOW = new Date('2026-03-02T12:00:00Z');
const TIMESTAMPS = { createdAt: '2026-03-01T12:00:00Z', updatedAt: '2026-03-01T12:00:00Z' };
const YEAR_HOURS = 365 * 24;

const server = await startTestServer();
afterAll(server.close);

/** Two phones that have pulled `changes`. The first one's clock is off by `clockOffsetHours`. */
async function createPhones({ changes = [] as Change[], clockOffsetHours = 0 } = {}) {
  const account = await createAccount(server.url);
  const first = await createTestPhone(account, { getNow: () => addHours(NOW, clockOffsetHours) });
  const second = await createTestPhone(account, { getNow: () => NOW });
  async function syncPhones() {
    for (const phone of [first, second, first]) await phone.sync();
  }
  await account.pushChanges(changes);
  await syncPhones();
  return { account, first, second, syncPhones };
}

test.each([1, -1, YEAR_HOURS, -YEAR_HOURS])('an edit after a pull wins over a clock off by %i hours', async (hours) => {
  const { account, first, second, syncPhones } = await createPhones({ clockOffsetHours: hours });
  const { id } = await saveIncome(first, 100);
  await syncPhones();

  await editAmount(second, id, 200);
  await syncPhones();

  expect([await listAmounts(first), await listAmounts(account)]).toEqual([[200], [200]]);
});

test('a phone whose clock is a year behind can edit a newer record', async () => {
  const income = buildIncome(100, TIMESTAMPS);
  const { first, second, syncPhones } = await createPhones({ changes: [income], clockOffsetHours: -YEAR_HOURS });

  await editAmount(first, income.record.id, 200);
  await syncPhones();

  expect(await listAmounts(second)).toEqual([200]);
});

test.each([
  ['by time', 1],
  ['a tie', 0],
])('a phone that loses %s ends up with the winner, even when its cursor has passed it', async (_case, hours) => {
  const income = buildIncome(100, TIMESTAMPS);
  const { first, second } = await createPhones({ changes: [income], clockOffsetHours: hours });
  await editAmount(first, income.record.id, 300);
  await editAmount(second, income.record.id, 200);
  await first.sync();
  await pullRemoteChanges(second.store, second.api);

  await second.sync();

  expect(await listAmounts(second)).toEqual([300]);
});

test('a later offline edit does not revive a deleted record', async () => {
  const income = buildIncome(100, TIMESTAMPS);
  const { account, first, second, syncPhones } = await createPhones({ changes: [income], clockOffsetHours: -1 });

  await first.store.write((writer) => writer.delete('transaction', income.record.id));
  await editAmount(second, income.record.id, 200);
  await syncPhones();

  expect(await Promise.all([first, second, account].map(listAmounts))).toEqual([[], [], []]);
});

test("deleting a shift does not overwrite another phone's earlier edit of its transaction", async () => {
  const shift = buildShift(TIMESTAMPS);
  const income = buildIncome(100, { ...TIMESTAMPS, shiftId: shift.record.id });
  const { first, second, syncPhones } = await createPhones({ changes: [shift, income], clockOffsetHours: 1 });

  const edited = await editAmount(second, income.record.id, 200);
  await first.store.write((writer) => writer.delete('shift', shift.record.id));
  await syncPhones();

  for (const { store } of [first, second]) {
    expect(await findRecord(store.db, 'transaction', edited.id)).toEqual({ ...edited, shiftId: null });
  }
});

test("contributions from two phones reach a goal without changing the goal's record", async () => {
  const goal = buildChange('savingsGoal', { name: 'Tires', targetMinor: 5000, ...TIMESTAMPS });
  const { account, first, second, syncPhones } = await createPhones({ changes: [goal] });
  const fields = { goalId: goal.record.id, amountMinor: 2500, date: NOW.toISOString() };

  for (const { store } of [first, second]) await insertChanges(store, [buildChange('goalContribution', fields)]);
  await syncPhones();

  expect(await listGoalProgress(first.store.db, NOW)).toMatchObject([{ savedMinor: 5000, status: 'reached' }]);
  expect(await account.listRecords('savingsGoal')).toEqual([goal.record]);
});

test("another phone's shift advances the odometer without changing the vehicle's record", async () => {
  const reading = { odometerReading: 10_000, odometerReadAt: TIMESTAMPS.createdAt };
  const vehicle = buildChange('vehicle', { name: 'Prius', odometerUnit: 'mi', ...reading });
  const { account, first, second, syncPhones } = await createPhones({ changes: [vehicle] });

  await insertChanges(second.store, [
    buildShift({ vehicleId: vehicle.record.id, startAt: NOW.toISOString(), startOdometer: 10_085 }),
  ]);
  await syncPhones();

  expect(await getCurrentOdometer(first.store.db, vehicle.record, 'mi')).toBeCloseTo(10_085);
  expect(await account.listRecords('vehicle')).toEqual([vehicle.record]);
});

test('default categories created later on a second phone neither duplicate nor undo an edit', async () => {
  const { account, first, second, syncPhones } = await createPhones({ clockOffsetHours: -YEAR_HOURS });
  const defaults = createDefaultCategories(String).map((category) => buildChange('category', category));
  await insertChanges(first.store, defaults);
  await first.store.write((writer) => writer.update('category', FUEL_ID, { name: 'Diesel' }));

  await insertChanges(second.store, defaults);
  await syncPhones();

  expect(await account.listRecords('category')).toHaveLength(defaults.length);
  expect(await findRecord(second.store.db, 'category', FUEL_ID)).toMatchObject({ name: 'Diesel' });
});

test('an alert that two offline phones each sent is stored once', async () => {
  const { account, first, second, syncPhones } = await createPhones();

  for (const { store } of [first, second]) await store.write((writer) => recordSentAlert(writer, 'limit:2026-03:80'));
  await syncPhones();

  expect(await account.listRecords('sentAlert')).toHaveLength(1);
});

test('the profile tells a new phone that onboarding is done', async () => {
  const { account, first, second } = await createPhones();
  const engine = startSyncEngine(second);
  await engine.syncNow();
  expect(engine.getStatus().isOnboardedOnServer).toBe(false);

  await insertChanges(first.store, buildOnboardingChanges(account.user.id));
  await first.sync();
  await engine.syncNow();

  expect(engine.getStatus().isOnboardedOnServer).toBe(true);
});

test('shifts opened on two offline phones are both kept', async () => {
  const { first, second, syncPhones } = await createPhones();

  for (const { store } of [first, second]) await insertChanges(store, [buildShift()]);
  await syncPhones();

  for (const { store } of [first, second]) expect(await listOpenShifts(store.db)).toHaveLength(2);
});
