import type { Report, ReportScope } from '../records/reports';
import { formatCalendarDate, parseCalendarDate } from '../time/dates';
import { getLastDay, getPeriod, type Period, PERIOD_KINDS } from '../time/periods';
import type { TotalsScope } from '../totals/scope';

/** The first and the last day, both inclusive. */
export type ReportDates = Pick<Report, 'periodStart' | 'periodEnd'>;

export function getReportDates(period: Period): ReportDates {
  return { periodStart: formatCalendarDate(period.start), periodEnd: formatCalendarDate(getLastDay(period)) };
}

/** Returns null when the dates are not exactly one day, week, month or year. */
export function findReportPeriod({ periodStart, periodEnd }: ReportDates): Period | null {
  for (const kind of PERIOD_KINDS) {
    const period = getPeriod(kind, parseCalendarDate(periodStart));
    const dates = getReportDates(period);
    if (dates.periodStart === periodStart && dates.periodEnd === periodEnd) return period;
  }
  return null;
}

export function getTotalsScope(scope: ReportScope): TotalsScope {
  if (scope.kind === 'all') return {};
  return scope.kind === 'platform' ? { platformId: scope.id } : { vehicleId: scope.id };
}
