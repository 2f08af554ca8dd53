import type { Database } from '@roadtally/backend/db/client';
import { RECORD_TABLES } from '@roadtally/backend/db/record-tables';
import { syncCheckpoints, users } from '@roadtally/backend/db/schema/accounts';
import { mediaFiles } from '@roadtally/backend/db/schema/media';
import { eq } from 'drizzle-orm';

const TABLES = [...Object.values(RECORD_TABLES), syncCheckpoints, mediaFiles];

/** Copies one account's rows. The returned function puts them back, as a restore from backup would. */
export async function backUpAccount(db: Database, userId: string) {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  const backups = await Promise.all(
    TABLES.map(async (table) => ({ table, rows: await db.select().from(table).where(eq(table.userId, userId)) })),
  );

  return () =>
    db.transaction(async (tx) => {
      await tx.update(users).set(user!).where(eq(users.id, userId));
      for (const { table, rows } of backups) {
        await tx.delete(table).where(eq(table.userId, userId));
        if (rows.length > 0) await tx.insert(table).values(rows);
      }
    });
}
