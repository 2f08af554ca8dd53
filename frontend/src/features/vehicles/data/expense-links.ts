import { createDeterministicId } from '@roadtally/domain/records/deterministic-id';
import type { Transaction } from '@roadtally/domain/records/ledger';
import type { MaintenanceRecord } from '@roadtally/domain/records/vehicles';

import type { Database } from '@/db/database';
import { listRecordsWithTombstones } from '@/db/records';

interface ExpenseLink {
  /** The id of `expense`, or the id that a new expense must take. */
  expenseId: string;
  expense: Transaction | null;
}

/** Part of the stored format: phones that add the same cost offline must derive the same id. */
function deriveExpenseId(sourceId: string): string {
  return createDeterministicId(`maintenance-expense:${sourceId}`);
}

/**
 * Finds the expense of a maintenance record. The first id derives from the record's id, so the expense
 * is found even after a concurrent edit overwrote `transactionId`. A transaction that was deleted or
 * changed to income cannot be reused, so the next id derives from its id.
 */
export async function resolveExpenseLink(
  db: Database,
  { id, transactionId }: Pick<MaintenanceRecord, 'id' | 'transactionId'>,
): Promise<ExpenseLink> {
  const expenseId = transactionId ?? deriveExpenseId(id);
  const [transaction] = await listRecordsWithTombstones(db, 'transaction', [expenseId]);
  if (transaction === undefined) return { expenseId, expense: null };
  if (transaction.deletedAt === null && transaction.type === 'expense') return { expenseId, expense: transaction };
  return resolveExpenseLink(db, { id, transactionId: deriveExpenseId(expenseId) });
}
