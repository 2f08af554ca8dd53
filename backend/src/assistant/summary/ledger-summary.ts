import type { Shift } from '@roadtally/domain/records/shifts';
import { getTimeRange } from '@roadtally/domain/time/periods';
import { listUnmeasuredShiftIds, type MeasurableShift } from '@roadtally/domain/totals/shift-measures';
import type { MoneySums } from '@roadtally/domain/totals/totals';
import { getISODay } from 'date-fns/getISODay';
import { and, type Column, eq, gte, isNull, lt, ne, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/client';
import { matchAny } from '../../db/record-queries';
import { transactions } from '../../db/schema/ledger';
import { shifts } from '../../db/schema/shifts';
import { matchTransactions, MONEY_SUM_COLUMNS } from '../../db/totals-queries';
import { dependsOnShifts, type Dimension, type Metric, type NameFilter, type Selection } from '../query';
import { listLocalDays, type LocalDay } from './days';

export interface SummarySource {
  db: Database;
  userId: string;
  timeZone: string;
}

export interface SummaryRow extends MoneySums {
  dayIndex: number;
  /** The platform, category or shift, when the summary is grouped by one. */
  groupId: string | null;
  /** Whether the transactions are linked to a shift of unknown distance. */
  isUnmeasured: boolean;
  expenseCount: number;
  largestExpenseMinor: number;
}

export type SummaryShift = MeasurableShift & Pick<Shift, 'id' | 'platformIds'> & { dayIndex: number };

/** Sums and shift measurements. It holds no note, photo or route. */
export interface LedgerSummary {
  /** Indexed by `dayIndex`. Empty when the question needs no figures by day. */
  days: LocalDay[];
  rows: SummaryRow[];
  shifts: SummaryShift[];
}

const GROUP_COLUMNS: Partial<Record<Dimension, Column>> = {
  platform: transactions.platformId,
  category: transactions.categoryId,
  shift: transactions.shiftId,
};

function selectDayIndex(instant: Column, days: LocalDay[]): SQL.Aliased<number> {
  if (days.length === 0) return sql<number>`0`.as('day_index');
  const dayStarts = sql.param(days.map((day) => new Date(day.startMs).toISOString()));
  return sql<number>`width_bucket(${instant}, ${dayStarts}::timestamptz[]) - 1`.as('day_index');
}

/** Applies `filter` to transactions of `type` and keeps all others. */
function matchNames(type: 'income' | 'expense', column: Column, filter: NameFilter | null): SQL | undefined {
  if (filter === null) return undefined;
  const isNamed = matchAny(column, filter.ids);
  return or(ne(transactions.type, type), filter.isExcluded ? sql`(${isNamed}) is not true` : isNamed);
}

function selectRows(
  db: Database,
  condition: SQL | undefined,
  days: LocalDay[],
  unmeasuredShiftIds: string[],
  group?: Column,
): Promise<SummaryRow[]> {
  const onlyExpenses = sql`filter (where ${transactions.type} = 'expense')`;
  return db
    .select({
      ...MONEY_SUM_COLUMNS,
      dayIndex: selectDayIndex(transactions.date, days),
      groupId: sql<string | null>`${group ?? sql`null::uuid`}`.as('group_id'),
      isUnmeasured: sql<boolean>`(${matchAny(transactions.shiftId, unmeasuredShiftIds)}) is true`.as('is_unmeasured'),
      expenseCount: sql`count(*) ${onlyExpenses}`.mapWith(Number),
      largestExpenseMinor: sql`coalesce(max(${transactions.amountMinor}) ${onlyExpenses}, 0)`.mapWith(Number),
    })
    .from(transactions)
    .where(condition)
    .groupBy(sql`day_index, group_id, is_unmeasured`);
}

async function selectShifts(source: SummarySource, selection: Selection, days: LocalDay[]): Promise<SummaryShift[]> {
  const range = getTimeRange(selection.range);
  const { id, platformIds, mode, startAt, endAt } = shifts;
  const { odometerUnit, startOdometer, endOdometer, manualDistance, gpsDistanceM, pointCount } = shifts;
  const distanceColumns = { mode, odometerUnit, startOdometer, endOdometer, manualDistance, gpsDistanceM, pointCount };
  return source.db
    .select({ id, platformIds, startAt, endAt, ...distanceColumns, dayIndex: selectDayIndex(startAt, days) })
    .from(shifts)
    .where(
      and(
        eq(shifts.userId, source.userId),
        isNull(shifts.deletedAt),
        gte(startAt, range.startAt),
        lt(startAt, range.endAt),
        selection.platforms ? sql`${platformIds} ?| ${sql.param(selection.platforms.ids)}::text[]` : undefined,
      ),
    )
    .orderBy(startAt);
}

/** Loads only the detail that `metrics` and `dimension` need, which keeps the result small for long ranges. */
export async function loadLedgerSummary(
  source: SummarySource,
  selection: Selection,
  metrics: Metric[],
  dimension?: Dimension,
): Promise<LedgerSummary> {
  const { db, userId, timeZone } = source;
  const { range, platforms, categories, weekdays } = selection;
  const needsDays =
    weekdays !== null ||
    (dimension !== undefined && dimension !== 'platform' && dimension !== 'category') ||
    metrics.some(({ measure, per }) => per === 'day' || measure === 'workedDayCount');
  const days = needsDays ? listLocalDays(range, timeZone) : [];
  const needsShifts = dimension === 'shift' || metrics.some(dependsOnShifts);
  const pendingShifts = needsShifts ? selectShifts(source, selection, days) : [];

  let scope = matchTransactions(userId, getTimeRange(range));
  if (dimension === 'shift') {
    // As on a shift's own screen, its linked transactions count whatever their date.
    const shiftIds = (await pendingShifts).map((shift) => shift.id);
    scope = and(
      eq(transactions.userId, userId),
      isNull(transactions.deletedAt),
      matchAny(transactions.shiftId, shiftIds),
    );
  }
  const condition = and(
    scope,
    matchNames('income', transactions.platformId, platforms),
    matchNames('expense', transactions.categoryId, categories),
  );
  const hasDistanceRate = metrics.some(({ per }) => per === 'distance');
  const unmeasuredShiftIds = hasDistanceRate ? listUnmeasuredShiftIds(await pendingShifts) : [];
  const [rows, rangeShifts] = await Promise.all([
    selectRows(db, condition, days, unmeasuredShiftIds, dimension && GROUP_COLUMNS[dimension]),
    pendingShifts,
  ]);

  if (weekdays === null) return { days, rows, shifts: rangeShifts };
  const isDaySelected = days.map((day) => weekdays.isoDays.includes(getISODay(day.date)));
  return {
    days,
    rows: rows.filter((row) => isDaySelected[row.dayIndex]),
    shifts: rangeShifts.filter((shift) => isDaySelected[shift.dayIndex]),
  };
}
