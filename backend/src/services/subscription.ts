import type { ProStatus } from '@roadtally/domain/records/account';
import { eq } from 'drizzle-orm';

import type { Database } from '../db/client';
import { users } from '../db/schema/accounts';

/** Validates an app store receipt. */
export interface PurchaseChecker {
  checkReceipt: (userId: string, receipt: string) => Promise<ProStatus>;
}

/** Returns false when no account has `email`. */
export async function setProStatus(db: Database, email: string, { isPro, proExpiresAt }: ProStatus): Promise<boolean> {
  const updatedRows = await db
    .update(users)
    .set({ isPro, proExpiresAt })
    .where(eq(users.email, email))
    .returning({ id: users.id });
  return updatedRows.length > 0;
}
