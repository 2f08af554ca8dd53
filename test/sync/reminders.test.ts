import { addDays } from 'date-fns';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { findGoalProgress } from '@/db/goals';
import { pullRemoteChanges } from '@/sync/pull';

import { createAccount } from '../support/api';
import { buildExpense, buildIncome, buildShift } from '../support/builders';
import { buildBudget, buildContribution, buildGoal, buildInsurance } from '../support/planning-builders';
import { signInReminderPhone } from '../support/reminder-harness';
import { startTestServer, type TestServer } from '../support/test-server';

const START = new Date('2027-03-10T12:00');
const date = START.toISOString();

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function createDriver() {
  const account = await createAccount(server.url);
  const clock = { now: START };
  const signIn = () => signInReminderPhone(account, clock);
  return { account, clock, signIn, phone: await signIn() };
}

test('deleting and adding the expense again, restarting and syncing 50 times sends no further alert', async () => {
  const { phone } = await createDriver();
  const expense = buildExpense(8500, { date });
  await phone.saveChanges(buildBudget(), expense);
  await phone.store.write((writer) => writer.delete('transaction', expense.record.id));
  await phone.reconcile();
  await phone.saveChanges(buildExpense(8500, { date }));

  const restartedPhone = await phone.restart();
  for (let syncCount = 0; syncCount < 50; syncCount += 1) await restartedPhone.sync();
  expect(restartedPhone.listTitles()).toHaveLength(1);
});

test('an expense that is synced in sends the alert', async () => {
  const { account, phone } = await createDriver();
  await phone.saveChanges(buildBudget());
  await account.pushChanges([buildExpense(8500, { date })]);
  await phone.sync();
  expect(phone.listTitles()).toEqual(['All expenses: 85% of your monthly limit']);
});

test('the first sign-in on a new phone repeats no alert or reminder', async () => {
  const { phone, signIn } = await createDriver();
  await phone.saveChanges(buildBudget(), buildExpense(8500, { date }), buildInsurance('2027-03-20'));
  await phone.sync();
  const newPhone = await signIn();
  await newPhone.sync();
  expect([phone.listTitles().length, newPhone.listTitles().length]).toEqual([2, 0]);
});

test('a new phone skips reminders that the unopened old phone delivered, and sends the later ones', async () => {
  const { phone, clock, signIn } = await createDriver();
  await phone.saveChanges(buildInsurance('2027-03-26'), buildShift({ startAt: date }));
  await phone.sync();

  clock.now = new Date('2027-03-20T12:00');
  const newPhone = await signIn();
  await newPhone.sync();
  clock.now = new Date('2027-04-01T12:00');
  expect(newPhone.listTitles()).toEqual(['Insurance expires today']);
});

test('a pull that is interrupted between an expense and its sent alert repeats nothing', async () => {
  const { account, phone, signIn } = await createDriver();
  const secondPhone = await signIn();
  await secondPhone.sync();
  await account.pushChanges([buildBudget(), buildExpense(8500, { date })]);
  await account.pushChanges(Array.from({ length: 2500 }, () => buildIncome(100)));
  await phone.sync();
  await phone.sync();

  const controller = new AbortController();
  const options = { signal: controller.signal, onPageApplied: () => controller.abort() };
  await expect(pullRemoteChanges(secondPhone.store, secondPhone.api, options)).rejects.toThrow();
  const restartedPhone = await secondPhone.restart();
  await restartedPhone.sync();
  expect([phone.listTitles().length, restartedPhone.listTitles().length]).toEqual([1, 0]);
});

test('the weekly goal reminder comes on its day when sync runs daily', async () => {
  const { phone, clock } = await createDriver();
  await phone.saveChanges(buildGoal());
  for (let day = 1; day <= 14; day += 1) {
    clock.now = addDays(START, day);
    await phone.sync();
  }
  expect(phone.listDelivered().map(({ deliveryTime }) => new Date(deliveryTime))).toEqual([
    new Date('2027-03-15T09:00'),
    new Date('2027-03-22T09:00'),
  ]);
});

test('20.00 and 30.00 added to a goal on two offline phones give 50.00 on both', async () => {
  const { phone, signIn } = await createDriver();
  const secondPhone = await signIn();
  const goal = buildGoal();
  await phone.saveChanges(goal);
  for (const { sync } of [phone, secondPhone]) await sync();

  await phone.saveChanges(buildContribution(goal.record.id, 2000));
  await secondPhone.saveChanges(buildContribution(goal.record.id, 3000));
  for (const { sync } of [phone, secondPhone, phone]) await sync();
  for (const { store } of [phone, secondPhone]) {
    expect(await findGoalProgress(store.db, goal.record.id, START)).toMatchObject({ savedMinor: 5000 });
  }
});
