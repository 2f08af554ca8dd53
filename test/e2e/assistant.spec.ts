import { DAILY_QUESTION_LIMIT } from '@roadtally/domain/records/chat';

import { buildIncome, DOORDASH_ID } from '../support/builders';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const QUESTION = 'What is my total income?';
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

async function openAssistant(phone: Phone) {
  await phone.openTab('More');
  await phone.tapButton(/^Assistant/);
}

async function sendQuestion(phone: Phone, question: string) {
  await phone.fillField('Your question', question);
  await phone.tapButton('Send');
}

test('acceptance 12: the assistant names the platform with the highest Ledger total last week', async ({
  startDriver,
}) => {
  const date = new Date(Date.now() - WEEK_MS).toISOString();
  const { phone } = await startDriver({
    timezoneId: 'UTC',
    changes: [
      buildIncome(12_000, { date }),
      buildIncome(9000, { date, platformId: DOORDASH_ID }),
      buildIncome(6000, { date, platformId: DOORDASH_ID }),
      buildIncome(50_000),
    ],
  });
  await phone.tapButton('Previous week');
  await phone.tapButton(/^DoorDash/);
  await expect(phone.getText('$150.00').first()).toBeVisible();

  await openAssistant(phone);
  await phone.tapButton('Which platform earned most last week?');

  await expect(phone.getByTestId('assistant-message')).toHaveText(
    /^DoorDash had the highest income last week.*\$150\.00.*Uber: \$120\.00/,
  );
});

test('a record that has not synced yet counts in the answer', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await phone.goOffline();
  await phone.tapButton('Add expense');
  await phone.fillField('Amount', '30');
  await phone.tapButton('Save');
  await openAssistant(phone);
  await phone.page.unrouteAll();

  await sendQuestion(phone, 'How much have I spent?');

  await expect(phone.getByTestId('assistant-message')).toContainText('You spent $30.00');
});

test('an advice request is refused with the disclaimer', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await openAssistant(phone);
  await sendQuestion(phone, 'Should I buy a new car?');
  await expect(phone.getByTestId('assistant-message')).toContainText('gives no financial, tax');
});

test('the thread survives a restart without a connection', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await openAssistant(phone);
  await sendQuestion(phone, QUESTION);
  await expect(phone.getField('Your question')).toHaveValue('');

  await phone.goOffline();
  await phone.restart();
  await openAssistant(phone);

  await expect(phone.getByTestId('user-message')).toHaveText(QUESTION);
});

test('a question typed offline is kept under "Needs connection"', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await openAssistant(phone);
  await phone.goOffline();
  await sendQuestion(phone, QUESTION);
  await expect(phone.getText('Needs connection')).toBeVisible();

  await phone.tapButton('Back');
  await openAssistant(phone);

  await expect(phone.getField('Your question')).toHaveValue(QUESTION);
});

test('a retry after a lost response adds the question once', async ({ startDriver }) => {
  const { phone, account } = await startDriver();
  await openAssistant(phone);
  await phone.page.route('**/assistant/questions', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await sendQuestion(phone, QUESTION);
  await expect(phone.getText(/^Needs connection/)).toBeVisible();

  await phone.tapButton('Send');

  await expect(phone.getField('Your question')).toHaveValue('');
  expect(await account.listRecords('chatMessage')).toHaveLength(2);
});

test('the daily limit appears in view at the end of a long thread', async ({ startDriver }) => {
  const { phone, account } = await startDriver();
  for (let count = 0; count < DAILY_QUESTION_LIMIT; count += 1) {
    await account.call('POST', '/assistant/questions', { question: QUESTION, timeZone: 'UTC' });
  }
  await openAssistant(phone);
  await sendQuestion(phone, QUESTION);
  await expect(phone.getText("You've reached the limit of 30 questions a day.")).toBeInViewport();
});

test('a long answer is shown from its first line', async ({ startDriver }) => {
  const { phone } = await startDriver({ viewport: { width: 320, height: 568 } });
  await openAssistant(phone);
  await sendQuestion(phone, 'This week vs last week');
  await expect(phone.getText(/^It's a tie on net profit/)).toBeInViewport();
});

test('the suggestions and the thread have no accessibility violations', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await openAssistant(phone);
  await expect(phone.getText('Ask about your records')).toBeVisible();
  expect(await phone.listAccessibilityViolations()).toEqual([]);

  await sendQuestion(phone, QUESTION);
  await expect(phone.getByTestId('assistant-message')).toBeVisible();
  expect(await phone.listAccessibilityViolations()).toEqual([]);
});
