import { convertFromMeters, convertToMeters } from '@roadtally/domain/distance/units';
import type { Report, ReportScope } from '@roadtally/domain/records/reports';
import { findReportPeriod, type ReportDates } from '@roadtally/domain/reports/coverage';
import type { SnapshotDifference, SnapshotField } from '@roadtally/domain/reports/snapshot';

import type { Format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

// File systems limit a name to 255 bytes, and a character can take three.
const MAX_FILE_SCOPE_NAME_LENGTH = 40;

export function formatReportDates({ periodStart, periodEnd }: ReportDates, { formatDate }: Format): string {
  if (periodStart === periodEnd) return formatDate(periodStart);
  return i18n.t('periods.range', { start: formatDate(periodStart), end: formatDate(periodEnd) });
}

/** The period's name, such as "January 2027", or its dates when it has none. */
export function formatReportPeriod(dates: ReportDates, format: Format): string {
  const period = findReportPeriod(dates);
  return period === null ? formatReportDates(dates, format) : format.formatPeriod(period);
}

function getScopeName(scope: ReportScope): string | null {
  return scope.kind === 'all' ? null : scope.name;
}

export function formatScope(scope: ReportScope): string {
  const name = getScopeName(scope);
  return name === null ? i18n.t(`reports.scope.${scope.kind}`) : i18n.t('reports.scope.named', { name });
}

/** A sentence that says which records `scope` includes. */
export function describeScope(scope: ReportScope): string {
  return i18n.t(`reports.scope.includes.${scope.kind}`, { name: getScopeName(scope) ?? '' });
}

export function formatSnapshotValue(field: SnapshotField, value: number | null, format: Format): string {
  if (value === null) return i18n.t('common.unknownValue');
  if (field === 'miles') return format.formatDistance(convertToMeters(value, 'mi'));
  return field === 'shiftCount' || field === 'txCount' ? format.formatNumber(value) : format.formatMoney(value);
}

function formatPreciseDistance(miles: number | null, { formatReading, distanceUnit }: Format): string {
  const distance = miles === null ? null : convertFromMeters(convertToMeters(miles, 'mi'), distanceUnit);
  return formatReading(distance, distanceUnit);
}

/** Two distances that round to the same text are formatted with more decimals. */
export function formatDifference(
  { field, stored, current }: SnapshotDifference,
  format: Format,
): Record<'stored' | 'current', string> {
  const storedText = formatSnapshotValue(field, stored, format);
  const currentText = formatSnapshotValue(field, current, format);
  if (field === 'miles' && storedText === currentText) {
    return { stored: formatPreciseDistance(stored, format), current: formatPreciseDistance(current, format) };
  }
  return { stored: storedText, current: currentText };
}

/** Returns a name such as "Roadtally-report-January-2027-Uber.pdf", which is valid on any file system. */
export function getSharedFileName(report: Pick<Report, 'scope'> & ReportDates, format: Format): string {
  const title = i18n.t('reports.fileName', {
    period: formatReportPeriod(report, format),
    scopeName: getScopeName(report.scope)?.slice(0, MAX_FILE_SCOPE_NAME_LENGTH) ?? '',
  });
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return `${words.join('-')}.pdf`;
}
