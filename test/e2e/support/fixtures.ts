import { join } from 'node:path';

import { test as base, type BrowserContext, type BrowserContextOptions, expect } from '@playwright/test';
import type { DisplaySettings } from '@roadtally/domain/records/account';
import type { Change } from '@roadtally/domain/sync/protocol';

import { buildDemoChanges } from '../../../dev/demo/demo-changes';
import { createAccount, type TestAccount } from '../../support/api';
import { buildOnboardingChanges } from '../../support/builders';
import { Phone } from './phone';

interface PhoneOptions extends BrowserContextOptions {
  /** Opens the app signed in to this account. */
  account?: TestAccount;
  /** Starts the phone's clock at this time; it keeps running. */
  now?: string | Date;
  /** Console errors that this test provokes on purpose. */
  expectedErrors?: RegExp;
}

interface DriverOptions extends Omit<PhoneOptions, 'account'> {
  settings?: Partial<DisplaySettings>;
  /** Records added to the onboarding records, or 'demo' for the demo account's data. */
  changes?: Change[] | 'demo';
}

interface Fixtures {
  serverUrl: string;
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** Creates an onboarded account and opens a phone on its Home screen, fully synced. */
  startDriver: (options?: DriverOptions) => Promise<{ phone: Phone; account: TestAccount }>;
}

function createStorageState({ serverUrl, token, user }: TestAccount) {
  return {
    cookies: [],
    origins: [{ origin: serverUrl, localStorage: [{ name: 'session', value: JSON.stringify({ token, user }) }] }],
  };
}

export const test = base.extend<Fixtures>({
  serverUrl: process.env.TEST_SERVER_URL ?? '',

  openPhone: async ({ browser, serverUrl }, use) => {
    const contexts: BrowserContext[] = [];
    const unexpectedErrors: string[] = [];

    await use(async ({ account, now, expectedErrors, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        ...contextOptions,
        storageState: account && createStorageState(account),
      });
      contexts.push(context);
      const page = await context.newPage();
      await page.addInitScript({ path: join(import.meta.dirname, 'hermes-built-ins.js') });
      if (now !== undefined) await page.clock.install({ time: now });

      const recordError = (text: string) => expectedErrors?.test(text) || unexpectedErrors.push(text);
      page.on('pageerror', (error) => recordError(error.stack ?? error.message));
      page.on('console', (message) => {
        // Chromium itself logs every refused or blocked API request.
        const isApiFailure =
          message.text().startsWith('Failed to load resource') && message.location().url.includes('/api/v1/');
        if (message.type() === 'error' && !isApiFailure) recordError(message.text());
      });

      await page.goto(serverUrl);
      const phone = new Phone(page);
      if (account !== undefined) {
        await phone.waitUntilHomeShown();
        await expect(phone.getByTestId('first-sync')).toBeHidden();
      }
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(unexpectedErrors, 'console errors').toEqual([]);
  },

  startDriver: async ({ serverUrl, openPhone }, use) => {
    await use(async ({ settings, changes = [], ...phoneOptions } = {}) => {
      const account = await createAccount(serverUrl);
      const now = new Date(phoneOptions.now ?? Date.now());
      await account.pushChanges(
        changes === 'demo'
          ? buildDemoChanges(account.user.id, now)
          : [...buildOnboardingChanges(account.user.id, settings), ...changes],
      );
      return { account, phone: await openPhone({ ...phoneOptions, account }) };
    });
  },
});

export { expect };
