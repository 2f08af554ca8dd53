import { createBlankJpeg, renderReceiptJpeg } from '../support/photo-images';
import {
  createUncertainField,
  stubDelayedExtraction,
  stubExtraction,
  stubExtractionError,
} from './support/extraction-stand-in';
import { expect, test } from './support/fixtures';
import { RECEIPT_FIELDS, SCAN_TIME, scanPhoto } from './support/scan-steps';
import { countStoredFiles } from './support/stored-files';

const READER_PLATFORMS = ['darwin-arm64', 'linux-arm64', 'linux-x64', 'win32-arm64', 'win32-x64'];
const FUEL_RECEIPT_LINES = [
  'HARBOR FUEL',
  '210 Dock Street',
  '06/13/2026   02:32 PM',
  'PUMP 4   UNLEADED',
  'GALLONS          12.500',
  'PRICE/GAL        $3.459',
  'FUEL SALE        $43.24',
  'TOTAL               $43.24',
  'VISA                  $43.24',
  'THANK YOU',
];

test('acceptance 7: Review shows a fuel receipt, and the Ledger is empty until Confirm', async ({ startDriver }) => {
  const platform = `${process.platform}-${process.arch}`;
  test.skip(!READER_PLATFORMS.includes(platform), `onnxruntime-node has no binary for ${platform}`);
  const { phone, account } = await startDriver({ now: SCAN_TIME });

  await scanPhoto(phone, 'Receipt', await renderReceiptJpeg(FUEL_RECEIPT_LINES));
  // The first request also starts the reader process.
  await expect(phone.getField('Amount')).toHaveValue('43.24', { timeout: 60_000 });
  await expect(phone.getButton(/^Date and time: Jun 13, 2026/)).toBeVisible();

  await phone.tapButton('Back');
  await phone.openTab('Ledger');
  await expect(phone.getText('No records yet')).toBeVisible();
  expect(await account.listRecords('transaction')).toEqual([]);
  expect(await account.listRecords('attachment')).toEqual([]);

  await phone.openTab('Home');
  await phone.getByTestId('scan-draft-row').click();
  await phone.tapButton('Confirm');
  await phone.openTab('Ledger');
  await expect(phone.getByTestId('transaction-row')).toHaveText(/Fuel.*Photo.*-\$43\.24/);
  await expect.poll(() => account.listRecords('transaction')).toMatchObject([{ amountMinor: 4324, source: 'scan' }]);
});

test('Confirm tapped twice saves the extracted fields once', async ({ startDriver }) => {
  const { phone, account } = await startDriver({ now: SCAN_TIME });
  await stubExtraction(phone, RECEIPT_FIELDS);
  await scanPhoto(phone);
  await expect(phone.getText('Ready to review')).toBeVisible();

  await phone.getButton('Confirm').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(phone.getByTestId('net-profit')).toHaveText('-$45.67');
  await expect(phone.getByTestId('scan-draft-row')).toBeHidden();
  await expect
    .poll(() => account.listRecords('transaction'))
    .toMatchObject([{ amountMinor: 4567, date: '2026-06-14T23:42:00.000Z', note: 'Harbor Fuel' }]);
});

test('a low-confidence field is highlighted in words until it is edited', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  await stubExtraction(phone, { ...RECEIPT_FIELDS, amountMinor: createUncertainField(4567) });
  const warning = phone.getText('Not sure about this. Check it against the photo.');

  await scanPhoto(phone);
  await expect(phone.getText('Check: Amount')).toBeVisible();
  await expect(warning).toHaveCount(1);

  await phone.fillField('Amount', '46.67');
  await expect(warning).toBeHidden();
});

test('a receipt without a date keeps its amount and merchant, and highlights the capture day', async ({
  startDriver,
}) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  await stubExtraction(phone, { ...RECEIPT_FIELDS, date: undefined });

  await scanPhoto(phone);

  await expect(phone.getField('Amount')).toHaveValue('45.67');
  await expect(phone.getField('Note')).toHaveValue('Harbor Fuel');
  await expect(phone.getButton(/^Date and time: Jun 14, 2026/)).toBeVisible();
  await expect(phone.getText(/^No date found/)).toBeVisible();
});

test('after an extraction error the fields are typed by hand and the photo is kept', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  await stubExtractionError(phone, 503, 'reader_unavailable');
  await scanPhoto(phone);
  await expect(phone.getText("Reading isn't available")).toBeVisible();

  await phone.fillField('Amount', '12,50');
  await phone.tapButton('Confirm');

  await phone.openTab('Ledger');
  await expect(phone.getByTestId('transaction-row')).toHaveText(/Photo.*-\$12\.50/);
});

test('Discard leaves no draft, record or file', async ({ startDriver }) => {
  const { phone, account } = await startDriver({ now: SCAN_TIME });
  await stubExtraction(phone, RECEIPT_FIELDS);
  await scanPhoto(phone);
  await phone.tapButton('Discard');
  expect(await countStoredFiles(phone, account)).toBe(1);

  await phone.tapSheetButton('Discard scan');

  await expect(phone.getText('No records yet')).toBeVisible();
  await expect(phone.getByTestId('scan-draft-row')).toBeHidden();
  await expect.poll(() => countStoredFiles(phone, account)).toBe(0);
});

test('the scan screens have no accessibility violations', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  const releaseResponses = await stubDelayedExtraction(phone, { amountMinor: createUncertainField(4567) });

  await phone.tapButton('Scan');
  await expect(phone.getButton('Take photo')).toBeVisible();
  expect(await phone.listAccessibilityViolations()).toEqual([]);

  await phone.pickPhoto('Choose photo', await createBlankJpeg());
  await expect(phone.getButton('View photo')).toBeVisible();
  expect(await phone.listAccessibilityViolations()).toEqual([]);

  releaseResponses();
  await expect(phone.getButton('Confirm')).toBeVisible();
  expect(await phone.listAccessibilityViolations()).toEqual([]);

  await phone.tapButton('View photo');
  await expect(phone.getButton('Zoom in')).toBeVisible();
  expect(await phone.listAccessibilityViolations()).toEqual([]);
});
