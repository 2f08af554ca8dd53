import type { Entity } from '@roadtally/domain/records/entities';
import { isNotNull, sql } from 'drizzle-orm';

import type { Database, Topic } from '@/db/database';
import { outbox, uploads } from '@/db/schema/local';
import { scanDrafts } from '@/db/schema/scan';
import { routePoints } from '@/db/schema/tracking';

/** Counts of everything that exists only on this phone. */
export interface UnsyncedCounts {
  recordCount: number;
  fileCount: number;
  scanDraftCount: number;
  routeCount: number;
}

export interface RejectedItem {
  entity: Entity;
  id: string;
  rejectionReason: string | null;
}

export const UNSYNCED_TOPICS: Topic[] = ['outbox', 'upload', 'scanDraft'];

export async function countUnsynced(db: Database): Promise<UnsyncedCounts> {
  const [row] = await db.values<[number, number, number, number]>(sql`select
    (select count(*) from ${outbox} where ${outbox.entity} != 'attachment' or ${outbox.id} not in (select id from ${uploads})),
    (select count(*) from ${uploads}),
    (select count(*) from ${scanDrafts}),
    (select exists (select 1 from ${routePoints}))`);
  const [recordCount, fileCount, scanDraftCount, routeCount] = row ?? [0, 0, 0, 0];
  return { recordCount, fileCount, scanDraftCount, routeCount };
}

export function hasUnsyncedData(counts: UnsyncedCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}

export async function listRejectedItems(db: Database): Promise<RejectedItem[]> {
  const records = await db.select().from(outbox).where(isNotNull(outbox.rejectionReason));
  const files = await db.select().from(uploads).where(isNotNull(uploads.rejectionReason));
  return [...records, ...files];
}
