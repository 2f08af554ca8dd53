import type { ExtractedField, ExtractedFields } from '@roadtally/domain/scan/extraction';

import { extractOdometer } from './extract-odometer';
import { extractPump } from './extract-pump';
import type { OcrModels } from './ocr/models';
import { decodeImage, type Raster } from './ocr/raster';
import { type PageOptions, readPage } from './ocr/read-page';
import { isConfident } from './parsers/confidence';
import { parseReceipt } from './parsers/receipt';
import { parseStatement } from './parsers/statement';
import type { ReadingHints, ReadRequest } from './photo-reader';

const QUICK_PASS: PageOptions = { inputSide: 736, compressesLongLines: true };
const THOROUGH_PASS: PageOptions = { inputSide: 1120, compressesLongLines: false };
/** Proportional type is too dense to compress. */
const STATEMENT_PASS: PageOptions = { inputSide: 800, compressesLongLines: false };

function selectMoreConfident<Value>(
  first?: ExtractedField<Value>,
  second?: ExtractedField<Value>,
): ExtractedField<Value> | undefined {
  return (second?.confidence ?? 0) > (first?.confidence ?? 0) ? second : first;
}

async function extractReceipt(models: OcrModels, photo: Raster, hints: ReadingHints): Promise<ExtractedFields> {
  const quick = parseReceipt(await readPage(models, photo, QUICK_PASS), hints);
  if (isConfident(quick.amountMinor) && isConfident(quick.date)) return quick;
  const thorough = parseReceipt(await readPage(models, photo, THOROUGH_PASS), hints);
  return {
    amountMinor: selectMoreConfident(quick.amountMinor, thorough.amountMinor),
    date: selectMoreConfident(quick.date, thorough.date),
    time: selectMoreConfident(quick.time, thorough.time),
    merchant: selectMoreConfident(quick.merchant, thorough.merchant),
    categoryKind: selectMoreConfident(quick.categoryKind, thorough.categoryKind),
    volume: selectMoreConfident(quick.volume, thorough.volume),
  };
}

export async function extractFields(
  models: OcrModels,
  { image, kind, ...hints }: ReadRequest,
): Promise<ExtractedFields> {
  // A valid header can precede corrupt pixel data.
  const photo = await decodeImage(image).catch(() => null);
  if (photo === null) return {};
  switch (kind) {
    case 'receipt':
      return extractReceipt(models, photo, hints);
    case 'statement':
      return parseStatement(await readPage(models, photo, STATEMENT_PASS), hints);
    case 'fuel':
      return extractPump(models, photo, hints);
    case 'odometer':
      return extractOdometer(models, photo, hints);
  }
}
