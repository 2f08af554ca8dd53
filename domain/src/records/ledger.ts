import { z } from 'zod';

import {
  amountMinorSchema,
  baseRecordSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  makeOptional,
  MAX_NAME_LENGTH,
  noteSchema,
} from './fields';

export const CATEGORY_KINDS = ['fuel', 'maintenance', 'phone', 'food', 'fees', 'insurance', 'other'] as const;

export const platformSchema = baseRecordSchema.extend({
  name: createTextSchema(1, MAX_NAME_LENGTH),
  color: z.string().regex(/^(#[\da-f]{3}|#[\da-f]{6}|[a-z]{3,20})$/i, 'Expected a hex color or a color name'),
  archived: z.boolean().default(false),
});

export const categorySchema = baseRecordSchema.extend({
  name: createTextSchema(1, MAX_NAME_LENGTH),
  kind: z.enum(CATEGORY_KINDS),
  /** Set on deletion: the category that takes over expenses which arrive later. */
  replacementId: makeOptional(idSchema),
});

export const transactionSchema = baseRecordSchema.extend({
  type: z.enum(['income', 'expense']),
  amountMinor: amountMinorSchema,
  date: instantSchema,
  platformId: makeOptional(idSchema),
  categoryId: makeOptional(idSchema),
  shiftId: makeOptional(idSchema),
  vehicleId: makeOptional(idSchema),
  note: noteSchema,
  attachmentId: makeOptional(idSchema),
  source: z.enum(['manual', 'scan']).default('manual'),
});

export type Platform = z.infer<typeof platformSchema>;
export type Category = z.infer<typeof categorySchema>;
export type CategoryKind = Category['kind'];
export type Transaction = z.infer<typeof transactionSchema>;
export type TransactionType = Transaction['type'];
