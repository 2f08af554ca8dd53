import { buildIncome, buildShift, DOORDASH_ID } from '../support/builders';
import { createBlankJpeg } from '../support/photo-images';
import { createConfidentField, stubExtraction } from './support/extraction-stand-in';
import { expect, test } from './support/fixtures';
import { RECEIPT_FIELDS, SCAN_TIME, scanPhoto } from './support/scan-steps';

const STATEMENT_FIELDS = {
  amountMinor: createConfidentField(64_000),
  periodStart: createConfidentField('2026-06-08'),
  date: createConfidentField('2026-06-14'),
  platform: createConfidentField('DoorDash'),
};

/** 612.00 in total. */
function buildDailyIncome() {
  return ['08', '10', '14'].map((day) =>
    buildIncome(20_400, { platformId: DOORDASH_ID, date: `2026-06-${day}T16:00:00Z` }),
  );
}

test('the receipt of a fill points to the record of its pump photo', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  await stubExtraction(phone, { amountMinor: createConfidentField(4567), volume: createConfidentField(13.2) });
  await scanPhoto(phone, 'Fuel display');
  await phone.tapButton('Confirm');

  await stubExtraction(phone, RECEIPT_FIELDS);
  await scanPhoto(phone);

  await expect(phone.getByTestId('scan-duplicate')).toContainText('Fuel, $45.67, on Jun 14, 2026');
  await phone.tapButton('View that record');
  await expect(phone.getField('Note')).toHaveValue('Volume 13.2');
});

test('a statement of 640.00 adds 28.00 to a week with 612.00 logged', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME, changes: buildDailyIncome() });
  await stubExtraction(phone, STATEMENT_FIELDS);

  await scanPhoto(phone, 'Income statement');

  await expect(phone.getByTestId('logged-income')).toHaveText('$612.00');
  await expect(phone.getOption(/^Add the difference, \$28\.00/)).toBeChecked();
  await phone.tapButton('Confirm');
  await expect(phone.getByTestId('net-profit')).toHaveText('$640.00');
});

test('a statement without a platform or period is saved only after the user decides', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME, changes: buildDailyIncome() });
  await stubExtraction(phone, { amountMinor: STATEMENT_FIELDS.amountMinor });
  await scanPhoto(phone, 'Income statement');

  await phone.tapButton('Confirm');
  await expect(phone.getText('Choose the platform that this statement is from.')).toBeVisible();

  await phone.tapOption('DoorDash');
  await phone.tapButton('Confirm');
  await expect(phone.getText(/Choose what to add\.$/)).toBeVisible();

  await phone.tapOption(/^Add the full \$640\.00/);
  await phone.tapButton('Confirm');
  await expect(phone.getByTestId('net-profit')).toHaveText('$1,252.00');
});

test('a statement that is already logged in full adds nothing', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME, changes: buildDailyIncome() });
  await stubExtraction(phone, { ...STATEMENT_FIELDS, amountMinor: createConfidentField(61_200) });
  await scanPhoto(phone, 'Income statement');
  await expect(phone.getOption(/^Add nothing/)).toBeChecked();

  await phone.tapButton('Confirm');

  await expect(phone.getText('Nothing added')).toBeVisible();
  await expect(phone.getByTestId('net-profit')).toHaveText('$612.00');
});

test('an odometer reading returns to the End shift form that asked', async ({ startDriver }) => {
  const openShift = buildShift({ startAt: '2026-06-14T20:00:00Z', startOdometer: 10_000 });
  const { phone } = await startDriver({ now: SCAN_TIME, changes: [openShift] });
  await stubExtraction(phone, { odometer: createConfidentField(10_085) });
  await phone.getButton('End shift').last().click();
  await phone.tapButton('Scan the odometer');

  await phone.pickPhoto('Take photo', await createBlankJpeg());
  await phone.tapButton('Confirm');

  await expect(phone.getField('End reading')).toHaveValue('10085');
  await expect(phone.getText('This shift: 85 mi')).toBeVisible();
});

test('an odometer scanned from Home offers to start a shift, and later to end it', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  await stubExtraction(phone, { odometer: createConfidentField(10_000) });
  await scanPhoto(phone, 'Odometer');
  await phone.tapButton('Start a shift with it');
  await expect(phone.getField('Start reading')).toHaveValue('10000');
  await phone.tapButton('Start shift');

  await stubExtraction(phone, { odometer: createConfidentField(10_085) });
  await scanPhoto(phone, 'Odometer');
  await phone.tapButton('End the shift with it');
  await expect(phone.getField('End reading')).toHaveValue('10085');
});
