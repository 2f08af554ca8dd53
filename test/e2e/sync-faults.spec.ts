import type { Route } from '@playwright/test';

import { callApi, type TestAccount } from '../support/api';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const API_PATTERN = '**/api/v1/**';

function expectServerAmounts(account: TestAccount, amounts: number[]) {
  return expect
    .poll(() => account.listRecords('transaction'))
    .toMatchObject(amounts.map((amountMinor) => ({ amountMinor })));
}

/** Makes the first outbox write fail on its way to the preview's SQLite worker. */
function failFirstOutboxWrite(phone: Phone) {
  return phone.page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (!message.data?.source?.includes('into "outbox"')) return postMessage.call(this, message);
      Worker.prototype.postMessage = postMessage;
      throw new Error('database or disk is full');
    };
  });
}

const OUTAGES = [
  {
    name: 'a Wi-Fi login page',
    response: { contentType: 'text/html', body: '<h1>Log in to use this Wi-Fi</h1>' },
    message: /^Needs connection/,
  },
  {
    name: 'a server error',
    response: { status: 500, json: { error: { code: 'server_error', message: 'Retry later.' } } },
    message: /problem on our side/,
  },
];

for (const { name, response, message } of OUTAGES) {
  test(`${name} shows its cause, keeps the record and recovers by itself`, async ({ startDriver }) => {
    const { phone, account } = await startDriver({ now: new Date() });
    await phone.page.route(API_PATTERN, (route) => route.fulfill(response));

    await phone.addTransaction('expense', '30');
    await phone.tapButton('1 to sync');
    await expect(phone.getText(message)).toBeVisible();
    await phone.page.unroute(API_PATTERN);
    await phone.page.clock.fastForward('01:00');

    await expect(phone.getText('Everything is synced')).toBeVisible();
    await expect(phone.getText(message)).toBeHidden();
    await expectServerAmounts(account, [3000]);
  });
}

test('a lost refresh reply does not sign the driver out', async ({ startDriver }) => {
  const { phone, account } = await startDriver();
  const dropResponse = async (route: Route) => {
    await route.fetch();
    await route.abort('connectionreset');
  };
  const failedRefresh = phone.page.waitForEvent('requestfailed', (request) => request.url().endsWith('/auth/refresh'));
  await phone.page.route('**/auth/refresh', dropResponse, { times: 1 });

  await phone.restart();
  await failedRefresh;
  await phone.addTransaction('expense', '30');

  await expectServerAmounts(account, [3000]);
  await expect(phone.getText('Your sign-in has expired')).toBeHidden();
});

test('an expired session keeps the queue across a restart, and signing in sends it', async ({ startDriver }) => {
  const { phone, account } = await startDriver();
  const { serverUrl, email, password } = account;
  const { token } = (await callApi(serverUrl, 'POST', '/auth/sign-in', { body: { email, password } })).body;
  await account.call('POST', '/auth/sign-out');

  await phone.addTransaction('expense', '30');
  await phone.restart();
  await expect(phone.getText('Your sign-in has expired')).toBeVisible();
  await expect(phone.getButton('1 to sync')).toBeVisible();
  await phone.tapButton('Sign in again');
  await phone.fillField('Password', password);
  await phone.tapButton('Sign in');

  await expect(phone.getButton('Synced')).toBeVisible();
  const { changes } = (await callApi(serverUrl, 'GET', '/sync/pull', { token })).body;
  expect(changes).toContainEqual({ entity: 'transaction', record: expect.objectContaining({ amountMinor: 3000 }) });
});

test('a refused record shows its reason, and editing it sends it again', async ({ startDriver }) => {
  const { phone, account } = await startDriver();
  const invalidateAmount = (route: Route) =>
    route.continue({ postData: route.request().postData()?.replace('"amountMinor":3000', '"amountMinor":0') });
  await phone.page.route('**/sync/push', invalidateAmount);

  await phone.addTransaction('expense', '30');
  await phone.tapButton('1 to sync');
  await expect(phone.getText('Refused by the server')).toBeVisible();
  expect(await phone.listAccessibilityViolations()).toEqual([]);
  await phone.getText(/^amountMinor: /).click();
  await phone.fillField('Amount', '31');
  await phone.tapButton('Save');

  await expect(phone.getText('Everything is synced')).toBeVisible();
  await expectServerAmounts(account, [3100]);
});

test('a failed local write keeps the form, and saving again stores one record', async ({ startDriver }) => {
  const { phone, account } = await startDriver({ expectedErrors: /disk is full/ });
  await phone.tapButton('Add expense');
  await phone.fillField('Amount', '30.25');
  await failFirstOutboxWrite(phone);

  await phone.tapButton('Save');
  await expect(phone.getText(/^Your phone couldn't save this/)).toBeVisible();
  await expect(phone.getField('Amount')).toHaveValue('30.25');
  await phone.tapButton('Save');

  await phone.waitUntilHomeShown();
  await expectServerAmounts(account, [3025]);
});
