import type { Transaction } from '@roadtally/domain/records/ledger';
import { formatCalendarDate, parseCalendarDate } from '@roadtally/domain/time/dates';
import { getPeriod, getTimeRange } from '@roadtally/domain/time/periods';
import { computeNetMinor } from '@roadtally/domain/totals/totals';

import type { Database } from '@/db/database';
import { sumTransactionsByRange, type TransactionFilter } from '@/db/totals';
import { listTransactions } from '@/db/transactions';

const PAGE_SIZE = 40;

export interface LedgerPage {
  filter: TransactionFilter;
  transactions: Transaction[];
  /** Keyed by YYYY-MM-DD. Each net covers the whole day, including rows on other pages. */
  netByDay: Record<string, number>;
  hasMore: boolean;
}

export type LedgerItem =
  | { kind: 'day'; key: string; netMinor: number }
  | { kind: 'transaction'; key: string; transaction: Transaction; isFirstOfDay: boolean; isLastOfDay: boolean };

function getDay(transaction: Transaction): string {
  return formatCalendarDate(new Date(transaction.date));
}

export async function readLedgerPage(
  db: Database,
  filter: TransactionFilter,
  after?: Transaction,
): Promise<LedgerPage> {
  const transactions = await listTransactions(db, filter, PAGE_SIZE, after);
  const days = [...new Set(transactions.map(getDay))];
  const dayRanges = days.map((day) => getTimeRange(getPeriod('day', parseCalendarDate(day))));
  // The days lie inside the filter's range; repeating it could make SQLite scan the wider range.
  const daySums = await sumTransactionsByRange(db, dayRanges, { ...filter, range: undefined });
  return {
    filter,
    transactions,
    netByDay: Object.fromEntries(daySums.map((sums, index) => [days[index] ?? '', computeNetMinor(sums)])),
    hasMore: transactions.length === PAGE_SIZE,
  };
}

/** Flattens pages into list items, with a header before each day. */
export function buildLedgerItems(pages: LedgerPage[]): LedgerItem[] {
  const rows = pages.flatMap(({ transactions, netByDay }) =>
    transactions.map((transaction) => ({ transaction, day: getDay(transaction), netByDay })),
  );
  const items: LedgerItem[] = [];
  rows.forEach(({ transaction, day, netByDay }, index) => {
    const isFirstOfDay = rows[index - 1]?.day !== day;
    if (isFirstOfDay) items.push({ kind: 'day', key: day, netMinor: netByDay[day] ?? 0 });
    items.push({
      kind: 'transaction',
      key: transaction.id,
      transaction,
      isFirstOfDay,
      isLastOfDay: rows[index + 1]?.day !== day,
    });
  });
  return items;
}
