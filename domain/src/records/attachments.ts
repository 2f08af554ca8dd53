import { z } from 'zod';

import { extractedFieldsSchema, SCAN_KINDS } from '../scan/extraction';
import { baseRecordSchema, createTextSchema, makeOptional, storageKeySchema } from './fields';

export const attachmentSchema = baseRecordSchema.extend({
  /** Null until the file is uploaded. */
  storageKey: makeOptional(storageKeySchema),
  mime: createTextSchema(1, 100),
  kind: z.enum([...SCAN_KINDS, 'doc']),
  extractStatus: z.enum(['pending', 'done', 'failed']).default('done'),
  extracted: makeOptional(extractedFieldsSchema),
});

export type Attachment = z.infer<typeof attachmentSchema>;
