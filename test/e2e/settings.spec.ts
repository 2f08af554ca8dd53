import { readFile } from 'node:fs/promises';

import { buildExpense, buildIncome, buildShift } from '../support/builders';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const NOW = '2027-03-03T12:00:00-05:00';

async function openMenuItem(phone: Phone, label: string) {
  await phone.openTab('More');
  await phone.tapButton(label);
}

async function selectCurrency(phone: Phone, currency: string) {
  await openMenuItem(phone, 'Settings');
  await phone.tapButton(/^Currency: /);
  await phone.tapOption(new RegExp(`^${currency} `));
}

async function returnToHome(phone: Phone) {
  await phone.tapButton('Back');
  await phone.openTab('Home');
}

async function confirmAccountDeletion(phone: Phone) {
  await openMenuItem(phone, 'Delete account');
  await phone.tapButton('Delete my account');
  await phone.tapSheetButton('Delete everything');
}

test('More shows the email and the plan', async ({ startDriver }) => {
  const { phone, account } = await startDriver();
  await phone.openTab('More');
  await expect(phone.getByTestId('account-card')).toContainText(`${account.email}Free plan`);
});

test('a platform is added only under a new name', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await openMenuItem(phone, 'Platforms');
  await phone.tapButton('Add platform');
  await phone.fillField('Name', 'uber ');
  await phone.tapButton('Save');
  await expect(phone.getText('You already have Uber.')).toBeVisible();
  await phone.fillField('Name', 'Lyft');
  await phone.tapButton('Save');
  await expect(phone.getByTestId('platform-row')).toContainText(['Uber', 'DoorDash', 'Lyft']);
});

test('an archived platform is not offered for new income', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await openMenuItem(phone, 'Platforms');
  await phone.tapButton('Uber');
  await phone.tapOption('Archived');
  await phone.tapButton('Save');
  await expect(phone.getButton('Add platform')).toBeVisible();
  await returnToHome(phone);
  await phone.tapButton('Add income');
  await expect(phone.page.getByRole('radiogroup', { name: 'Platform' }).getByRole('radio')).toHaveText(['DoorDash']);
});

test('deleting a category in use moves its expenses to the chosen one', async ({ startDriver }) => {
  const { phone } = await startDriver({ changes: [buildExpense(3000), buildExpense(4000)] });
  await openMenuItem(phone, 'Categories');
  await phone.tapButton('Fuel 2 expenses');
  await phone.tapButton('Delete category');
  await phone.tapOption('Charging');
  await phone.tapSheetButton('Move and delete');
  await expect(phone.getButton('Charging 2 expenses')).toBeVisible();
  await expect(phone.getButton(/^Fuel/)).toBeHidden();
});

test('changing the unit converts the distance shown', async ({ startDriver }) => {
  const shift = buildShift({ startAt: '2027-03-03T08:00:00-05:00', endAt: NOW, startOdometer: 0, endOdometer: 100 });
  const { phone } = await startDriver({ now: NOW, changes: [shift] });
  await openMenuItem(phone, 'Settings');
  await phone.tapOption('Kilometres');
  await returnToHome(phone);
  await expect(phone.getText('160.9 km')).toBeVisible();
});

test('a confirmed currency change keeps the amounts', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: NOW, changes: [buildIncome(12_000, { date: NOW })] });
  await selectCurrency(phone, 'EUR');
  await expect(phone.getText('Nothing is converted')).toBeVisible();
  await phone.tapButton('Change to EUR');
  await returnToHome(phone);
  await expect(phone.getByTestId('net-profit')).toHaveText('€120.00');
});

test('a currency with other decimals is refused once amounts exist', async ({ startDriver }) => {
  const { phone } = await startDriver({ changes: [buildIncome(12_000)] });
  await selectCurrency(phone, 'JPY');
  await expect(phone.getText(/^JPY has 0 decimals and USD has 2/)).toBeVisible();
  await expect(phone.getButton(/^Currency: USD/)).toBeVisible();
});

test("an export works offline and uses the phone's locale", async ({ startDriver }) => {
  const changes = [buildIncome(123_456, { date: NOW, note: '=1+1' })];
  const { phone } = await startDriver({ now: NOW, locale: 'de-DE', settings: { currency: 'EUR' }, changes });
  await phone.goOffline();
  await openMenuItem(phone, 'Export');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tapButton(/^Income and expenses/)]);

  expect(download.suggestedFilename()).toBe('roadtally-transactions-2027-03-03.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `2027-03-03;12:00;income;"1234,56";EUR;Uber;;;"'=1+1"`,
  );
});

test('deleting the account offline says that it needs a connection', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await phone.goOffline();
  await confirmAccountDeletion(phone);
  await expect(phone.page.getByRole('alert')).toContainText('Needs connection');
});

test('deleting the account ends it on the server and on the phone', async ({ startDriver }) => {
  const { phone, account } = await startDriver({ changes: [buildIncome(12_000)] });
  await confirmAccountDeletion(phone);
  await expect(phone.getField('Email')).toBeVisible();
  const { email, password } = account;
  expect((await account.call('POST', '/auth/sign-in', { email, password })).status).toBe(401);
});

test('the More screens have no accessibility violations', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await phone.openTab('More');
  await expect(phone.getByTestId('account-card')).toBeVisible();
  expect(await phone.listAccessibilityViolations()).toEqual([]);
  for (const label of ['Platforms', 'Categories', 'Settings', 'Export', 'About', 'Delete account']) {
    await phone.tapButton(label);
    await expect(phone.page.getByRole('heading', { name: label, exact: true })).toBeVisible();
    expect(await phone.listAccessibilityViolations(), label).toEqual([]);
    await phone.tapButton('Back');
  }
});

test('after a lost deletion response, the local records can still be removed', async ({ startDriver }) => {
  const { phone, account } = await startDriver();
  await account.call('DELETE', '/account');
  await phone.openTab('More');
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete my account');
  await phone.tapSheetButton(/^Delete/);
  await phone.tapSheetButton('Remove from this phone');
  await expect(phone.getOption("I'm new")).toBeVisible();
});
