import { type Change, MAX_PUSH_BYTES, MAX_PUSH_CHANGES, type PushResponse } from '@roadtally/domain/sync/protocol';
import { isNull, type SQL, sql } from 'drizzle-orm';

import type { ApiClient } from '@/api/client';
import { sendChanges } from '@/api/sync-api';
import type { Database } from '@/db/database';
import { listRecordsWithTombstones } from '@/db/records';
import { outbox } from '@/db/schema/local';
import type { Store } from '@/db/store';
import type { Writer } from '@/db/writer';

import { serverCheckpoint } from './checkpoint';

// Far below the server's limit, so that a batch completes within the timeout on a slow connection.
const BATCH_CHARACTER_LIMIT = MAX_PUSH_BYTES / 32;

async function readBatch(db: Database): Promise<Change[]> {
  const entries = await db.select().from(outbox).where(isNull(outbox.rejectionReason)).limit(MAX_PUSH_CHANGES);
  const changes: Change[] = [];
  let characterCount = 0;
  for (const entity of new Set(entries.map((entry) => entry.entity))) {
    const ids = entries.filter((entry) => entry.entity === entity).map((entry) => entry.id);
    for (const record of await listRecordsWithTombstones(db, entity, ids)) {
      changes.push({ entity, record } as Change);
      characterCount += JSON.stringify(record).length;
      if (characterCount > BATCH_CHARACTER_LIMIT) return changes;
    }
  }
  return changes;
}

/** Matches only the versions that were sent, so an edit made during the request stays queued. */
function matchSentVersions(changes: Change[]): SQL {
  const versions = changes.map(({ entity, record }) => [entity, record.id, record.updatedAt]);
  return sql`(${outbox.entity}, ${outbox.id}, ${outbox.updatedAt}) in
    (select value ->> 0, value ->> 1, value ->> 2 from json_each(${JSON.stringify(versions)}))`;
}

async function acknowledgeBatch(
  writer: Writer,
  changes: Change[],
  { rejected, checkpoint }: PushResponse,
): Promise<void> {
  const acceptedChanges: Change[] = [];
  for (const change of changes) {
    const rejection = rejected.find(({ entity, id }) => entity === change.entity && id === change.record.id);
    if (rejection === undefined) acceptedChanges.push(change);
    else
      await writer.tx
        .update(outbox)
        .set({ rejectionReason: rejection.reason })
        .where(matchSentVersions([change]));
  }
  await writer.tx.delete(outbox).where(matchSentVersions(acceptedChanges));
  if (checkpoint !== undefined) await serverCheckpoint.write(writer, checkpoint);
  writer.markChanged('outbox');
}

/** Sends batches until only rejected entries remain in the outbox. */
export async function pushOutbox(store: Store, api: ApiClient, signal?: AbortSignal): Promise<void> {
  for (let changes = await readBatch(store.db); changes.length > 0; changes = await readBatch(store.db)) {
    const checkpoint = await serverCheckpoint.read(store.db);
    const response = await sendChanges(api, { changes, checkpoint }, signal);
    await store.write((writer) => acknowledgeBatch(writer, changes, response));
  }
}
