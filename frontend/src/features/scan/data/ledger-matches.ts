import type { Transaction } from '@roadtally/domain/records/ledger';
import { type DuplicateCriteria, findLikelyDuplicate, getDuplicateRange } from '@roadtally/domain/scan/duplicates';
import type { TimeRange } from '@roadtally/domain/time/periods';

import type { Database } from '@/db/database';
import { listRecords } from '@/db/records';
import { matchTransactions, sumTransactions } from '@/db/totals';

export async function findDuplicateTransaction(db: Database, scanned: DuplicateCriteria): Promise<Transaction | null> {
  const range = getDuplicateRange(scanned.date);
  return findLikelyDuplicate(scanned, await listRecords(db, 'transaction', matchTransactions({ range })));
}

export async function sumLoggedIncome(db: Database, platformId: string | null, range: TimeRange): Promise<number> {
  return (await sumTransactions(db, { type: 'income', platformId, range })).incomeMinor;
}
