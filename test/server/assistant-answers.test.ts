import { answerQuestion } from '@roadtally/backend/assistant/answer-question';
import { getDefaultCategoryId } from '@roadtally/domain/records/default-categories';
import type { Change } from '@roadtally/domain/sync/protocol';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createAccount, type TestAccount } from '../support/api';
import {
  buildChange,
  buildExpense,
  buildIncome,
  buildOnboardingChanges,
  buildShift,
  DOORDASH_ID,
  FUEL_ID,
  UBER_ID,
} from '../support/builders';
import { startTestServer, type TestServer } from '../support/test-server';

const getInstant = (localTime: string) => `2026-${localTime}:00-05:00`;
const NOW = new Date(getInstant('06-17T18:00'));
let server: TestServer;
let account: TestAccount;

function buildRecords() {
  const createdAt = getInstant('05-01T09:00');
  const goal = buildChange('savingsGoal', { name: 'Tax', targetMinor: 100_000, createdAt });
  const sharedShift = buildShift({
    startAt: getInstant('06-12T22:00'),
    endAt: getInstant('06-13T04:00'),
    manualDistance: 100,
    platformIds: [UBER_ID, DOORDASH_ID],
  });
  return [
    buildIncome(7000, { date: getInstant('05-31T23:30') }),
    buildExpense(6000, { date: getInstant('05-20T12:00') }),
    buildShift({ startAt: getInstant('06-08T08:00'), endAt: getInstant('06-08T12:00'), manualDistance: 50 }),
    buildIncome(12_000, { date: getInstant('06-08T00:00') }),
    buildIncome(99_900, { date: getInstant('06-09T12:00'), deletedAt: getInstant('06-10T12:00') }),
    buildExpense(3000, { date: getInstant('06-09T12:00') }),
    buildExpense(2000, { date: getInstant('06-10T12:00'), categoryId: getDefaultCategoryId('insurance') }),
    buildExpense(1000, { date: getInstant('06-10T12:00'), categoryId: null }),
    sharedShift,
    buildIncome(18_000, { date: getInstant('06-14T23:59'), platformId: DOORDASH_ID, shiftId: sharedShift.record.id }),
    buildIncome(4500, { date: getInstant('06-15T00:00') }),
    buildIncome(4500, { date: getInstant('06-16T10:00'), platformId: DOORDASH_ID }),
    buildChange('budget', {
      categoryId: FUEL_ID,
      period: 'month',
      limitMinor: 10_000,
      createdAt,
      previousLimits: [{ replacedOn: '2026-06-01', limitMinor: 5000 }],
    }),
    buildChange('budget', { period: 'month', limitMinor: 100_000, createdAt }),
    goal,
    buildChange('goalContribution', { goalId: goal.record.id, amountMinor: 30_000, date: getInstant('05-10T12:00') }),
    buildChange('goalContribution', { goalId: goal.record.id, amountMinor: -5000, date: getInstant('06-10T12:00') }),
  ];
}

beforeAll(async () => {
  server = await startTestServer();
  account = await createAccount(server.url);
  await account.pushChanges([...buildOnboardingChanges(account.user.id), ...buildRecords()]);
});
afterAll(() => server.close());

async function getAnswer(question: string, overrides = {}) {
  const request = { user: account.user, question, timeZone: 'America/Chicago', locale: 'en-US', now: NOW };
  const { answer } = await answerQuestion(server.context.db, { ...request, ...overrides });
  // The kind of space that Intl emits depends on the ICU version.
  return answer.replace(/\p{Zs}/gu, ' ');
}

it.each(
  Object.entries({
    'Which platform earned most last week?':
      'DoorDash had the highest income last week (Jun 8 – 14, 2026): $180.00.\nUber: $120.00',
    'Which platform earned most this week?': /^(Uber and DoorDash|DoorDash and Uber) tied for the highest income/,
    'Which platform earned most in April?': 'Your records show no income in April 2026.',
    'Income in May': 'You earned $70.00 in May 2026.',
    'Profit last week': '$240.00 last week (Jun 8 – 14, 2026).\nThat is $300.00 income minus $60.00 expenses.',
    'Insurance last week': 'You spent $20.00 on Insurance',
    'Expenses except fuel last week': 'You spent $30.00 without Fuel',
    'Income after gas last week': '$270.00 after only Fuel',
    'Net per hour last week': '$24.00 per hour',
    'Income per mile last week': '$2.00 per mile',
    'Income per hour this week': 'Your records give no income per hour this week',
    'Average daily income last week': /\$100\.00 per working day.*3 working days.*7 calendar days: \$42\.86/s,
    'Average monthly income this month': 'Your records give no income per month',
    'Hours on DoorDash last week': /6h 0m on DoorDash.*several platforms/s,
    'Hours last Friday': 'You worked 6h 0m on Fri, Jun 12, 2026.',
    'How many km last week?': '150 mi (241.4 km)',
    'What did I earn on my last shift?': 'You earned $180.00 in your last shift (Fri, Jun 12, 2026).',
    'Best day last week': 'Sun, Jun 14, 2026 had the highest income',
    'Lowest earning day last week': 'Mon, Jun 8, 2026 had the lowest income',
    'Which weekday do I earn most?': 'had the highest income per working day',
    'Income on Mondays in June': 'You earned $165.00 on Mondays',
    'Income by month': 'May 20 – 31, 2026: $70.00\nJun 1 – 17, 2026: $390.00',
    'Expenses by category last week': 'Fuel: $30.00 (50%)\nInsurance: $20.00 (33.3%)\nNo category: $10.00 (16.7%)',
    'Income this week vs last week': /^This week .* was \$210\.00 \(70%\) lower than last week.*\$90\.00.*\$300\.00/s,
    'Income in May and June': 'together: $460.00',
    'What share of my income came from Uber last week?': /40% of your income.*\$120\.00 of \$300\.00/s,
    'What is left of my fuel limit?': 'You have $70.00 left of your monthly limit on Fuel: $30.00 of $100.00 (30%)',
    'Did I go over my fuel limit in May?': "You're $10.00 over your monthly limit on Fuel: $60.00 of $50.00",
    'How much can I still spend?': /^You have \$940\.00 left of your monthly limit on all expenses/,
    'What was my fuel limit last week?': 'You have a monthly limit for that, so ask about one month.',
    'How much have I saved for tax?': 'Tax: $250.00 saved of $1,000.00 (25%), $750.00 to go.',
    'How much did I save in May?': 'You saved $300.00 in May 2026.',
  }),
)('%s', async (question, expectedText) => {
  expect(await getAnswer(question)).toMatch(expectedText);
});

it("uses the account's currency and unit, and the request's locale", async () => {
  const user = { ...account.user, currency: 'EUR', distanceUnit: 'km' };
  expect(await getAnswer('Income and distance last week', { user, locale: 'de-DE' })).toMatch(/300,00 €.*241,4 km/s);
});

it('words every combination of measure, operation, filter and period', async () => {
  const parts = fc.tuple(
    fc.constantFrom('', 'best', 'lowest', 'average', 'compare', 'what share of', 'last shift', 'limit on'),
    fc.constantFrom('', 'income', 'spending', 'net', 'miles', 'hours', 'shifts', 'days worked', 'income and hours'),
    fc.constantFrom('', 'per hour', 'per mile', 'a day', 'weekly', 'by platform', 'by category', 'by weekday', 'shift'),
    fc.constantFrom('', 'on Uber', 'Uber vs DoorDash', 'on fuel and insurance', 'except fuel', 'on weekends'),
    fc.constantFrom('', 'today', 'last week', 'in 2020', 'this month vs last', 'in May and June'),
  );
  await fc.assert(
    fc.asyncProperty(parts, async (words) => {
      expect(await getAnswer(words.join(' '))).not.toMatch(/NaN|∞|undefined|null|^$/);
    }),
    { seed: 1, numRuns: 400 },
  );
});

async function createUserWith(changes: Change[]) {
  const { user, pushChanges } = await createAccount(server.url);
  await pushChanges([...buildOnboardingChanges(user.id), ...changes]);
  return user;
}

it("reads '25 as a year", async () => {
  expect(await getAnswer("how much did i make in may '25")).toContain('May 2025');
});

it('does not rank an unfinished week lowest', async () => {
  const user = await createUserWith([
    buildIncome(5000, { date: getInstant('06-01T09:00') }),
    buildIncome(9000, { date: getInstant('06-09T09:00') }),
    buildIncome(100, { date: getInstant('06-16T09:00') }),
  ]);
  expect(await getAnswer('lowest earning week', { user })).toMatch(/^[^\n]*\$50\.00/);
});

it('leaves shifts without a distance out of a rate per mile', async () => {
  const date = getInstant('06-16T09:00');
  const unmeasured = buildShift({ startAt: date, endAt: date });
  const user = await createUserWith([
    buildShift({ startAt: date, endAt: date, manualDistance: 10 }),
    unmeasured,
    buildIncome(2000, { date }),
    buildIncome(20_000, { date, shiftId: unmeasured.record.id }),
  ]);
  expect(await getAnswer('net per mile this week', { user })).toMatch(/^[^\n]*\$2\.00/);
});

it('does not answer a question about fuel with a renamed category', async () => {
  const user = await createUserWith([
    buildChange('category', { id: FUEL_ID, name: 'Car rental', kind: 'fuel' }),
    buildExpense(90_000, { date: getInstant('06-16T09:00') }),
  ]);
  expect(await getAnswer('fuel this month', { user })).not.toContain('$');
});

it('does not rank the partial week of the first record lowest', async () => {
  const user = await createUserWith([
    buildIncome(100, { date: getInstant('05-30T09:00') }),
    buildIncome(5000, { date: getInstant('06-01T09:00') }),
    buildIncome(9000, { date: getInstant('06-09T09:00') }),
  ]);
  expect(await getAnswer('worst week this year', { user })).toMatch(/^[^\n]*\$50\.00/);
});

it('averages per week from the first record', async () => {
  const user = await createUserWith([buildIncome(10_000, { date: getInstant('06-04T09:00') })]);
  expect(await getAnswer('average income per week this year', { user })).toMatch(/^[^\n]*\$50\.00/);
});

it('says when a compared period is still running', async () => {
  expect(await getAnswer('fuel this month vs last month')).toContain("The current month isn't over yet.");
});
