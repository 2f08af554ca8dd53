import sharp from 'sharp';

import type { TestAccount } from '../support/api';
import { createBlankImage, createBlankJpeg } from '../support/photo-images';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { countStoredFiles } from './support/stored-files';

async function saveExpenseWithPhoto(phone: Phone, image: Buffer) {
  await phone.tapButton('Add expense');
  await phone.fillField('Amount', '30');
  await phone.pickPhoto('Choose photo', image);
  await expect(phone.getButton('View photo')).toBeVisible();
  await phone.tapButton('Save');
  await phone.waitUntilHomeShown();
}

async function openExpense(phone: Phone) {
  await phone.openTab('Ledger');
  await phone.getByTestId('transaction-row').click();
}

/** Waits until the account's only attachment is uploaded, and returns its API path. */
async function waitForUpload(account: TestAccount) {
  await expect.poll(() => account.listRecords('attachment')).toMatchObject([{ storageKey: expect.any(String) }]);
  const [attachment] = await account.listRecords('attachment');
  return `/media/${attachment.storageKey}`;
}

async function getResponseStatus(account: TestAccount, path: string) {
  return (await account.call('GET', path)).status;
}

function getThumbnail(phone: Phone) {
  return phone.getButton('View photo').locator('img').last();
}

test('a photo is uploaded upright, at 1600 px and without metadata', async ({ startDriver }) => {
  const { phone, account } = await startDriver();
  const rotatedPhoto = await createBlankImage(2400, 1800)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 42/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  await saveExpenseWithPhoto(phone, rotatedPhoto);

  const { body } = await account.call('GET', await waitForUpload(account));
  const { width, height, exif } = await sharp(body).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test('a second phone downloads a photo only when its record is open and there is signal', async ({
  startDriver,
  openPhone,
}) => {
  const { phone, account } = await startDriver();
  await saveExpenseWithPhoto(phone, await createBlankJpeg(300));
  await waitForUpload(account);
  const secondPhone = await openPhone({ account });

  await secondPhone.goOffline();
  await openExpense(secondPhone);
  await expect(secondPhone.getText("Needs connection. This photo isn't on this phone yet.")).toBeVisible();

  await secondPhone.goOnline();
  await expect(getThumbnail(secondPhone)).toHaveJSProperty('naturalWidth', 300);
});

test('replacing a photo deletes the old file on the phone and the server', async ({ startDriver }) => {
  const { phone, account } = await startDriver();
  await saveExpenseWithPhoto(phone, await createBlankJpeg(300));
  const oldPath = await waitForUpload(account);

  await openExpense(phone);
  await phone.pickPhoto('Retake photo', await createBlankJpeg(500));
  await expect(getThumbnail(phone)).toHaveJSProperty('naturalWidth', 500);
  await phone.tapButton('Save');

  await expect.poll(() => getResponseStatus(account, oldPath)).toBe(404);
  expect(await getResponseStatus(account, await waitForUpload(account))).toBe(200);
  await expect.poll(() => countStoredFiles(phone, account)).toBe(1);
});

test('removing an unsaved photo deletes its temporary file', async ({ startDriver }) => {
  const { phone } = await startDriver({ expectedErrors: /ERR_FILE_NOT_FOUND/ });
  await phone.tapButton('Add expense');
  await phone.pickPhoto('Take photo', await createBlankJpeg());
  const temporaryUri = await getThumbnail(phone).evaluate((image: HTMLImageElement) => image.src);
  const isFileReadable = () =>
    phone.page.evaluate(
      (uri) =>
        fetch(uri).then(
          () => true,
          () => false,
        ),
      temporaryUri,
    );
  expect(await isFileReadable()).toBe(true);

  await phone.tapButton('Remove photo');

  await expect.poll(isFileReadable).toBe(false);
});

test('a file that is not an image is refused, and the form keeps its values', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await phone.tapButton('Add expense');
  await phone.fillField('Amount', '30');

  await phone.pickPhoto('Choose photo', Buffer.from('not an image'));

  await expect(phone.getText("That photo couldn't be opened. Try another one.")).toBeVisible();
  await expect(phone.getField('Amount')).toHaveValue('30');
});

test('the viewer zooms in', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await phone.tapButton('Add expense');
  await phone.pickPhoto('Take photo', await createBlankJpeg());
  await phone.tapButton('View photo');
  const getImageWidth = async () => (await phone.page.getByRole('img', { name: 'Photo' }).boundingBox())?.width;
  await expect.poll(getImageWidth).toBe(390);

  await phone.tapButton('Zoom in');

  await expect.poll(getImageWidth).toBe(780);
});
