import type { DistanceUnit } from '@roadtally/domain/records/fields';
import type { PeriodKind } from '@roadtally/domain/time/periods';
import {
  addMoneySums,
  computeDistanceRate,
  computeHourlyRate,
  computeNetMinor,
  computeTotals,
} from '@roadtally/domain/totals/totals';
import { daysInWeek, monthsInYear } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { type DateRange, DIVISOR_MEASURES, isMoneyMeasure, type Measure, type Metric, type RateUnit } from '../query';
import type { LedgerSummary } from '../summary/ledger-summary';

export interface ComputeContext {
  today: Date;
  allTime: DateRange;
  distanceUnit: DistanceUnit;
}

/** Money is in minor units, duration in milliseconds and distance in meters (null when unknown). */
export type Figures = Record<Exclude<Measure, 'distance'>, number> & {
  distance: number | null;
  /** The money without the shifts of unknown distance, for rates per distance. */
  measured: Record<'income' | 'expense' | 'net', number>;
};

export interface MetricValue {
  metric: Metric;
  figures: Figures;
  /** Null when the distance is unknown or there is nothing to divide by. */
  value: number | null;
  divisor: number | null;
}

export function computeFigures({ rows, shifts }: Omit<LedgerSummary, 'days'>, now: Date): Figures {
  const totals = computeTotals(addMoneySums(rows), shifts, now);
  const measuredSums = addMoneySums(rows.filter((row) => !row.isUnmeasured));
  const workedItems = [...shifts, ...rows.filter((row) => row.incomeMinor > 0)];
  return {
    income: totals.incomeMinor,
    expense: totals.expenseMinor,
    net: totals.netMinor,
    measured: {
      income: measuredSums.incomeMinor,
      expense: measuredSums.expenseMinor,
      net: computeNetMinor(measuredSums),
    },
    distance: totals.distanceM,
    duration: totals.durationMs,
    shiftCount: totals.shiftCount,
    transactionCount: totals.transactionCount,
    workedDayCount: new Set(workedItems.map((item) => item.dayIndex)).size,
    expenseCount: rows.reduce((sum, row) => sum + row.expenseCount, 0),
    largestExpense: rows.reduce((largest, row) => Math.max(largest, row.largestExpenseMinor), 0),
  };
}

function getMonthPosition(date: Date): number {
  return date.getFullYear() * monthsInYear + date.getMonth() + (date.getDate() - 1) / getDaysInMonth(date);
}

/** The length of `range` until today, in `kind`. For weeks, months and years, it starts at the first record. */
export function countElapsedPeriods(kind: PeriodKind, range: DateRange, allTime: DateRange): number {
  const start = kind !== 'day' && allTime.start > range.start ? allTime.start : range.start;
  const end = range.end < allTime.end ? range.end : allTime.end;
  const dayCount = Math.max(0, differenceInCalendarDays(end, start));
  const monthCount = Math.max(0, getMonthPosition(end) - getMonthPosition(start));
  return { day: dayCount, week: dayCount / daysInWeek, month: monthCount, year: monthCount / monthsInYear }[kind];
}

function getDivisor(per: RateUnit, figures: Figures, range: DateRange, allTime: DateRange): number | null {
  if (per === 'week' || per === 'month' || per === 'year') return countElapsedPeriods(per, range, allTime);
  return figures[DIVISOR_MEASURES[per]];
}

export function computeMetric(
  metric: Metric,
  allFigures: Figures,
  range: DateRange,
  context: ComputeContext,
): MetricValue {
  const figures = metric.per === 'distance' ? { ...allFigures, ...allFigures.measured } : allFigures;
  const total = figures[metric.measure];
  if (metric.per === null) return { metric, figures, value: total, divisor: null };

  const divisor = getDivisor(metric.per, figures, range, context.allTime);
  const result = { metric, figures, divisor };
  if (total === null || divisor === null) return { ...result, value: null };
  if (metric.per === 'hour') return { ...result, value: computeHourlyRate(total, divisor) };
  if (metric.per === 'distance') return { ...result, value: computeDistanceRate(total, divisor, context.distanceUnit) };
  // Dividing by part of a week or month would be a forecast.
  if (divisor < 1) return { ...result, value: null };
  return { ...result, value: isMoneyMeasure(metric.measure) ? Math.round(total / divisor) : total / divisor };
}
