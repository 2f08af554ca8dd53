import { buildContribution, buildGoal } from '../support/planning-builders';
import { expect, test } from './support/fixtures';
import { acceptNotificationPrompt, listPendingNotifications } from './support/notifications';
import type { Phone } from './support/phone';
import { PLANNING_NOW as now, openLimitsAndGoals } from './support/planning';

function buildGoalWithSavings(savedMinor: number) {
  const goal = buildGoal();
  return [goal, buildContribution(goal.record.id, savedMinor, { date: '2027-03-01T17:00:00Z' })];
}

async function openGoal(phone: Phone) {
  await openLimitsAndGoals(phone);
  await phone.getByTestId('goal-card').click();
}

async function saveAmount(phone: Phone, amount: string) {
  await phone.fillField('Amount', amount);
  await phone.tapButton('Save');
}

test('a new goal shows its weekly amount and schedules its reminder', async ({ startDriver }) => {
  const { phone } = await startDriver({ now });
  await openLimitsAndGoals(phone);
  await phone.tapOption('Savings goals');
  await phone.tapButton('Add goal');
  await phone.fillField('Target', '1,200');
  await phone.fillField('Name', 'A week off');
  await phone.fillField('Saved already', '200');
  await phone.pickDate('Due date', '2027-05-19');
  await phone.tapButton('Day: Monday');
  await phone.tapOption('Friday');
  await phone.tapButton(/^Time: /);
  await phone.tapOption(/^6:00\sPM/);
  await phone.tapButton('Save');
  await acceptNotificationPrompt(phone);

  await expect(phone.getByTestId('goal-card')).toContainText('To go$1,000.00Per week$100.00Days left70');
  await expect
    .poll(() => listPendingNotifications(phone))
    .toMatchObject([{ title: 'A week off: 16% saved', trigger: { type: 'weekly', isoWeekday: 5, hour: 18 } }]);
});

test('reaching the target is celebrated, and a withdrawal makes the goal active again', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: buildGoalWithSavings(390_000) });
  await openGoal(phone);
  await phone.tapButton('Add money');
  await phone.tapButton('The rest: $100.00');
  await phone.tapButton('Save');
  await expect(phone.getSheet()).toContainText('Goal reached');
  await phone.tapSheetButton('Done');
  await expect(phone.getByTestId('goal-card')).toContainText('Reached');

  await phone.tapButton('Withdraw');
  await saveAmount(phone, '150.25');
  await expect(phone.getByTestId('goal-card')).toContainText('In progress$3,849.75');
});

test('a withdrawal above the balance is refused at the field', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: buildGoalWithSavings(5000) });
  await openGoal(phone);
  await phone.tapButton('Withdraw');
  await saveAmount(phone, '50.01');
  await expect(phone.getText(/^You can withdraw up to \$50\.00/)).toBeVisible();
});

test('a contribution can be corrected and deleted', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: buildGoalWithSavings(5000) });
  await openGoal(phone);
  await phone.getByTestId('contribution-row').click();
  await saveAmount(phone, '500');
  await expect(phone.getByTestId('contribution-row')).toContainText('Mar 1, 2027+$500.00');

  await phone.getByTestId('contribution-row').click();
  await phone.tapButton('Delete');
  await phone.tapSheetButton('Delete');
  await expect(phone.getText(/^Nothing saved yet/)).toBeVisible();
});

test('a goal can be archived, restored and deleted', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: buildGoalWithSavings(5000) });
  await openGoal(phone);
  await phone.tapButton(/^Archive goal/);
  await phone.tapButton('Back');
  await phone.getByTestId('archived-goal').click();
  await phone.tapButton('Restore goal');
  await expect(phone.getByTestId('goal-card')).toContainText('In progress$50.00');

  await phone.tapButton('Delete goal');
  await phone.tapSheetButton('Delete');
  await expect(phone.getText('No goals yet')).toBeVisible();
});
