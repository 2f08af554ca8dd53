import { millisecondsInDay } from 'date-fns/constants';

import { expect, test } from './support/fixtures';
import { isTracking } from './support/location';
import type { Phone } from './support/phone';

async function openSubscription(phone: Phone) {
  await phone.openTab('More');
  await phone.tapButton(/^Subscription/);
}

test('acceptance 5: a free user who chooses GPS gets the upgrade sheet and no tracking', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await phone.tapButton('Start shift');
  await phone.tapOption('GPS (Pro)');
  await expect(phone.getSheet()).toContainText('GPS shifts come with Pro');
  await phone.tapSheetButton('Close');

  await expect(phone.getOption('Odometer')).toBeChecked();
  expect(await isTracking(phone)).toBe(false);
});

test('Pro is cached offline until it expires', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: new Date() });
  await openSubscription(phone);
  await phone.tapButton('Upgrade to Pro');
  await expect(phone.getByTestId('plan-name')).toHaveText('Pro');
  await phone.goOffline();
  await phone.restart();
  await openSubscription(phone);
  await expect(phone.getByTestId('plan-name')).toHaveText('Pro');
  await phone.page.clock.setSystemTime(Date.now() + 32 * millisecondsInDay);
  await phone.page.clock.fastForward('01:00');

  await expect(phone.getText(/^Pro ended on/)).toBeVisible();
});

test('restoring without a purchase says that none was found', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await openSubscription(phone);
  await phone.tapButton('Restore purchase');

  await expect(phone.getText(/^No active Pro purchase was found/)).toBeVisible();
});
