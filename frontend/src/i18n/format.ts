import { convertFromMeters } from '@roadtally/domain/distance/units';
import { createMoneyFormatter } from '@roadtally/domain/money/format';
import type { DisplaySettings } from '@roadtally/domain/records/account';
import type { DistanceUnit } from '@roadtally/domain/records/fields';
import { millisecondsInMinute } from 'date-fns/constants';

import { createDateFormat, type DateFormat } from './date-format';
import { i18n } from './i18n';

/** Formats values in the device's locale and the account's currency and unit. Null formats as a dash. */
export interface Format extends DisplaySettings, DateFormat {
  locale: string;
  currencySymbol: string;
  formatMoney: (amountMinor: number | null) => string;
  formatNumber: (value: number) => string;
  formatPercent: (fraction: number) => string;
  formatDistance: (distanceM: number | null) => string;
  /** Readings keep the unit of their odometer. */
  formatReading: (reading: number | null, unit: DistanceUnit) => string;
  formatDuration: (durationMs: number) => string;
}

export function createFormat(locale: string, { currency, distanceUnit }: DisplaySettings): Format {
  const formatMoney = createMoneyFormatter(currency, locale);
  const numberFormatter = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const distanceFormatter = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percentFormatter = new Intl.NumberFormat(locale, { style: 'percent' });
  const unknownValue = i18n.t('common.unknownValue');

  return {
    ...createDateFormat(locale),
    locale,
    currency,
    distanceUnit,
    // Hermes on iOS has no formatToParts().
    currencySymbol: formatMoney(0).replace(/\p{Nd}([.,٫]\p{Nd}+)?|[\s\u200e\u200f]/gu, ''),
    formatMoney: (amountMinor) => (amountMinor === null ? unknownValue : formatMoney(amountMinor)),
    formatNumber: (value) => numberFormatter.format(value),
    formatPercent: (fraction) => percentFormatter.format(fraction),
    formatDistance: (distanceM) =>
      distanceM === null
        ? unknownValue
        : i18n.t(`units.${distanceUnit}.value`, {
            value: distanceFormatter.format(convertFromMeters(distanceM, distanceUnit)),
          }),
    formatReading: (reading, unit) =>
      reading === null ? unknownValue : i18n.t(`units.${unit}.value`, { value: numberFormatter.format(reading) }),
    formatDuration: (durationMs) => {
      const minutes = Math.floor(durationMs / millisecondsInMinute);
      return i18n.t('units.duration', {
        hours: numberFormatter.format(Math.floor(minutes / 60)),
        minutes: numberFormatter.format(minutes % 60),
      });
    },
  };
}
