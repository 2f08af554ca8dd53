import type { Report } from '@roadtally/domain/records/reports';

import { createFormat, type Format } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';

/** Formats in the currency and distance unit that `report` was printed in. */
export function useReportFormat(report: Report): Format {
  const format = useFormat();
  const currency = report.currency ?? format.currency;
  const distanceUnit = report.distanceUnit ?? format.distanceUnit;
  // Constructing Intl formatters is slow, so the account's are reused when they apply.
  if (currency === format.currency && distanceUnit === format.distanceUnit) return format;
  return createFormat(format.locale, { currency, distanceUnit });
}
