import type { User } from '@roadtally/domain/records/account';
import { groupByEntity, isFileEntity, type PushResponse } from '@roadtally/domain/sync/protocol';

import type { AppContext } from '../../context';
import { matchIds, selectRecords, upsertRows } from '../../db/record-queries';
import { enqueueFileRemovals, processFileRemovals } from '../media/file-removals';
import { mergeRecords } from './merge';
import { reserveVersions } from './server-writes';
import { validateChanges } from './validate-change';

export async function pushChanges(context: AppContext, user: User, inputs: unknown[]): Promise<PushResponse> {
  const { accepted, rejected } = validateChanges(inputs, user);
  if (accepted.length === 0) return { rejected };
  const deletedFileIds = accepted
    .filter(({ entity, record }) => isFileEntity(entity) && record.deletedAt !== null)
    .map(({ record }) => record.id);

  await context.db.transaction(async (tx) => {
    let nextVersion = await reserveVersions(tx, user.id, accepted.length);
    for (const [entity, incomingRecords] of groupByEntity(accepted)) {
      const ids = incomingRecords.map((record) => record.id);
      const storedRecords = await selectRecords(tx, entity, user.id, matchIds(entity, ids));
      const merged = mergeRecords(entity, storedRecords, incomingRecords);
      rejected.push(...merged.rejected);

      const rows = merged.recordsToWrite.map((record, index) => ({
        ...record,
        userId: user.id,
        syncVersion: nextVersion + index,
      }));
      if (rows.length > 0) await upsertRows(tx, entity, rows);
      nextVersion += rows.length;
    }
    if (deletedFileIds.length > 0) await enqueueFileRemovals(tx, user.id, deletedFileIds);
  });

  if (deletedFileIds.length > 0) await processFileRemovals(context, user.id);
  return { rejected };
}
