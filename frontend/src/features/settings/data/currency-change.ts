import { getCurrencyDecimals } from '@roadtally/domain/money/currencies';
import { isNull } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { transactions } from '@/db/schema/ledger';
import { budgets, savingsGoals } from '@/db/schema/planning';
import { hasCompletedFirstPull } from '@/sync/pull';

export type CurrencyChangeRule = 'allowed' | 'needsConfirmation' | 'refused';

// A maintenance cost has a transaction and a contribution has a goal, so these tables cover every amount.
const AMOUNT_TABLES = [transactions, budgets, savingsGoals];

async function mayHaveAmounts(db: Database): Promise<boolean> {
  // Until the first pull completes, the server may hold amounts that this phone lacks.
  if (!(await hasCompletedFirstPull.read(db))) return true;
  for (const table of AMOUNT_TABLES) {
    const rows = await db.select({ id: table.id }).from(table).where(isNull(table.deletedAt)).limit(1);
    if (rows.length > 0) return true;
  }
  return false;
}

/** Amounts are stored in minor units and never converted, so other decimals would change their value. */
export async function getCurrencyChangeRule(db: Database, current: string, next: string): Promise<CurrencyChangeRule> {
  if (!(await mayHaveAmounts(db))) return 'allowed';
  return getCurrencyDecimals(current) === getCurrencyDecimals(next) ? 'needsConfirmation' : 'refused';
}
