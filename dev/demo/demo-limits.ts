import { type DefaultCategoryKey, getDefaultCategoryId } from '@roadtally/domain/records/default-categories';
import type { Transaction } from '@roadtally/domain/records/ledger';
import type { Budget } from '@roadtally/domain/records/planning';
import type { Change } from '@roadtally/domain/sync/protocol';
import { formatCalendarDate } from '@roadtally/domain/time/dates';
import { getPeriod, isInPeriod } from '@roadtally/domain/time/periods';
import { subDays } from 'date-fns';

import { buildChange } from './build-change';

const LIMIT_AGE_DAYS = 100;

interface DemoLimit {
  category: DefaultCategoryKey | null;
  period: Budget['period'];
  /** The fraction of the limit that is spent at `now`. */
  usedFraction: number;
  earlierLimitMinor: number;
  /** Large enough that rounding the limit to whole dollars cannot change its state. */
  minSpentMinor: number;
}

const DEMO_LIMITS: DemoLimit[] = [
  { category: null, period: 'month', usedFraction: 0.65, earlierLimitMinor: 75_000, minSpentMinor: 0 },
  { category: 'fuel', period: 'week', usedFraction: 0.87, earlierLimitMinor: 9000, minSpentMinor: 3480 },
  { category: 'parking', period: 'month', usedFraction: 1, earlierLimitMinor: 2000, minSpentMinor: 2500 },
  { category: 'food', period: 'week', usedFraction: 1.15, earlierLimitMinor: 2000, minSpentMinor: 3460 },
];

function buildDemoLimit(limit: DemoLimit, expenses: Transaction[], now: Date): Change[] {
  const period = getPeriod(limit.period, now);
  const categoryId = limit.category && getDefaultCategoryId(limit.category);
  const recordedMinor = expenses
    .filter((expense) => categoryId === null || expense.categoryId === categoryId)
    .filter((expense) => isInPeriod(new Date(expense.date), period))
    .reduce((total, expense) => total + expense.amountMinor, 0);

  // Early in a period nothing may be spent yet, and then only an added expense can produce the state.
  const spentMinor = Math.max(recordedMinor, limit.minSpentMinor);
  const date = new Date((period.start.getTime() + now.getTime()) / 2).toISOString();
  const addedExpenses =
    spentMinor > recordedMinor
      ? [buildChange('transaction', { type: 'expense', amountMinor: spentMinor - recordedMinor, categoryId, date })]
      : [];

  const fittedMinor = limit.usedFraction === 1 ? spentMinor : Math.round(spentMinor / limit.usedFraction / 100) * 100;
  const budget = buildChange('budget', {
    categoryId,
    period: limit.period,
    limitMinor: categoryId === null ? Math.max(fittedMinor, limit.earlierLimitMinor) : fittedMinor,
    previousLimits: [{ replacedOn: formatCalendarDate(period.start), limitMinor: limit.earlierLimitMinor }],
    createdAt: subDays(now, LIMIT_AGE_DAYS).toISOString(),
  });
  return [...addedExpenses, budget];
}

export function buildDemoLimits(now: Date, ledgerChanges: Change[]): Change[] {
  const expenses = ledgerChanges.flatMap((change) =>
    change.entity === 'transaction' && change.record.type === 'expense' ? [change.record] : [],
  );
  return DEMO_LIMITS.flatMap((limit) => buildDemoLimit(limit, expenses, now));
}
