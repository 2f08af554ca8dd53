import { normalizeNumberText } from '@roadtally/domain/input/decimal';
import { z } from 'zod';

/** Parses typed digits, in any script, into an integer from `min` to `max`. */
export function createIntegerSchema(min: number, max: number, message: string): z.ZodType<number, string> {
  return z
    .string()
    .overwrite(normalizeNumberText)
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(min, message).max(max, message));
}
