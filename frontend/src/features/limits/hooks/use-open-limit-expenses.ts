import type { LimitScope } from '@roadtally/domain/limits/history';
import { formatCalendarDate } from '@roadtally/domain/time/dates';
import type { Period } from '@roadtally/domain/time/periods';

import { useOpenLedger } from '@/navigation/use-open-ledger';

import { getExpenseFilter } from '../data/limit-queries';

/** Returns a function that shows the Ledger with the expenses of `scope` in one period. */
export function useOpenLimitExpenses(scope: LimitScope): (period: Period) => void {
  const openLedger = useOpenLedger();
  return ({ kind, start }) =>
    openLedger({ ...getExpenseFilter(scope), period: { kind, date: formatCalendarDate(start) } });
}
