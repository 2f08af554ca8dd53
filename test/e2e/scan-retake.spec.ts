import { buildShift } from '../support/builders';
import { createBlankJpeg } from '../support/photo-images';
import {
  createConfidentField,
  createUncertainField,
  stubExtraction,
  stubExtractionError,
} from './support/extraction-stand-in';
import { expect, test } from './support/fixtures';
import { RECEIPT_FIELDS, SCAN_TIME, scanPhoto } from './support/scan-steps';
import { pauseFileWrites } from './support/stored-files';

test('retaking an unreadable photo keeps what was typed', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  await stubExtractionError(phone, 422, 'unreadable');
  await scanPhoto(phone);
  await phone.fillField('Note', 'Airport run');

  await stubExtraction(phone, RECEIPT_FIELDS);
  await phone.tapButton('Retake photo');
  await phone.pickPhoto('Take photo', await createBlankJpeg());

  await expect(phone.getField('Amount')).toHaveValue('45.67');
  await expect(phone.getField('Note')).toHaveValue('Airport run');
});

test('a photo with an uncertain amount is replaced by its retake', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  await stubExtraction(phone, { amountMinor: createUncertainField(4561) });
  await scanPhoto(phone);
  await phone.tapButton('Retake photo');

  await stubExtraction(phone, RECEIPT_FIELDS);
  await phone.pickPhoto('Take photo', await createBlankJpeg());

  await expect(phone.getField('Amount')).toHaveValue('45.67');
  await phone.tapButton('Back');
  await expect(phone.getByTestId('scan-draft-row')).toHaveText([/\$45\.67/]);
});

test('going back while a retake is being stored leaves the first scan confirmable', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  await stubExtraction(phone, { amountMinor: createUncertainField(4561) });
  await scanPhoto(phone);
  await phone.tapButton('Retake photo');
  const resumeFileWrites = await pauseFileWrites(phone);
  await phone.pickPhoto('Take photo', await createBlankJpeg());
  await phone.tapButton('Back');

  await Promise.all([phone.page.waitForResponse('**/extractions'), resumeFileWrites()]);
  await phone.tapButton('Confirm');

  await expect(phone.getByTestId('net-profit')).toHaveText('-$45.61');
});

test('going back from a retake returns to Review', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  await stubExtraction(phone, { amountMinor: createUncertainField(4561) });
  await scanPhoto(phone);
  await phone.tapButton('Retake photo');
  await expect(phone.getButton('Take photo')).toBeVisible();

  await phone.tapButton('Back');

  await expect(phone.getField('Amount')).toHaveValue('45.61');
});

test('a retaken odometer photo shows its reading beside the typed one', async ({ startDriver }) => {
  const openShift = buildShift({ startAt: '2026-06-14T20:00:00Z', startOdometer: 10_000 });
  const { phone } = await startDriver({ now: SCAN_TIME, changes: [openShift] });
  await stubExtraction(phone, { odometer: createUncertainField(10_885) });
  await scanPhoto(phone, 'Odometer');
  await phone.fillField('Odometer reading', '1008');
  await phone.tapButton('Retake photo');

  await stubExtraction(phone, { odometer: createConfidentField(10_085) });
  await phone.pickPhoto('Take photo', await createBlankJpeg());

  await expect(phone.getText('Read from the photo: 10,085 mi')).toBeVisible();
});
