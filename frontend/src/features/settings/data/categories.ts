import type { Category } from '@roadtally/domain/records/ledger';
import { and, count, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { findRecord, listRecords } from '@/db/records';
import { transactions } from '@/db/schema/ledger';
import { budgets } from '@/db/schema/planning';
import { RecordDeletedError, type Writer } from '@/db/writer';

export interface CategoryUsage {
  category: Category;
  expenseCount: number;
  limitCount: number;
}

async function countByCategory(
  db: Database,
  table: typeof transactions | typeof budgets,
): Promise<Map<string | null, number>> {
  const groups = await db
    .select({ categoryId: table.categoryId, rowCount: count() })
    .from(table)
    .where(and(isNull(table.deletedAt), isNotNull(table.categoryId)))
    .groupBy(table.categoryId);
  return new Map(groups.map((group) => [group.categoryId, group.rowCount]));
}

export async function listCategoryUsage(db: Database): Promise<CategoryUsage[]> {
  const [categories, expenseCounts, limitCounts] = await Promise.all([
    listRecords(db, 'category'),
    countByCategory(db, transactions),
    countByCategory(db, budgets),
  ]);
  return categories.map((category) => ({
    category,
    expenseCount: expenseCounts.get(category.id) ?? 0,
    limitCount: limitCounts.get(category.id) ?? 0,
  }));
}

/** Moves the expenses of the category `sourceId` to the category `targetId`. */
async function moveExpenses(writer: Writer, sourceId: string, targetId: string): Promise<void> {
  const target = await findRecord(writer.tx, 'category', targetId);
  if (target === null) throw new RecordDeletedError('category', targetId);
  await writer.updateDerivedWhere('transaction', eq(transactions.categoryId, sourceId), { categoryId: targetId });
  await writer.update('category', sourceId, { replacementId: targetId });
}

/** Also deletes the category's limits. `replacementId` is null only for a category without expenses. */
export async function deleteCategory(writer: Writer, id: string, replacementId: string | null): Promise<void> {
  if (replacementId !== null) await moveExpenses(writer, id, replacementId);
  for (const budget of await listRecords(writer.tx, 'budget', eq(budgets.categoryId, id))) {
    await writer.delete('budget', budget.id);
  }
  await writer.delete('category', id);
}
