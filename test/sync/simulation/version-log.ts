import { isDeepStrictEqual } from 'node:util';

import type { Change } from '@roadtally/domain/sync/protocol';

import { listRecordsWithTombstones } from '@/db/records';
import { outbox } from '@/db/schema/local';
import type { Store } from '@/db/store';

/** Wraps `store` so that each version it commits, those of link repair included, is appended to `history`. */
export function logCommittedVersions(store: Store, history: Change[]): Store {
  const write: Store['write'] = async (work) => {
    const changes: Change[] = [];
    const result = await store.write(async (writer) => {
      const previousEntries = await writer.tx.select().from(outbox);
      const workResult = await work(writer);
      for (const entry of await writer.tx.select().from(outbox)) {
        if (previousEntries.some((previous) => isDeepStrictEqual(previous, entry))) continue;
        const [record] = await listRecordsWithTombstones(writer.tx, entry.entity, [entry.id]);
        changes.push({ entity: entry.entity, record } as Change);
      }
      return workResult;
    });
    history.push(...changes);
    return result;
  };
  return { ...store, write };
}
