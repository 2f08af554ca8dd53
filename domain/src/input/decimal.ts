export type DecimalError =
  'required' | 'notNumber' | 'negative' | 'tooManyDecimals' | 'ambiguousSeparator' | 'tooLarge';

export type ParseResult<Value, Code> = { ok: true; value: Value } | { ok: false; error: Code };

interface DecimalParts {
  integer: string;
  fraction: string;
}

// Code points of zero in the Arabic-Indic, Persian, Devanagari, Bengali, Thai and Myanmar scripts.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];
// Groups of three digits, or the Indian grouping with groups of two before the last three.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const MAX_SAFE_DIGITS = 15;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Maps localized digits and separators to ASCII. */
export function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[^\d]/g, convertToAsciiDigit)
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/٫/g, '.')
    .replace(/[\s'’٬]+/g, ' ')
    .trim();
}

export function getDecimalSeparator(locale: string): '.' | ',' {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

function splitDecimal(text: string, fractionDigits: number, locale: string): DecimalParts | DecimalError {
  // "1,234" is either a grouped integer or a number with three decimals.
  const ambiguousMatch = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(text);
  if (ambiguousMatch && fractionDigits > 0) {
    const [, integer = '', separator, fraction = ''] = ambiguousMatch;
    const isLocaleDecimal = separator === getDecimalSeparator(locale);
    if (fractionDigits === 3) return isLocaleDecimal ? { integer, fraction } : 'ambiguousSeparator';
    if (isLocaleDecimal) return 'tooManyDecimals';
  }
  if (/^\d+$/.test(text) || GROUPED_INTEGER.test(text)) return { integer: text, fraction: '' };

  const decimalMatch = /^([\d., ]*)([.,])(\d*)$/.exec(text);
  if (!decimalMatch || !/\d/.test(text)) return 'notNumber';
  const [, integer = '', separator = '', fraction = ''] = decimalMatch;
  const isIntegerValid = /^\d*$/.test(integer) || (GROUPED_INTEGER.test(integer) && !integer.includes(separator));
  return isIntegerValid ? { integer, fraction } : 'notNumber';
}

/**
 * Parses normalized text into an integer scaled by 10^`fractionDigits`, without floating point.
 * `locale` only resolves a single separator followed by three digits.
 */
export function parseScaledDecimal(
  text: string,
  fractionDigits: number,
  locale: string,
): ParseResult<number, DecimalError> {
  if (/^[-−–]/.test(text)) return { ok: false, error: 'negative' };
  const parts = splitDecimal(text, fractionDigits, locale);
  if (typeof parts === 'string') return { ok: false, error: parts };
  if (/[1-9]/.test(parts.fraction.slice(fractionDigits))) return { ok: false, error: 'tooManyDecimals' };

  const fraction = parts.fraction.slice(0, fractionDigits).padEnd(fractionDigits, '0');
  const digits = (parts.integer.replace(/\D/g, '') + fraction).replace(/^0+/, '');
  return digits.length > MAX_SAFE_DIGITS ? { ok: false, error: 'tooLarge' } : { ok: true, value: Number(digits) };
}

/** The inverse of `parseScaledDecimal`: ungrouped text for an input field. */
export function formatScaledDecimal(value: number, fractionDigits: number, separator: string): string {
  const sign = value < 0 ? '-' : '';
  const digits = String(Math.abs(value)).padStart(fractionDigits + 1, '0');
  if (fractionDigits === 0) return sign + digits;
  return sign + digits.slice(0, -fractionDigits) + separator + digits.slice(-fractionDigits);
}
