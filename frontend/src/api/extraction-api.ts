import { type ExtractedFields, extractedFieldsSchema, type ScanKind } from '@roadtally/domain/scan/extraction';
import { z } from 'zod';

import type { FormFile } from '@/device/files';

import { type ApiClient, createMultipartConfig } from './client';

export interface ExtractionRequest {
  image: FormFile;
  kind: ScanKind;
  locale: string;
  /** The capture day, as YYYY-MM-DD in the phone's time zone. */
  today: string;
  currency: string;
  lastOdometer?: number;
}

export interface Extraction {
  extractFields: (request: ExtractionRequest, signal?: AbortSignal) => Promise<ExtractedFields>;
}

const responseSchema = z.object({ fields: extractedFieldsSchema }).transform((body) => body.fields);

export function createHttpExtraction(api: ApiClient): Extraction {
  return {
    extractFields: ({ lastOdometer, ...parts }, signal) =>
      api.request(
        {
          method: 'POST',
          url: '/extractions',
          signal,
          ...createMultipartConfig({ ...parts, lastOdometer: lastOdometer?.toString() }),
        },
        responseSchema,
      ),
  };
}
