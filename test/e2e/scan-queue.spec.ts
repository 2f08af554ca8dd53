import { stubDelayedExtraction, stubExtraction } from './support/extraction-stand-in';
import { expect, test } from './support/fixtures';
import { RECEIPT_FIELDS, SCAN_TIME, scanPhoto } from './support/scan-steps';

test('an amount typed while the photo is being read stays', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  const releaseResponses = await stubDelayedExtraction(phone, RECEIPT_FIELDS);
  await scanPhoto(phone);
  await phone.tapButton('Type it instead');
  await phone.fillField('Amount', '50');

  releaseResponses();

  await expect(phone.getField('Note')).toHaveValue('Harbor Fuel');
  await expect(phone.getField('Amount')).toHaveValue('50');
  await expect(phone.getText('Read from the photo: $45.67')).toBeVisible();
  await phone.tapButton('Confirm');
  await expect(phone.getByTestId('net-profit')).toHaveText('-$50.00');
});

test('a photo taken offline survives a restart and is read when signal returns', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  const draftRow = phone.getByTestId('scan-draft-row');
  await stubExtraction(phone, RECEIPT_FIELDS);
  await phone.goOffline();
  await scanPhoto(phone);
  await expect(phone.getText('Needs connection')).toBeVisible();

  await phone.restart();
  await expect(draftRow).toContainText('Needs connection');
  await phone.goOnline();

  await expect(draftRow).toHaveText(/Harbor Fuel.*Ready to review.*\$45\.67/);
  await expect(phone.getByTestId('net-profit')).toHaveText('$0.00');
});

test('typed values survive leaving Review and a restart', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  await stubExtraction(phone, RECEIPT_FIELDS);
  await scanPhoto(phone);
  await phone.tapOption('Parking');
  await phone.fillField('Amount', '18');
  await phone.tapButton('Back');
  await expect(phone.getByTestId('scan-draft-row')).toContainText('$18.00');

  await phone.restart();
  await phone.getByTestId('scan-draft-row').click();

  await expect(phone.getField('Amount')).toHaveValue('18');
  await expect(phone.getOption('Parking')).toBeChecked();
});

test('a photo read after its fields were typed and confirmed changes nothing', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: SCAN_TIME });
  const releaseResponses = await stubDelayedExtraction(phone, RECEIPT_FIELDS);
  await scanPhoto(phone);
  await phone.tapButton('Type it instead');
  await phone.fillField('Amount', '50');
  await phone.tapButton('Confirm');
  await phone.waitUntilHomeShown();

  const response = phone.page.waitForResponse('**/extractions');
  releaseResponses();
  await response;

  await phone.openTab('Ledger');
  await expect(phone.getByTestId('transaction-row')).toHaveText([/-\$50\.00/]);
  await phone.openTab('Home');
  await expect(phone.getByTestId('scan-draft-row')).toBeHidden();
});
