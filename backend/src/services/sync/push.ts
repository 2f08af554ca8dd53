import type { User } from '@roadtally/domain/records/account';
import type { Entity, RecordOf } from '@roadtally/domain/records/entities';
import { groupByEntity, isFileEntity, type PushResponse, type Rejection } from '@roadtally/domain/sync/protocol';
import { eq } from 'drizzle-orm';

import type { AppContext } from '../../context';
import type { Database } from '../../db/client';
import { selectRecordsByIds } from '../../db/record-queries';
import { users } from '../../db/schema/accounts';
import { enqueueFileRemovals, processFileRemovals } from '../media/file-removals';
import { mergeRecords } from './merge';
import { writeRecords } from './server-writes';
import { validateChanges } from './validate-change';

async function pushRecords(
  db: Database,
  userId: string,
  entity: Entity,
  records: RecordOf<Entity>[],
): Promise<{ checkpoint: number; rejected: Rejection[] }> {
  // Most pushes hold only new records, which take one statement and no merge.
  const inserted = await writeRecords(db, userId, entity, records, 'skip');
  if (inserted.writtenCount === records.length) return { checkpoint: inserted.checkpoint, rejected: [] };

  const ids = records.map((record) => record.id);
  return db.transaction(async (tx) => {
    // Every write takes this lock, so the stored records cannot change during the merge.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    const { recordsToWrite, rejected } = mergeRecords(
      entity,
      await selectRecordsByIds(tx, entity, userId, ids),
      records,
    );
    const { checkpoint } = await writeRecords(tx, userId, entity, recordsToWrite, 'replace');
    return { checkpoint, rejected };
  });
}

/** Each entity commits separately. After a failure the phone replays the whole batch, which is harmless. */
export async function pushChanges(context: AppContext, user: User, inputs: unknown[]): Promise<PushResponse> {
  const { accepted, rejected } = validateChanges(inputs, user);
  let checkpoint: string | undefined;
  for (const [entity, records] of groupByEntity(accepted)) {
    const result = await pushRecords(context.db, user.id, entity, records);
    rejected.push(...result.rejected);
    checkpoint = String(result.checkpoint);
  }

  const deletedFileIds = accepted
    .filter(({ entity, record }) => isFileEntity(entity) && record.deletedAt !== null)
    .map(({ record }) => record.id);
  if (deletedFileIds.length > 0) {
    await context.db.transaction((tx) => enqueueFileRemovals(tx, user.id, deletedFileIds));
    await processFileRemovals(context, user.id);
  }
  return { rejected, checkpoint };
}
