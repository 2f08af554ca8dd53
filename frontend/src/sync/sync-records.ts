import { ENTITIES } from '@roadtally/domain/records/entities';
import { FILE_ENTITIES, isPullOnlyEntity } from '@roadtally/domain/sync/protocol';
import { sql } from 'drizzle-orm';

import { type ApiClient, ApiError } from '@/api/client';
import { RECORD_TABLES } from '@/db/record-tables';
import { outbox, uploads } from '@/db/schema/local';
import type { Store } from '@/db/store';
import type { Writer } from '@/db/writer';

import { serverCheckpoint } from './checkpoint';
import { pullCursor, type PullOptions, pullRemoteChanges } from './pull';
import { pushOutbox } from './push';

/** Queues every record and file again, and resets the pull to the start. */
async function resetSyncState(writer: Writer): Promise<void> {
  for (const entity of ENTITIES.filter((name) => !isPullOnlyEntity(name))) {
    await writer.tx.run(sql`insert or ignore into ${outbox} (entity, id, updated_at)
      select ${entity}, id, updated_at from ${RECORD_TABLES[entity]}`);
  }
  for (const entity of FILE_ENTITIES) {
    await writer.tx.run(sql`insert or ignore into ${uploads} (entity, id)
      select ${entity}, id from ${RECORD_TABLES[entity]} where deleted_at is null`);
  }
  await serverCheckpoint.write(writer, null);
  await pullCursor.write(writer, null);
  writer.markChanged('outbox', 'upload');
}

/** Pushes, then pulls. A server that was restored from an older backup receives every record again. */
export async function syncRecords(store: Store, api: ApiClient, options: PullOptions = {}): Promise<void> {
  async function exchangeChanges(): Promise<void> {
    await pushOutbox(store, api, options.signal);
    await pullRemoteChanges(store, api, options);
  }

  try {
    await exchangeChanges();
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'history_lost')) throw error;
    await store.write(resetSyncState);
    await exchangeChanges();
  }
}
