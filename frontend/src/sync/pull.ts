import type { Entity, RecordOf } from '@roadtally/domain/records/entities';
import { groupByEntity, type PullResponse } from '@roadtally/domain/sync/protocol';
import { compareRecords, compareVersions } from '@roadtally/domain/sync/versions';
import { and, eq, type SQL } from 'drizzle-orm';

import type { ApiClient } from '@/api/client';
import { fetchChanges } from '@/api/sync-api';
import { defineLocalValue } from '@/db/local-values';
import { listRecordsWithTombstones, matchAny, putRecords } from '@/db/records';
import { outbox } from '@/db/schema/local';
import type { Store } from '@/db/store';
import type { Writer } from '@/db/writer';

import { serverCheckpoint } from './checkpoint';
import { repairLinks } from './repair-links';

export const pullCursor = defineLocalValue<string | null>('pullCursor', null);
/** False until this phone has pulled the account's whole history once. */
export const hasCompletedFirstPull = defineLocalValue('hasCompletedFirstPull', false);
/** True between the pages of a pull, when related records may still be missing. */
export const hasPendingPages = defineLocalValue('hasPendingPages', false);

export interface PullOptions {
  signal?: AbortSignal;
  onPageApplied?: (page: PullResponse) => void;
}

function matchOutboxEntries(entity: Entity, records: RecordOf<Entity>[]): SQL | undefined {
  const ids = records.map((record) => record.id);
  return and(eq(outbox.entity, entity), matchAny(outbox.id, ids));
}

async function applyRemoteRecords(writer: Writer, entity: Entity, remoteRecords: RecordOf<Entity>[]): Promise<void> {
  const ids = remoteRecords.map((record) => record.id);
  const localRecords = await listRecordsWithTombstones(writer.tx, entity, ids);
  const localById = new Map(localRecords.map((record) => [record.id, record]));
  const queuedEntries = await writer.tx.select().from(outbox).where(matchOutboxEntries(entity, localRecords));
  const queuedIds = new Set(queuedEntries.map((entry) => entry.id));

  const winners = remoteRecords.filter((remote) => {
    const local = localById.get(remote.id);
    if (local === undefined) return true;
    const order = compareVersions(remote, local);
    // The server breaks ties, so a queued version must reach it first.
    return order === 0 ? !queuedIds.has(remote.id) && compareRecords(remote, local) !== 0 : order > 0;
  });
  if (winners.length === 0) return;

  writer.markChanged(...(await putRecords(writer.tx, entity, winners)));
  if (queuedIds.size > 0) {
    await writer.tx.delete(outbox).where(matchOutboxEntries(entity, winners));
    writer.markChanged('outbox');
  }
}

/** A page and its cursor commit together, so an interrupted pull resumes without a gap. */
async function applyPage(writer: Writer, page: PullResponse): Promise<void> {
  for (const [entity, records] of groupByEntity(page.changes)) await applyRemoteRecords(writer, entity, records);
  const hadPendingPages = await hasPendingPages.read(writer.tx);
  if (!page.hasMore && (writer.changedTopics.size > 0 || hadPendingPages)) await repairLinks(writer);
  await pullCursor.write(writer, page.cursor);
  if (page.hasMore !== hadPendingPages) await hasPendingPages.write(writer, page.hasMore);
  await serverCheckpoint.write(writer, page.checkpoint);
  if (!page.hasMore && !(await hasCompletedFirstPull.read(writer.tx))) await hasCompletedFirstPull.write(writer, true);
}

export async function pullRemoteChanges(
  store: Store,
  api: ApiClient,
  { signal, onPageApplied }: PullOptions = {},
): Promise<void> {
  let cursor = await pullCursor.read(store.db);
  let checkpoint = await serverCheckpoint.read(store.db);
  let hasMore = true;
  while (hasMore) {
    const page = await fetchChanges(api, { since: cursor, checkpoint }, signal);
    await store.write((writer) => applyPage(writer, page));
    onPageApplied?.(page);
    ({ cursor, checkpoint, hasMore } = page);
  }
}
