import { createBlankJpeg } from '../support/photo-images';
import { createConfidentField, stubExtraction } from './support/extraction-stand-in';
import { expect, test } from './support/fixtures';
import { RECEIPT_FIELDS, SCAN_TIME } from './support/scan-steps';

test('a refused camera is explained, and a photo can still be chosen', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  await stubExtraction(phone, RECEIPT_FIELDS);
  await phone.useDevPanel((panel) => panel.getByLabel('Camera refused').check());
  await phone.tapButton('Scan');

  await phone.tapButton('Take photo');
  await expect(phone.getText('The camera is turned off for Roadtally')).toBeVisible();

  await phone.pickPhoto('Choose photo', await createBlankJpeg());
  await expect(phone.getField('Amount')).toHaveValue('45.67');
});

test('a photo taken while the app was closed opens Review with the chosen kind', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  await stubExtraction(phone, { odometer: createConfidentField(10_085) });
  await phone.tapButton('Scan');
  await phone.tapOption(/^Odometer/);
  await Promise.all([phone.page.waitForEvent('filechooser'), phone.tapButton('Take photo')]);

  const photoUri = `data:image/jpeg;base64,${(await createBlankJpeg()).toString('base64')}`;
  await phone.page.evaluate((uri) => localStorage.setItem('pending-photo', uri), photoUri);
  await phone.page.reload();

  await expect(phone.getField('Odometer reading')).toHaveValue('10085');
});
