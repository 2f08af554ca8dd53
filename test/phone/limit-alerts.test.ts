import { getDefaultCategoryId } from '@roadtally/domain/records/default-categories';
import type { Transaction } from '@roadtally/domain/records/ledger';
import type { Budget } from '@roadtally/domain/records/planning';
import { expect, test, vi } from 'vitest';

import { saveLimit } from '@/features/limits/data/limit-writes';
import { setReminderKindEnabled } from '@/features/reminders/data/reminder-settings';

import { buildExpense, buildIncome, FUEL_ID } from '../support/builders';
import { buildBudget } from '../support/planning-builders';
import { openReminderHarness } from '../support/reminder-harness';

const NEAR_TITLE = 'All expenses: 85% of your monthly limit';

async function openPhoneWithLimit(fields: Partial<Budget> = {}) {
  const phone = await openReminderHarness('2027-03-10T12:00');
  const budget = buildBudget(fields);
  await phone.saveChanges(budget);

  async function addExpense(amountMinor: number, expenseFields: Partial<Transaction> = {}) {
    const expense = buildExpense(amountMinor, { date: phone.clock.now.toISOString(), ...expenseFields });
    await phone.saveChanges(expense);
    return expense.record.id;
  }

  async function editLimit(edit: Partial<Budget>) {
    await phone.store.write((writer) => saveLimit(writer, budget.record.id, { ...budget.record, ...edit }));
    await phone.reconcile();
  }

  return { ...phone, addExpense, editLimit };
}

test('spending of 70%, 85%, 90%, 100% and 120% alerts at 85% and at 100%', async () => {
  const phone = await openPhoneWithLimit();
  for (const amountMinor of [7000, 1500, 500, 1000, 2000]) await phone.addExpense(amountMinor);
  expect(phone.listDelivered()).toMatchObject([
    { title: NEAR_TITLE, body: '$85.00 spent of $100.00. $15.00 left.' },
    { title: 'All expenses: monthly limit reached' },
  ]);
});

test('one expense from 70% to 105% sends only the over-limit alert', async () => {
  const phone = await openPhoneWithLimit();
  await phone.addExpense(7000);
  await phone.addExpense(3500);
  expect(phone.listDelivered()).toMatchObject([
    { title: 'All expenses: over your monthly limit', body: '$105.00 spent of $100.00. $5.00 over.' },
  ]);
});

test('falling from over the limit to 85% sends no further alert', async () => {
  const phone = await openPhoneWithLimit();
  const expenseId = await phone.addExpense(10_500);
  await phone.store.write((writer) => writer.update('transaction', expenseId, { amountMinor: 8500 }));
  await phone.reconcile();
  expect(phone.listTitles()).toHaveLength(1);
});

test('an edit that crosses the alert percentage sends the alert', async () => {
  const phone = await openPhoneWithLimit();
  const expenseId = await phone.addExpense(850);
  await phone.store.write((writer) => writer.update('transaction', expenseId, { amountMinor: 8500 }));
  await phone.reconcile();
  expect(phone.listTitles()).toEqual([NEAR_TITLE]);
});

test('an expense backdated into last month sends no alert', async () => {
  const phone = await openPhoneWithLimit();
  await phone.addExpense(12_000, { date: new Date('2027-02-28T23:30').toISOString() });
  expect(phone.listTitles()).toEqual([]);
});

test('a category limit ignores income and other categories', async () => {
  const phone = await openPhoneWithLimit({ categoryId: FUEL_ID });
  await phone.saveChanges(buildIncome(50_000, { date: phone.clock.now.toISOString() }));
  await phone.addExpense(50_000, { categoryId: getDefaultCategoryId('food') });
  await phone.addExpense(8500);
  expect(phone.listDelivered()).toMatchObject([{ body: '$85.00 spent of $100.00. $15.00 left.' }]);
});

test('raising a limit repeats no alert of this period', async () => {
  const phone = await openPhoneWithLimit();
  await phone.addExpense(8500);
  await phone.editLimit({ limitMinor: 20_000, alertAtPct: 75 });
  await phone.addExpense(8500);
  expect(phone.listTitles()).toEqual([NEAR_TITLE]);
});

test('the next period alerts again', async () => {
  const phone = await openPhoneWithLimit();
  await phone.addExpense(8500);
  phone.clock.now = new Date('2027-04-01T00:00');
  await phone.addExpense(8500);
  expect(phone.listTitles()).toEqual([NEAR_TITLE, NEAR_TITLE]);
});

test('an alert percentage of 100 sends one alert', async () => {
  const phone = await openPhoneWithLimit({ alertAtPct: 100 });
  for (const amountMinor of [9999, 1, 1]) await phone.addExpense(amountMinor);
  expect(phone.listTitles()).toEqual(['All expenses: monthly limit reached']);
});

test('an alert that is due without the permission is sent once it is granted', async () => {
  const phone = await openPhoneWithLimit();
  phone.center.setState({ permission: 'requestable' });
  await phone.addExpense(8500);
  await phone.notifications.requestPermission();
  await phone.reconcile();
  expect(phone.listTitles()).toEqual([NEAR_TITLE]);
});

test('no alert is sent while limit alerts are switched off', async () => {
  const phone = await openPhoneWithLimit();
  await phone.store.write((writer) => setReminderKindEnabled(writer, 'limit', false));
  await phone.addExpense(8500);
  expect(phone.listTitles()).toEqual([]);
});

test('an alert that failed to show is shown once by the next runs', async () => {
  const phone = await openPhoneWithLimit();
  vi.spyOn(phone.notifications, 'schedule').mockRejectedValueOnce(new Error('Scheduler unavailable'));
  await expect(phone.addExpense(8500)).rejects.toThrow('Scheduler unavailable');
  await phone.reconcile();
  await phone.reconcile();
  expect(phone.listTitles()).toEqual([NEAR_TITLE]);
});

test('an alert that failed to show is dropped once its period has ended', async () => {
  const phone = await openPhoneWithLimit();
  vi.spyOn(phone.notifications, 'schedule').mockRejectedValueOnce(new Error('Scheduler unavailable'));
  await expect(phone.addExpense(8500)).rejects.toThrow('Scheduler unavailable');
  phone.clock.now = new Date('2027-04-01T00:00');
  await phone.reconcile();
  expect(phone.listTitles()).toEqual([]);
});
