// Entry point of the child process. An uncaught error ends it, and the parent starts a new one.
import type { ExtractedFields } from '@roadtally/domain/scan/extraction';

import { extractFields } from './extract-fields';
import { loadModels } from './ocr/models';
import type { ReadRequest } from './photo-reader';

export interface ReadResponse {
  fields: ExtractedFields;
}

const models = loadModels();

process.on('message', async (request: ReadRequest) => {
  const response: ReadResponse = { fields: await extractFields(await models, request) };
  process.send?.(response);
});
