// Entry point of the child process. An uncaught error ends it, and the parent starts a new one.
import type { ExtractedFields } from '@roadtally/domain/scan/extraction';
import sharp from 'sharp';

import { extractFields } from './extract-fields';
import { loadModels } from './ocr/models';
import type { ReadRequest } from './photo-reader';

export interface ReadResponse {
  fields: ExtractedFields;
}

// No image is processed twice, and no photo may stay in memory.
sharp.cache(false);
const models = loadModels();

process.on('message', async (request: ReadRequest) => {
  const response: ReadResponse = { fields: await extractFields(await models, request) };
  process.send?.(response);
});
