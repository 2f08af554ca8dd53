import { getCurrencyDecimals } from './currencies';

/** Constructing an Intl formatter is slow, so callers reuse the returned function. */
export function createMoneyFormatter(currency: string, locale: string): (amountMinor: number) => string {
  const decimals = getCurrencyDecimals(currency);
  const formatter = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  // `|| 0` converts -0, which Intl prints with a minus sign.
  return (amountMinor) => formatter.format((Math.round(amountMinor) || 0) / 10 ** decimals);
}
