import { buildExpense, buildShift } from '../support/builders';
import { buildBudget, buildGoal, buildInsurance } from '../support/planning-builders';
import { expect, test } from './support/fixtures';
import {
  launchFromNotification,
  listDeliveredNotifications,
  listPendingNotifications,
  setNotificationPermission,
  tapNotification,
} from './support/notifications';
import { PLANNING_NOW as now } from './support/planning';

test('Home lists alerts most urgent first while notifications are refused', async ({ startDriver }) => {
  const changes = [
    buildInsurance('2027-03-20'),
    buildInsurance('2027-03-08', { title: 'Permit' }),
    buildBudget(),
    buildExpense(10_500, { date: now }),
  ];
  const { phone } = await startDriver({ now, changes });
  await setNotificationPermission(phone, 'blocked');
  await expect(phone.getByTestId('attention-row')).toContainText([
    'PermitPast due · expired 2 days ago',
    'All expensesOver limit by $5.00 this month',
    'InsuranceDue soon · expires in 10 days',
  ]);
});

test('a tapped limit alert opens its limit from a cold start', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: [buildBudget(), buildExpense(8500, { date: now })] });
  await setNotificationPermission(phone, 'granted');
  await expect.poll(() => listDeliveredNotifications(phone)).toHaveLength(1);
  await launchFromNotification(phone);
  await expect(phone.getByTestId('limit-card')).toContainText('Near limit$85.00');
});

test('the 16-hour reminder opens End shift', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: [buildShift({ startAt: now, startOdometer: 10_000 })] });
  await setNotificationPermission(phone, 'granted');
  await expect.poll(() => listPendingNotifications(phone)).toHaveLength(1);
  await phone.page.clock.fastForward('16:00:00');
  await tapNotification(phone, 'Your shift is still open');
  await expect(phone.getField('End reading')).toBeVisible();
});

test('Settings turns a refused permission on and switches one kind off', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: [buildGoal(), buildInsurance('2027-09-01')] });
  await setNotificationPermission(phone, 'blocked');
  await phone.openTab('More');
  await phone.tapButton(/^Settings/);
  await phone.tapButton('Open phone settings');
  await expect.poll(() => listPendingNotifications(phone)).toHaveLength(3);
  await phone.tapOption('Document renewals');
  await expect.poll(() => listPendingNotifications(phone)).toMatchObject([{ title: 'New tyres: 0% saved' }]);
});

test('signing out cancels every notification', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: [buildGoal(), buildInsurance('2027-09-01')] });
  await setNotificationPermission(phone, 'granted');
  await expect.poll(() => listPendingNotifications(phone)).toHaveLength(3);
  await phone.openTab('More');
  await phone.tapButton('Sign out');
  await phone.tapSheetButton('Sign out');
  await expect.poll(() => listPendingNotifications(phone)).toEqual([]);
});
