import { getCurrencyDecimals } from '../money/currencies';
import { MAX_AMOUNT_MINOR } from '../records/fields';
import {
  type DecimalError,
  formatScaledDecimal,
  getDecimalSeparator,
  normalizeNumberText,
  type ParseResult,
  parseScaledDecimal,
} from './decimal';

export type AmountError = DecimalError | 'zero';

export interface MoneyContext {
  currency: string;
  locale: string;
}

const MAX_INPUT_LENGTH = 64;
const CURRENCY_SYMBOLS = '[a-z]{0,3}[$£¥฿৳₠-₿](?:us|ca|au)?|(?:kr|rp|rs|rm|fr|ft|ksh|zł|kč|lei|r|s/)\\.?|[円元원]';

function removeCurrencySymbol(text: string, currency: string): string {
  const symbol = `(?:${currency}|${CURRENCY_SYMBOLS})`;
  return text.replace(new RegExp(`^${symbol} ?| ?${symbol}$`, 'gi'), '');
}

/** Parses a typed amount into positive minor units of `currency`. */
export function parseAmount(text: string, { currency, locale }: MoneyContext): ParseResult<number, AmountError> {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { ok: false, error: 'required' };
  if (normalizedText.length > MAX_INPUT_LENGTH) return { ok: false, error: 'tooLarge' };

  const result = parseScaledDecimal(
    removeCurrencySymbol(normalizedText, currency),
    getCurrencyDecimals(currency),
    locale,
  );
  if (!result.ok) return result;
  if (result.value === 0) return { ok: false, error: 'zero' };
  return result.value > MAX_AMOUNT_MINOR ? { ok: false, error: 'tooLarge' } : result;
}

/** Formats minor units as editable text that `parseAmount` accepts. */
export function formatAmountInput(amountMinor: number, { currency, locale }: MoneyContext): string {
  return formatScaledDecimal(amountMinor, getCurrencyDecimals(currency), getDecimalSeparator(locale));
}
