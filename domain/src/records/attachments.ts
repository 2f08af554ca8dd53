import { z } from 'zod';

import { extractedFieldsSchema, SCAN_KINDS } from '../scan/extraction';
import { baseRecordSchema, createTextSchema, idSchema, makeOptional, storageKeySchema } from './fields';

export const attachmentSchema = baseRecordSchema.extend({
  /** Null until the file is uploaded. */
  storageKey: makeOptional(storageKeySchema),
  /** The record that this attachment was added to. */
  ownerId: makeOptional(idSchema),
  mime: createTextSchema(1, 100),
  kind: z.enum([...SCAN_KINDS, 'doc']),
  extractStatus: z.enum(['pending', 'done', 'failed']).default('done'),
  extracted: makeOptional(extractedFieldsSchema),
});

export type Attachment = z.infer<typeof attachmentSchema>;
