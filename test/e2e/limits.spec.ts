import { buildExpense, FUEL_ID } from '../support/builders';
import { buildBudget } from '../support/planning-builders';
import { expect, test } from './support/fixtures';
import { acceptNotificationPrompt, listDeliveredNotifications } from './support/notifications';
import { PLANNING_NOW as now, openLimitsAndGoals } from './support/planning';

const LAST_MONTH = '2027-02-10T17:00:00.000Z';

test('acceptance 8: expenses of 85 against a monthly limit of 100 send one alert', async ({ startDriver }) => {
  const { phone, account } = await startDriver({ now });
  await openLimitsAndGoals(phone);
  await phone.tapButton('Add limit');
  await phone.fillField('Limit amount', '100');
  await expect(phone.getField('Alert me at')).toHaveValue('80');
  await phone.tapButton('Save');
  await acceptNotificationPrompt(phone);
  await phone.tapButton('Back');
  await phone.openTab('Home');
  await phone.addTransaction('expense', '50');
  await phone.addTransaction('expense', '35');

  await expect.poll(() => account.listRecords('sentAlert')).toHaveLength(1);
  await phone.restart();
  await expect(phone.getByTestId('attention-row')).toContainText('Near limit · $15.00 left this month');
  expect(await listDeliveredNotifications(phone)).toEqual([
    { title: 'All expenses: 85% of your monthly limit', body: '$85.00 spent of $100.00. $15.00 left.' },
  ]);
});

test('the expense form shows what the typed amount does to each limit', async ({ startDriver }) => {
  const changes = [buildBudget(), buildBudget({ period: 'week', categoryId: FUEL_ID, limitMinor: 4000 })];
  const { phone } = await startDriver({ now, changes });
  await phone.tapButton('Add expense');
  await phone.tapOption('Fuel');
  await phone.fillField('Amount', '45');
  await expect(phone.getByTestId('limit-impact')).toContainText(
    'Fuel: $5.00 over this week · All expenses: $55.00 left this month',
  );
});

test('the detail shows the figures, the pace and the expenses', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: [buildBudget(), buildExpense(5600, { date: now })] });
  await openLimitsAndGoals(phone);
  await phone.getByTestId('limit-card').click();
  await expect(phone.getByTestId('limit-projection')).toContainText("ends at $173.60.That's $73.60 over the limit.");
  await expect(phone.getByTestId('limit-card')).toContainText('Left$44.00Left per day$2.00Days left22');
  await expect(phone.getByTestId('transaction-row')).toContainText('$56.00');
});

test("touching the chart reads out that day's running total", async ({ startDriver }) => {
  const expenses = [buildExpense(1200, { date: '2027-03-01T17:00:00Z' }), buildExpense(3000, { date: now })];
  const { phone } = await startDriver({ now, changes: [buildBudget(), ...expenses] });
  await openLimitsAndGoals(phone);
  await phone.getByTestId('limit-card').click();
  await expect(phone.getByTestId('chart-readout')).toHaveText('$42.00 · Wed, Mar 10');
  await phone.getByTestId('chart-plot').click({ position: { x: 2, y: 50 } });
  await expect(phone.getByTestId('chart-readout')).toHaveText('$12.00 · Mon, Mar 1');
});

test('raising a limit offline leaves last month against its old amount', async ({ startDriver }) => {
  const changes = [buildBudget({ createdAt: LAST_MONTH }), buildExpense(12_000, { date: LAST_MONTH })];
  const { phone } = await startDriver({ now, changes });
  await phone.goOffline();
  await openLimitsAndGoals(phone);
  await phone.getByTestId('limit-card').click();
  await phone.tapButton('Edit limit');
  await expect(phone.getByTestId('recent-spending')).toContainText('Last month$120.00');
  await phone.fillField('Limit amount', '150');
  await phone.tapButton('Save');
  await phone.tapSheetButton('Not now');
  await expect(phone.getByTestId('limit-card')).toContainText('spent of $150.00');
  await expect(phone.getByTestId('earlier-period')).toContainText('$20.00 over$120.00of $100.00');
});

test('a second limit for the same category and period is refused', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: [buildBudget()] });
  await openLimitsAndGoals(phone);
  await phone.tapButton('Add limit');
  await phone.fillField('Limit amount', '50');
  await phone.tapButton('Save');
  await expect(phone.getText(/^You already have a monthly limit/)).toBeVisible();
});

test('a deleted limit leaves the list', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: [buildBudget()] });
  await openLimitsAndGoals(phone);
  await phone.getByTestId('limit-card').click();
  await phone.tapButton('Delete limit');
  await phone.tapSheetButton('Delete');
  await expect(phone.getText('No limits yet')).toBeVisible();
});

test('the limit and goal screens have no accessibility violations', async ({ startDriver }) => {
  test.slow();
  const { phone } = await startDriver({ now, changes: 'demo' });
  async function checkScreen(text: string) {
    await expect(phone.getText(text)).toBeVisible();
    expect(await phone.listAccessibilityViolations(), text).toEqual([]);
  }

  await openLimitsAndGoals(phone);
  await checkScreen('Over limit');
  await phone.getByTestId('limit-card').first().click();
  await checkScreen('Running total');
  await phone.tapButton('Edit limit');
  await checkScreen('This week so far');
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await phone.tapOption('Savings goals');
  await checkScreen('Behind');
  await phone.getByTestId('goal-card').first().click();
  await checkScreen('Saved over time');
  await phone.tapButton('Edit goal');
  await checkScreen('Target');
  await phone.tapButton('Back');
  await phone.tapButton('Add money');
  await checkScreen('Amount');
});
