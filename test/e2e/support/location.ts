import { expect } from '@playwright/test';

import type { LocationAccess } from '@/device/location';

import { buildDriveFixes } from '../../../dev/demo/synthetic-drive';
import type { Phone } from './phone';

export function isTracking({ page }: Phone) {
  return page.evaluate(() => window.locationSimulator.state.getState().isUpdating);
}

export function setLocationAccess({ page }: Phone, access: LocationAccess) {
  return page.evaluate((nextAccess) => window.locationSimulator.changeAccess(nextAccess), access);
}

/** From Home: buys Pro in the upgrade sheet, taps Start shift, and accepts the location explanation. */
export async function requestGpsShift(phone: Phone) {
  await phone.tapButton('Start shift');
  await phone.tapOption('GPS (Pro)');
  await phone.tapSheetButton('Upgrade to Pro');
  await expect(phone.getOption('GPS')).toBeChecked();
  await phone.tapButton('Start shift');
  await phone.tapSheetButton('Continue');
}

export async function startGpsShift(phone: Phone) {
  await requestGpsShift(phone);
  await expect.poll(() => isTracking(phone)).toBe(true);
  await phone.waitUntilHomeShown();
}

/** Advances the phone's clock over a part of one drive, at 900 m a minute, and delivers its fixes. */
export async function simulateDrive(
  { page }: Phone,
  { fromMinute = 0, toMinute }: { fromMinute?: number; toMinute: number },
) {
  const driveStartTime = (await page.evaluate(() => Date.now())) - fromMinute * 60_000;
  const fixes = buildDriveFixes(driveStartTime, toMinute * 60).slice(fromMinute * 60);
  await page.clock.fastForward((toMinute - fromMinute) * 60_000);
  await page.evaluate((batch) => window.locationSimulator.deliverFixes(batch), fixes);
}
