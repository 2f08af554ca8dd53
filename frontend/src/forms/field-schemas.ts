import { formatAmountInput, type MoneyContext, parseAmount } from '@roadtally/domain/input/amount';
import type { ParseResult } from '@roadtally/domain/input/decimal';
import { formatReadingInput, parseReading } from '@roadtally/domain/input/reading';
import { getCurrencyDecimals } from '@roadtally/domain/money/currencies';
import { isTooFarInFuture } from '@roadtally/domain/time/dates';
import { z } from 'zod';

import { i18n } from '@/i18n/i18n';

type TextSchema<Output> = z.ZodType<Output, string>;

const EXAMPLE_AMOUNT_MINOR = 12_450;
const EXAMPLE_READING = 10_085.4;

function createParsingSchema<Code>(
  parse: (text: string) => ParseResult<number, Code>,
  describe: (code: Code) => string,
): TextSchema<number> {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if (result.ok) return result.value;
    context.addIssue({ code: 'custom', message: describe(result.error) });
    return z.NEVER;
  });
}

/** Parses typed text into minor units. */
export function createAmountSchema(money: MoneyContext): TextSchema<number> {
  const values = {
    currency: money.currency,
    decimals: String(getCurrencyDecimals(money.currency)),
    example: formatAmountInput(EXAMPLE_AMOUNT_MINOR, money),
  };
  return createParsingSchema(
    (text) => parseAmount(text, money),
    (code) => i18n.t(`validation.amount.${code}`, values),
  );
}

/** Blank text and zero both parse to null. */
export function createOptionalAmountSchema(money: MoneyContext): TextSchema<number | null> {
  function isEmpty(text: string): boolean {
    const result = parseAmount(text, money);
    return !result.ok && (result.error === 'required' || result.error === 'zero');
  }
  return z
    .string()
    .transform((text) => (isEmpty(text) ? null : text))
    .pipe(createAmountSchema(money).nullable());
}

export function createReadingSchema(locale: string): TextSchema<number> {
  const values = { example: formatReadingInput(EXAMPLE_READING, locale) };
  return createParsingSchema(
    (text) => parseReading(text, locale),
    (code) => i18n.t(`validation.reading.${code}`, values),
  );
}

/** Blank text parses to null. */
export function allowBlank<Output>(schema: TextSchema<Output>): TextSchema<Output | null> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, i18n.t('validation.tooLong', { max: String(maxLength) }));
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, i18n.t('validation.required'));
}

/** An ISO instant at most one day ahead. */
export function createRecordDateSchema(): z.ZodString {
  return z
    .string()
    .refine((instant) => !isTooFarInFuture(new Date(instant), new Date()), i18n.t('validation.futureDate'));
}
