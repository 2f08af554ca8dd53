import type { DistanceUnit } from '@roadtally/domain/records/fields';
import type { PeriodKind } from '@roadtally/domain/time/periods';

const MONEY_MEASURES = ['income', 'expense', 'net', 'largestExpense'] as const;
const SHIFT_MEASURES = ['distance', 'duration', 'shiftCount', 'workedDayCount'] as const;

export type Measure =
  (typeof MONEY_MEASURES)[number] | (typeof SHIFT_MEASURES)[number] | 'transactionCount' | 'expenseCount';
export type RateUnit = PeriodKind | 'hour' | 'distance' | 'shift' | 'purchase';
export type Dimension = PeriodKind | 'weekday' | 'platform' | 'category' | 'shift';
export type Order = 'highest' | 'lowest';

export const DIVISOR_MEASURES = {
  hour: 'duration',
  distance: 'distance',
  shift: 'shiftCount',
  day: 'workedDayCount',
  purchase: 'expenseCount',
} as const satisfies Partial<Record<RateUnit, Measure>>;

/** A total when `per` is null, otherwise a rate or an average. */
export interface Metric {
  measure: Measure;
  per: RateUnit | null;
}

/** Whole days in the user's time zone; `end` is exclusive. */
export interface DateRange {
  start: Date;
  end: Date;
  /** Set when the range is exactly one calendar period. */
  kind?: PeriodKind;
  /** A relative name such as "last week". */
  label?: string;
}

/** A name of the user's, with every record that it denotes. */
export interface NamedIds {
  name: string;
  ids: string[];
}

export interface NameFilter extends NamedIds {
  isExcluded: boolean;
}

export interface WeekdayFilter {
  name: string;
  isoDays: number[];
}

/** `platforms` restricts income and shifts; `categories` restricts expenses. */
export interface Selection {
  range: DateRange;
  platforms: NameFilter | null;
  categories: NameFilter | null;
  weekdays: WeekdayFilter | null;
}

export type ComparisonAxis = keyof Selection;

export interface Ranking {
  metric: Metric;
  order: Order;
}

export type Query =
  | { type: 'totals'; metrics: Metric[]; selection: Selection }
  | { type: 'latestShift'; metrics: Metric[]; selection: Selection }
  | { type: 'breakdown'; metrics: Metric[]; selection: Selection; dimension: Dimension }
  | { type: 'ranking'; rankings: Ranking[]; selection: Selection; dimension: Dimension }
  | {
      type: 'comparison';
      metrics: Metric[];
      selection: Selection;
      sides: Selection[];
      axis: ComparisonAxis;
      isSum: boolean;
    }
  | { type: 'share'; part: Measure; whole: Measure; selection: Selection }
  | { type: 'limits'; isOverallFirst: boolean; categories: NamedIds | null; kind: 'week' | 'month' | null; date: Date }
  | { type: 'goals'; goals: NamedIds | null; range: DateRange | null };

export type QueryOf<Type extends Query['type']> = Extract<Query, { type: Type }>;

export interface ParsedQuestion {
  query: Query;
  /** The unit that the question names, if any. */
  distanceUnit: DistanceUnit | null;
}

export function isMoneyMeasure(measure: Measure): boolean {
  return MONEY_MEASURES.some((candidate) => candidate === measure);
}

export function isEarningsMeasure(measure: Measure): boolean {
  return measure === 'income' || measure === 'net';
}

export function isExpenseMeasure(measure: Measure): boolean {
  return measure === 'expense' || measure === 'expenseCount' || measure === 'largestExpense';
}

export function dependsOnShifts({ measure, per }: Metric): boolean {
  const isShiftRate = per === 'hour' || per === 'distance' || per === 'shift' || per === 'day';
  return isShiftRate || SHIFT_MEASURES.some((candidate) => candidate === measure);
}
