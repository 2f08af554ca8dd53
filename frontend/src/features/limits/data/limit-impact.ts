import { getLimitForPeriod } from '@roadtally/domain/limits/history';
import { coversCategory, getLimitUsage, type LimitUsage } from '@roadtally/domain/limits/status';
import type { Budget } from '@roadtally/domain/records/planning';
import { getPeriod, isInPeriod, type Period } from '@roadtally/domain/time/periods';

import type { Database } from '@/db/database';
import { type LimitSpending, listLimitSpending } from '@/db/limits';
import { findRecord } from '@/db/records';

/** A limit's period without the expense that is being edited. */
type LimitBaseline = LimitSpending & { period: Period; limitMinor: number };

export type LimitImpact = LimitUsage & { budget: Budget; period: Period };

/** Lists the limits that applied on `date`, leaving out the stored version of `transactionId`. */
export async function listLimitBaselines(
  db: Database,
  transactionId: string,
  date: Date,
  now: Date,
): Promise<LimitBaseline[]> {
  const [limits, stored] = await Promise.all([
    listLimitSpending(db, date),
    findRecord(db, 'transaction', transactionId),
  ]);
  return limits.flatMap(({ budget, spentMinor }) => {
    const period = getPeriod(budget.period, date);
    const limitMinor = getLimitForPeriod(budget, period, now);
    if (limitMinor === null) return [];
    const isCounted =
      stored?.type === 'expense' &&
      coversCategory(budget, stored.categoryId) &&
      isInPeriod(new Date(stored.date), period);
    return { budget, period, limitMinor, spentMinor: isCounted ? spentMinor - stored.amountMinor : spentMinor };
  });
}

/** Adds an expense to the limits that cover its category. Most used first. */
export function listLimitImpacts(
  baselines: LimitBaseline[],
  categoryId: string | null,
  amountMinor: number,
): LimitImpact[] {
  return baselines
    .filter(({ budget }) => coversCategory(budget, categoryId))
    .map(({ budget, period, limitMinor, spentMinor }) => ({
      budget,
      period,
      ...getLimitUsage({ limitMinor, alertAtPct: budget.alertAtPct }, spentMinor + amountMinor),
    }))
    .sort((left, right) => right.percent - left.percent);
}
