import { MAX_ODOMETER } from '../records/fields';
import {
  type DecimalError,
  getDecimalSeparator,
  normalizeNumberText,
  type ParseResult,
  parseScaledDecimal,
} from './decimal';

export const READING_DECIMALS = 2;
const MAX_INPUT_LENGTH = 64;
const UNIT_SUFFIX = / ?(?:mi|miles?|kms?|kilomet(?:er|re)s?)\.?$/i;

/** Parses a typed odometer reading or distance. */
export function parseReading(text: string, locale: string): ParseResult<number, DecimalError> {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { ok: false, error: 'required' };
  if (normalizedText.length > MAX_INPUT_LENGTH) return { ok: false, error: 'tooLarge' };

  const result = parseScaledDecimal(normalizedText.replace(UNIT_SUFFIX, ''), READING_DECIMALS, locale);
  if (!result.ok) return result;
  const value = result.value / 10 ** READING_DECIMALS;
  return value > MAX_ODOMETER ? { ok: false, error: 'tooLarge' } : { ok: true, value };
}

/** Formats a reading as editable text that `parseReading` accepts; null becomes empty text. */
export function formatReadingInput(reading: number | null, locale: string): string {
  if (reading === null) return '';
  return String(Number(reading.toFixed(READING_DECIMALS))).replace('.', getDecimalSeparator(locale));
}
