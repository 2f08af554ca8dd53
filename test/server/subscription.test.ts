import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { setProStatus } from '@roadtally/backend/services/subscription';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { ROOT_DIRECTORY } from '../../dev/server/dev-config';
import { localPurchaseChecker } from '../../dev/server/local-purchase-checker';
import { callApi, createAccount, createCredentials, type TestAccount } from '../support/api';
import { buildChange } from '../support/builders';
import { startTestServer, type TestServer } from '../support/test-server';

const FREE_STATUS = { isPro: false, proExpiresAt: null };

let productionServer: TestServer;
let billingServer: TestServer;
beforeAll(async () => {
  productionServer = await startTestServer();
  billingServer = await startTestServer({ adapters: { purchaseChecker: localPurchaseChecker } });
});
afterAll(() => Promise.all([productionServer.close(), billingServer.close()]));

async function pullProStatus(account: TestAccount) {
  const { isPro, proExpiresAt } = (await account.call('GET', '/sync/pull')).body;
  return { isPro, proExpiresAt };
}

function runProCommand(...args: string[]) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'backend/src/commands/set-pro.ts', ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, DATABASE_URL: productionServer.config.DATABASE_URL },
  });
}

describe('with the production adapters', () => {
  test('there is no purchase route', async () => {
    const account = await createAccount(productionServer.url);
    expect((await account.call('POST', '/subscription/purchases', { receipt: 'active' })).status).toBe(404);
    expect(await pullProStatus(account)).toEqual(FREE_STATUS);
  });

  test('sign-up ignores isPro', async () => {
    const body = { ...createCredentials(), isPro: true };
    const response = await callApi(productionServer.url, 'POST', '/auth/sign-up', { body });
    expect(response.body.user).toMatchObject(FREE_STATUS);
  });

  test('a pushed profile cannot set Pro', async () => {
    const account = await createAccount(productionServer.url);
    const { record } = buildChange('profile', { id: account.user.id, currency: 'USD', distanceUnit: 'mi' });
    await account.pushChanges([{ entity: 'profile', record: { ...record, isPro: true } }]);
    expect(await pullProStatus(account)).toEqual(FREE_STATUS);
  });

  test('Pro ends at its expiry', async () => {
    const account = await createAccount(productionServer.url);
    const proExpiresAt = '2020-01-01T00:00:00.000Z';
    await setProStatus(productionServer.context.db, account.email, { isPro: true, proExpiresAt });
    expect(await pullProStatus(account)).toEqual({ isPro: false, proExpiresAt });
  });
});

describe('with a purchase checker', () => {
  test('a valid receipt grants Pro to its sender only', async () => {
    const buyer = await createAccount(billingServer.url);
    const otherAccount = await createAccount(billingServer.url);
    await buyer.call('POST', '/subscription/purchases', { receipt: 'active' });
    expect(await pullProStatus(buyer)).toEqual({ isPro: true, proExpiresAt: expect.any(String) });
    expect(await pullProStatus(otherAccount)).toEqual(FREE_STATUS);
  });

  test('a purchase needs a session', async () => {
    const response = await callApi(billingServer.url, 'POST', '/subscription/purchases', {
      body: { receipt: 'active' },
    });
    expect(response.status).toBe(401);
  });

  test('a purchase needs a receipt', async () => {
    const account = await createAccount(billingServer.url);
    expect((await account.call('POST', '/subscription/purchases', {})).status).toBe(400);
  });
});

describe("the operator's command", () => {
  test('grants Pro without expiry, ignoring the letter case of the email', async () => {
    const account = await createAccount(productionServer.url);
    await runProCommand('grant', account.email.toUpperCase());
    expect(await pullProStatus(account)).toEqual({ isPro: true, proExpiresAt: null });
  });

  test('grants Pro through a last day', async () => {
    const account = await createAccount(productionServer.url);
    await runProCommand('grant', account.email, '2999-05-31');
    expect(await pullProStatus(account)).toEqual({ isPro: true, proExpiresAt: '2999-05-31T23:59:59.999Z' });
  });

  test('ends Pro', async () => {
    const account = await createAccount(productionServer.url);
    await setProStatus(productionServer.context.db, account.email, { isPro: true, proExpiresAt: null });
    await runProCommand('end', account.email);
    expect(await pullProStatus(account)).toEqual(FREE_STATUS);
  });

  test.each([
    [['grant', 'nobody@example.test'], 'No account has the email nobody@example.test'],
    [['grant', 'nobody@example.test', '2020-01-01'], 'is in the past'],
    [['grant'], 'Usage:'],
  ])('refuses %j', async (args, expectedMessage) => {
    await expect(runProCommand(...args)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
