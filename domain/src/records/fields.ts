import { z } from 'zod';

export const MAX_AMOUNT_MINOR = 999_999_999_999;
export const MAX_ODOMETER = 9_999_999;
export const MAX_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;

// PostgreSQL rejects NUL and unpaired surrogates. With the `u` flag, paired surrogates do not match.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
// Four-digit years keep ISO strings in chronological order when compared as text.
const SUPPORTED_YEAR = /^(19|[2-9]\d)\d\d-/;

export const idSchema = z.guid().toLowerCase();

/** An instant, normalized to UTC with milliseconds. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value).toISOString())
  .pipe(z.string().regex(SUPPORTED_YEAR, 'Year must be between 1900 and 9999'));

/** A calendar date (YYYY-MM-DD) that does not depend on a time zone. */
export const calendarDateSchema = z.iso.date().regex(SUPPORTED_YEAR, 'Year must be between 1900 and 9999');

export const amountMinorSchema = z.int().positive().max(MAX_AMOUNT_MINOR);
export const odometerSchema = z.number().min(0).max(MAX_ODOMETER);
export const distanceUnitSchema = z.enum(['mi', 'km']);
export const storageKeySchema = z.string().regex(/^[\w./-]{1,200}$/);

export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, ''))
    .trim()
    .min(minLength)
    .max(maxLength);
}

/** An absent field parses to null, so stored records always have every key. */
export function makeOptional<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const noteSchema = createTextSchema(0, MAX_NOTE_LENGTH)
  .nullish()
  .transform((note) => note ?? '');

export const baseRecordSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: makeOptional(instantSchema),
});

export type BaseRecord = z.infer<typeof baseRecordSchema>;
