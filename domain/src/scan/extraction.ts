import { z } from 'zod';

import {
  amountMinorSchema,
  calendarDateSchema,
  createTextSchema,
  MAX_TITLE_LENGTH,
  odometerSchema,
} from '../records/fields';
import { CATEGORY_KINDS } from '../records/ledger';

export const SCAN_KINDS = ['receipt', 'statement', 'fuel', 'odometer'] as const;
export type ScanKind = (typeof SCAN_KINDS)[number];

/** The default categories that share their kind with a more general one. */
export const SUBCATEGORIES = ['charging', 'parking', 'tolls'] as const;
export type Subcategory = (typeof SUBCATEGORIES)[number];

/** Review highlights a field whose confidence is below this value. */
export const CONFIDENCE_THRESHOLD = 0.8;

export interface ExtractedField<Value> {
  value: Value;
  confidence: number;
}

function createFieldSchema<Value>(
  value: z.ZodType<Value, Value>,
): z.ZodOptional<z.ZodType<ExtractedField<Value>, ExtractedField<Value>>> {
  return z.object({ value, confidence: z.number().min(0).max(1) }).optional();
}

export const extractedFieldsSchema = z.object({
  amountMinor: createFieldSchema(amountMinorSchema),
  date: createFieldSchema(calendarDateSchema),
  periodStart: createFieldSchema(calendarDateSchema),
  /** 24-hour HH:mm. */
  time: createFieldSchema(z.iso.time({ precision: -1 })),
  merchant: createFieldSchema(createTextSchema(1, MAX_TITLE_LENGTH)),
  categoryKind: createFieldSchema(z.enum(CATEGORY_KINDS)),
  subcategory: createFieldSchema(z.enum(SUBCATEGORIES)),
  platform: createFieldSchema(createTextSchema(1, MAX_TITLE_LENGTH)),
  volume: createFieldSchema(z.number().positive()),
  odometer: createFieldSchema(odometerSchema),
});

export type ExtractedFields = z.infer<typeof extractedFieldsSchema>;
