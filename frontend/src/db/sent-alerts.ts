import { createDeterministicId } from '@roadtally/domain/records/deterministic-id';
import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { sentAlerts } from './schema/planning';
import type { Writer } from './writer';

export async function readSentKeys(db: Database): Promise<Set<string>> {
  // One JSON value crosses the native bridge faster than a row per key.
  const [row] = await db.select({ keysJson: sql<string>`json_group_array(${sentAlerts.key})` }).from(sentAlerts);
  return new Set(JSON.parse(row?.keysJson ?? '[]') as string[]);
}

/** Returns false when this phone or another one already recorded `key`. */
export function recordSentAlert(writer: Writer, key: string): Promise<boolean> {
  const timestamp = writer.now.toISOString();
  return writer.insertIfAbsent('sentAlert', {
    id: createDeterministicId(key),
    key,
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
  });
}
