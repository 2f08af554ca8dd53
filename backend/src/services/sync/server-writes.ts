import type { Entity, RecordOf } from '@roadtally/domain/records/entities';
import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/client';
import { upsertRows } from '../../db/record-queries';
import { users } from '../../db/schema/accounts';
import { createUnauthorizedError } from '../auth/sessions';

/**
 * Reserves `count` consecutive versions and returns the first. The row lock lasts until commit, so
 * versions increase in commit order. Starting from the clock (in microseconds) keeps them above every
 * phone's cursor after a restore from backup.
 */
export async function reserveVersions(tx: Database, userId: string, count: number): Promise<number> {
  const nowMicroseconds = sql`(extract(epoch from clock_timestamp()) * 1000000)::bigint`;
  const [user] = await tx
    .update(users)
    .set({ syncVersion: sql`greatest(${users.syncVersion}, ${nowMicroseconds}) + ${count}` })
    .where(eq(users.id, userId))
    .returning({ syncVersion: users.syncVersion });
  if (user === undefined) throw createUnauthorizedError();
  return user.syncVersion - count + 1;
}

/** Stores records that the server creates, so that phones pull them. `tx` must be a transaction. */
export async function appendServerRecords(
  tx: Database,
  userId: string,
  entity: Entity,
  records: RecordOf<Entity>[],
): Promise<void> {
  const firstVersion = await reserveVersions(tx, userId, records.length);
  await upsertRows(
    tx,
    entity,
    records.map((record, index) => ({ ...record, userId, syncVersion: firstVersion + index })),
  );
}
