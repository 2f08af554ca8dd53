import type { ExtractedFields } from '@roadtally/domain/scan/extraction';

import type { OcrModels } from './ocr/models';
import { decodeImage } from './ocr/raster';
import { readPage } from './ocr/read-page';
import { parseReceipt } from './parsers/receipt';
import type { ReadRequest } from './photo-reader';

const PAGE_INPUT_SIDE = 800;

export async function extractFields(
  models: OcrModels,
  { image, kind, ...hints }: ReadRequest,
): Promise<ExtractedFields> {
  // A valid header can precede corrupt pixel data.
  const raster = await decodeImage(image).catch(() => null);
  if (raster === null || kind === 'odometer') return {};
  return parseReceipt(await readPage(models, raster, PAGE_INPUT_SIDE), hints);
}
