import { createBlankJpeg } from '../../support/photo-images';
import { createConfidentField } from './extraction-stand-in';
import type { Phone } from './phone';

/** Sunday evening in the browser's time zone. */
export const SCAN_TIME = '2026-06-14T20:00:00-04:00';

export const RECEIPT_FIELDS = {
  amountMinor: createConfidentField(4567),
  date: createConfidentField('2026-06-14'),
  time: createConfidentField('19:42'),
  merchant: createConfidentField('Harbor Fuel'),
  categoryKind: createConfidentField('fuel'),
};

/** Opens Scan from Home and takes a photo of the given kind. */
export async function scanPhoto(phone: Phone, kindName = 'Receipt', image?: Buffer) {
  await phone.tapButton('Scan');
  await phone.tapOption(new RegExp(`^${kindName}`));
  await phone.pickPhoto('Take photo', image ?? (await createBlankJpeg()));
}
