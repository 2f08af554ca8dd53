import { createAccount, createCredentials, readEmailCode } from '../support/api';
import { buildIncome, buildOnboardingChanges } from '../support/builders';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function signUp(phone: Phone) {
  const { email, password } = createCredentials();
  await phone.tapOption("I'm new");
  await phone.fillField('Email', email);
  await phone.fillField('Password', password);
  await phone.tapButton('Create account');
}

async function enterEmailedCode(phone: Phone, serverUrl: string, email: string) {
  await expect(phone.getField('Code')).toBeVisible();
  await phone.fillField('Code', await readEmailCode(serverUrl, email));
  await phone.tapButton('Continue');
}

async function createOnboardedAccount(serverUrl: string) {
  const account = await createAccount(serverUrl);
  await account.pushChanges(buildOnboardingChanges(account.user.id));
  return account;
}

async function openSignOutSheet(phone: Phone) {
  await phone.openTab('More');
  await phone.tapButton('Sign out');
}

test('acceptance 1: a new account sees the empty state with zeros for the week', async ({ openPhone }) => {
  const phone = await openPhone();
  await signUp(phone);
  await phone.tapButton('Continue');
  await phone.tapOption('Uber');
  await phone.tapButton('Continue');
  await phone.tapButton('Finish');

  await expect(phone.getText('No records yet')).toBeVisible();
  await expect(phone.getOption('Week')).toBeChecked();
  for (const testId of ['net-profit', 'total-income', 'total-expenses'])
    await expect(phone.getByTestId(testId)).toHaveText('$0.00');
  await expect(phone.getByTestId('total-distance')).toHaveText('0 mi');
  for (const name of ['Add income', 'Add expense', 'Scan', 'Start shift'])
    await expect(phone.getButton(name)).toBeInViewport();
});

test('onboarding in Germany sets up euros, kilometers, typed platforms and a vehicle', async ({ openPhone }) => {
  const phone = await openPhone({ locale: 'de-DE' });
  await signUp(phone);
  await phone.tapButton('Continue');
  await phone.fillField('Another platform', 'wolt ');
  await phone.tapButton('Add');
  await phone.fillField('Another platform', 'Kurier24');
  await phone.tapButton('Continue');
  await phone.fillField('Vehicle name', 'Golf');
  await phone.fillField('Odometer now', '10.085');
  await phone.tapButton('Finish');
  await expect(phone.getByTestId('net-profit')).toHaveText('0,00 €');

  await phone.tapButton('Start shift');
  await expect(phone.page.getByRole('checkbox')).toHaveText(['Kurier24', 'Wolt']);
  await expect(phone.getText(/Last reading: 10\.085 km/)).toBeVisible();
});

test('an email with other case and spaces opens the existing account', async ({ openPhone, serverUrl }) => {
  const { email, password } = await createOnboardedAccount(serverUrl);
  const phone = await openPhone();
  await phone.signIn({ email: ` ${email.toUpperCase()} `, password });
  await expect(phone.getText('No records yet')).toBeVisible();
});

test('a refused sign-in shows the cause and keeps the form', async ({ openPhone, serverUrl }) => {
  const { email } = await createAccount(serverUrl);
  const phone = await openPhone();
  await phone.signIn({ email, password: 'incorrect' });
  await expect(phone.page.getByRole('alert')).toContainText("don't match");
  await expect(phone.getField('Email')).toHaveValue(email);
});

test('an emailed code creates an account', async ({ openPhone, serverUrl }) => {
  const { email } = createCredentials();
  const phone = await openPhone();
  await phone.fillField('Email', email);
  await phone.tapButton('Email me a code instead');
  await enterEmailedCode(phone, serverUrl, email);
  await expect(phone.getText('Your money and distance')).toBeVisible();
});

test('a code is the way back from a forgotten password', async ({ openPhone, serverUrl }) => {
  const { email, call } = await createOnboardedAccount(serverUrl);
  const { password } = createCredentials();
  const phone = await openPhone();
  await phone.fillField('Email', email);
  await phone.tapButton('Forgot your password?');
  await enterEmailedCode(phone, serverUrl, email);
  await expect(phone.getText(/removed its old password/)).toBeVisible();
  await phone.fillField('New password', password);
  await phone.tapButton('Save password');

  await phone.waitUntilHomeShown();
  expect((await call('POST', '/auth/sign-in', { email, password })).status).toBe(200);
});

test('confirming the address from Home keeps the password', async ({ startDriver, serverUrl }) => {
  const { phone, account } = await startDriver({ changes: [buildIncome(1000)] });
  await phone.tapButton('Send me a code');
  await enterEmailedCode(phone, serverUrl, account.email);
  await phone.waitUntilHomeShown();

  const { body } = await account.call('POST', '/auth/sign-in', { email: account.email, password: account.password });
  expect(body.user.isEmailConfirmed).toBe(true);
});

test('changing the password takes the current one', async ({ startDriver }) => {
  const { phone, account } = await startDriver();
  const { password } = createCredentials();
  await phone.openTab('More');
  await phone.tapButton(/^Password/);
  await phone.fillField('Current password', account.password);
  await phone.fillField('New password', password);
  await phone.tapButton('Save password');

  await expect(phone.getButton('Sign out')).toBeVisible();
  expect((await account.call('POST', '/auth/sign-in', { email: account.email, password })).status).toBe(200);
});

test('signing out ends the session, and signing in again restores the records', async ({ startDriver }) => {
  const { phone, account } = await startDriver({ changes: [buildIncome(1000)] });
  await openSignOutSheet(phone);
  await phone.tapSheetButton('Sign out');
  await expect.poll(async () => (await account.call('GET', '/sync/pull')).status).toBe(401);

  await phone.signIn(account);
  await expect(phone.getByTestId('net-profit')).toHaveText('$10.00');
});

test('unsynced records survive sign-out and never reach another account', async ({ startDriver, serverUrl }) => {
  const { phone, account } = await startDriver({ now: '2027-01-13T15:00:00Z' });
  const otherAccount = await createOnboardedAccount(serverUrl);
  await phone.goOffline();
  await phone.addTransaction('expense', '12');
  await openSignOutSheet(phone);
  await expect(phone.getSheet()).toContainText('Not synced yet: 1 record.');
  await phone.tapSheetButton('Sign out');
  await expect(phone.getField('Email')).toBeVisible();
  await phone.goOnline();

  await phone.signIn(otherAccount);
  await expect(phone.getText('No records yet')).toBeVisible();
  await openSignOutSheet(phone);
  await phone.tapSheetButton('Sign out');
  await phone.signIn(account);

  await expect(phone.getByTestId('total-expenses')).toHaveText('$12.00');
  await expect(phone.getButton('Synced')).toBeVisible();
});

test('sign-in and onboarding have no serious accessibility violation', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tapButton('Sign in');
  expect(await phone.listAccessibilityViolations()).toEqual([]);
  await signUp(phone);
  await phone.tapButton('Continue');
  expect(await phone.listAccessibilityViolations()).toEqual([]);
});
