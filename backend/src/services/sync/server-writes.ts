import type { Entity, RecordOf } from '@roadtally/domain/records/entities';

import type { Database } from '../../db/client';
import { type ConflictAction, insertRecords, type WriteResult } from '../../db/record-writes';
import { createUnauthorizedError } from '../auth/sessions';

/** Throws a 401 ApiError when the account was deleted during the request. */
export async function writeRecords(
  db: Database,
  userId: string,
  entity: Entity,
  records: RecordOf<Entity>[],
  onConflict: ConflictAction,
): Promise<WriteResult> {
  const result = await insertRecords(db, userId, entity, records, onConflict);
  if (result === null) throw createUnauthorizedError();
  return result;
}

/** Stores records that the server creates, so that phones pull them. */
export async function appendServerRecords(
  db: Database,
  userId: string,
  entity: Entity,
  records: RecordOf<Entity>[],
): Promise<void> {
  await writeRecords(db, userId, entity, records, 'replace');
}
