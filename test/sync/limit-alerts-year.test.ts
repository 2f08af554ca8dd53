import type { Transaction } from '@roadtally/domain/records/ledger';
import type { Budget } from '@roadtally/domain/records/planning';
import { addHours, format } from 'date-fns';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { listRecords } from '@/db/records';
import { listTransactions } from '@/db/transactions';
import { saveLimit } from '@/features/limits/data/limit-writes';
import { pushOutbox } from '@/sync/push';

import { createAccount } from '../support/api';
import { FUEL_ID } from '../support/builders';
import { buildBudget } from '../support/planning-builders';
import { type ReminderPhone, signInReminderPhone } from '../support/reminder-harness';
import { startTestServer, type TestServer } from '../support/test-server';

// 19 is coprime to 24, so the steps visit every hour of the day, on both sides of each clock change.
const STEP_HOURS = 19;
const STEP_COUNT = Math.ceil((366 * 24) / STEP_HOURS);
// More than a month's steps can add.
const RECENT_EXPENSE_COUNT = 60;

const stepArbitrary = fc.record({
  action: fc.constantFrom('add', 'add', 'add', 'add', 'add', 'edit', 'delete', 'editLimit', 'restart', 'switchPhone'),
  amountMinor: fc.integer({ min: 1, max: 12 }).map((count) => count * 500),
  categoryId: fc.constantFrom(FUEL_ID, null),
  offsetHours: fc.constantFrom(0, 0, 0, 0, 23, -5, -30, -900),
  index: fc.nat(3),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** An independent statement of the rule: alert whenever a limit reaches a higher level than before in its period. */
function createAlertModel() {
  const levelsByPeriod = new Map<string, number>();
  return function listExpectedAlerts(budgets: Budget[], expenses: Transaction[], now: Date) {
    return budgets.flatMap(({ id, period, categoryId, limitMinor, alertAtPct }) => {
      const getPeriodKey = (date: Date | string) => id + format(date, period === 'week' ? 'RRRR-II' : 'yyyy-MM');
      const periodKey = getPeriodKey(now);
      const spentMinor = expenses
        .filter((expense) => categoryId === null || categoryId === expense.categoryId)
        .filter((expense) => getPeriodKey(expense.date) === periodKey)
        .reduce((total, expense) => total + expense.amountMinor, 0);
      const level = Number(spentMinor * 100 >= limitMinor * alertAtPct) + Number(spentMinor >= limitMinor);
      if (level <= (levelsByPeriod.get(periodKey) ?? 0)) return [];
      levelsByPeriod.set(periodKey, level);
      return [`${id} ${level === 1 ? 'near' : 'full'}`];
    });
  };
}

function writeStep({ store }: ReminderPhone, { action, amountMinor, categoryId, offsetHours, index }: Step) {
  return store.write(async (writer) => {
    const fields = {
      type: 'expense',
      amountMinor,
      categoryId,
      date: addHours(writer.now, offsetHours).toISOString(),
    } as const;
    const expense = (await listTransactions(writer.tx, {}, index + 1)).at(index);
    const budget = (await listRecords(writer.tx, 'budget')).at(index);
    if (action === 'add') await writer.save('transaction', writer.createId(), fields);
    if (action === 'edit' && expense) await writer.update('transaction', expense.id, fields);
    if (action === 'delete' && expense) await writer.delete('transaction', expense.id);
    if (action === 'editLimit' && budget)
      await saveLimit(writer, budget.id, { ...budget, limitMinor: amountMinor * (budget.period === 'week' ? 3 : 12) });
  });
}

/** Returns both phones, the one in use first. */
async function playStep([phone, otherPhone]: ReminderPhone[], step: Step) {
  if (step.action === 'restart') return [await phone.restart(), otherPhone];
  if (step.action === 'switchPhone') {
    await pushOutbox(phone.store, phone.api);
    await otherPhone.sync();
    return [otherPhone, phone];
  }
  await writeStep(phone, step);
  await phone.reconcile();
  return [phone, otherPhone];
}

async function playYear(steps: Step[]) {
  const account = await createAccount(server.url);
  const clock = { now: new Date('2027-01-01T00:00') };
  let phones = [await signInReminderPhone(account, clock), await signInReminderPhone(account, clock)];
  await phones[0].saveChanges(
    buildBudget({ limitMinor: 50_000 }),
    buildBudget({ period: 'week', alertAtPct: 50 }),
    buildBudget({ period: 'week', limitMinor: 5000, categoryId: FUEL_ID }),
  );
  const listExpectedAlerts = createAlertModel();
  let alertCount = 0;

  for (const step of steps) {
    clock.now = addHours(clock.now, STEP_HOURS);
    for (const { center } of phones) center.setState({ delivered: [] });
    phones = await playStep(phones, step);

    const { db } = phones[0].store;
    const expenses = await listTransactions(db, {}, RECENT_EXPENSE_COUNT);
    const expected = listExpectedAlerts(await listRecords(db, 'budget'), expenses, clock.now);
    const actual = phones
      .flatMap((phone) => phone.listDelivered())
      .map(({ target, title }) => `${target.itemId} ${title.includes('%') ? 'near' : 'full'}`);
    expect(actual.sort(), `alerts at ${clock.now.toISOString()}`).toEqual(expected.sort());
    alertCount += actual.length;
  }
  expect(alertCount).toBeGreaterThan(50);
}

test(
  'a year of expenses, edits, deletes, restarts and syncs misses and repeats no alert',
  { timeout: 240_000 },
  async () => {
    const yearArbitrary = fc.array(fc.noBias(stepArbitrary), { minLength: STEP_COUNT, maxLength: STEP_COUNT });
    await fc.assert(fc.asyncProperty(yearArbitrary, playYear), { seed: 2027, numRuns: 1, endOnFailure: true });
  },
);
