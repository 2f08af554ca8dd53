import type { TransactionType } from '@roadtally/domain/records/ledger';
import type { Shift } from '@roadtally/domain/records/shifts';
import type { TimeRange } from '@roadtally/domain/time/periods';
import { isShiftInScope, type TotalsScope } from '@roadtally/domain/totals/scope';
import { addMoneySums, computeTotals, type MoneySums, type Totals } from '@roadtally/domain/totals/totals';
import { and, count, eq, gte, isNull, lt, type SQL, sql } from 'drizzle-orm';

import type { Database } from './database';
import { matchAny } from './records';
import { transactions } from './schema/ledger';
import { shifts } from './schema/shifts';

/** An undefined field matches everything; a null id matches rows without one. */
export interface TransactionFilter {
  range?: TimeRange;
  type?: TransactionType;
  platformId?: string | null;
  categoryId?: string | null;
  vehicleId?: string;
  shiftId?: string;
  shiftIds?: string[];
  noteSearch?: string;
}

/** The income of one platform or the spending of one category; `id` is null for rows without one. */
export interface BreakdownEntry {
  id: string | null;
  amountMinor: number;
}

export interface RangeSummary {
  totals: Totals;
  incomeByPlatform: BreakdownEntry[];
  expenseByCategory: BreakdownEntry[];
  shifts: Shift[];
}

/** The selection that yields `MoneySums`. */
export const MONEY_SUM_COLUMNS = {
  incomeMinor: sql<number>`coalesce(sum(${transactions.amountMinor}) filter (where ${transactions.type} = 'income'), 0)`,
  expenseMinor: sql<number>`coalesce(sum(${transactions.amountMinor}) filter (where ${transactions.type} = 'expense'), 0)`,
  transactionCount: count(),
};

/** LIKE ignores case for ASCII only, so each character becomes a GLOB class of its variants. */
function createSearchPattern(word: string): string {
  const classes = [...word].map((character) => {
    if (character === '^') return character;
    if (character === "'" || character === '’') return "['’]";
    const variants = [character, character.toLowerCase(), character.toUpperCase()];
    return `[${[...new Set(variants)].filter((variant) => [...variant].length === 1).join('')}]`;
  });
  return `*${classes.join('')}*`;
}

export function matchTransactions(filter: TransactionFilter): SQL | undefined {
  const conditions = [isNull(transactions.deletedAt)];
  if (filter.range)
    conditions.push(gte(transactions.date, filter.range.startAt), lt(transactions.date, filter.range.endAt));
  for (const field of ['type', 'platformId', 'categoryId', 'vehicleId', 'shiftId'] as const) {
    const value = filter[field];
    if (value !== undefined)
      conditions.push(value === null ? isNull(transactions[field]) : eq(transactions[field], value));
  }
  if (filter.shiftIds) conditions.push(matchAny(transactions.shiftId, filter.shiftIds));
  for (const word of filter.noteSearch?.match(/\S+/g) ?? []) {
    conditions.push(sql`${transactions.note} glob ${createSearchPattern(word)}`);
  }
  return and(...conditions);
}

export async function sumTransactions(db: Database, filter: TransactionFilter): Promise<MoneySums> {
  return addMoneySums(await db.select(MONEY_SUM_COLUMNS).from(transactions).where(matchTransactions(filter)));
}

/** Returns the sums of each range, in order, from one statement. */
export async function sumTransactionsByRange(
  db: Database,
  ranges: TimeRange[],
  filter: TransactionFilter = {},
): Promise<MoneySums[]> {
  const { incomeMinor, expenseMinor, transactionCount } = MONEY_SUM_COLUMNS;
  const rows = await db.values<[string]>(sql`
    select (
      select json_object('incomeMinor', ${incomeMinor}, 'expenseMinor', ${expenseMinor}, 'transactionCount', ${transactionCount})
      from ${transactions}
      where ${matchTransactions(filter)}
        and ${transactions.date} >= ranges.value ->> 'startAt' and ${transactions.date} < ranges.value ->> 'endAt'
    ) from json_each(${JSON.stringify(ranges)}) as ranges order by ranges.key`);
  return rows.map(([sums]) => JSON.parse(sums) as MoneySums);
}

/** A shift belongs to the range in which it started. */
function listShiftsInRange(db: Database, range: TimeRange): Promise<Shift[]> {
  return db
    .select()
    .from(shifts)
    .where(and(isNull(shifts.deletedAt), gte(shifts.startAt, range.startAt), lt(shifts.startAt, range.endAt)))
    .orderBy(shifts.startAt);
}

/** The figures behind Home and reports. */
export async function getRangeSummary(
  db: Database,
  range: TimeRange,
  now: Date,
  scope: TotalsScope = {},
): Promise<RangeSummary> {
  const groupId = sql<
    string | null
  >`iif(${transactions.type} = 'income', ${transactions.platformId}, ${transactions.categoryId})`;
  const [groups, rangeShifts] = await Promise.all([
    db
      .select({ id: groupId, ...MONEY_SUM_COLUMNS })
      .from(transactions)
      .where(matchTransactions({ range, ...scope }))
      .groupBy(groupId),
    listShiftsInRange(db, range),
  ]);

  function getBreakdown(field: 'incomeMinor' | 'expenseMinor'): BreakdownEntry[] {
    return groups
      .map((group) => ({ id: group.id, amountMinor: group[field] }))
      .filter((entry) => entry.amountMinor > 0)
      .sort((left, right) => right.amountMinor - left.amountMinor);
  }

  const scopedShifts = rangeShifts.filter((shift) => isShiftInScope(shift, scope));
  return {
    totals: computeTotals(addMoneySums(groups), scopedShifts, now),
    incomeByPlatform: getBreakdown('incomeMinor'),
    expenseByCategory: getBreakdown('expenseMinor'),
    shifts: scopedShifts,
  };
}
