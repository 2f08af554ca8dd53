import type { Category, Platform } from '@roadtally/domain/records/ledger';
import type { SavingsGoal } from '@roadtally/domain/records/planning';
import { and, eq, isNull, min } from 'drizzle-orm';

import { selectRecords } from '../../db/record-queries';
import { categories, platforms, transactions } from '../../db/schema/ledger';
import { savingsGoals } from '../../db/schema/planning';
import { shifts } from '../../db/schema/shifts';
import type { SummarySource } from './ledger-summary';

export interface AccountSummary {
  platforms: Platform[];
  categories: Category[];
  goals: SavingsGoal[];
  /** The earliest transaction or shift; undefined when there is none. */
  firstRecordAt: string | undefined;
}

async function findFirstRecordAt({ db, userId }: SummarySource): Promise<string | undefined> {
  const rows = await db
    .select({ instant: min(transactions.date) })
    .from(transactions)
    .where(and(eq(transactions.userId, userId), isNull(transactions.deletedAt)))
    .unionAll(
      db
        .select({ instant: min(shifts.startAt) })
        .from(shifts)
        .where(and(eq(shifts.userId, userId), isNull(shifts.deletedAt))),
    );
  return rows.flatMap((row) => row.instant ?? []).sort()[0];
}

/** Loads what the parser needs to know about the user. */
export async function loadAccountSummary(source: SummarySource): Promise<AccountSummary> {
  const { db, userId } = source;
  const [userPlatforms, userCategories, goals, firstRecordAt] = await Promise.all([
    selectRecords(db, 'platform', userId, isNull(platforms.deletedAt)),
    selectRecords(db, 'category', userId, isNull(categories.deletedAt)),
    selectRecords(db, 'savingsGoal', userId, isNull(savingsGoals.deletedAt)),
    findFirstRecordAt(source),
  ]);
  return { platforms: userPlatforms, categories: userCategories, goals, firstRecordAt };
}
