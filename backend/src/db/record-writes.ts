import type { Entity, RecordOf } from '@roadtally/domain/records/entities';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Database } from './client';
import { defineEntityQueries } from './prepared-queries';
import { RECORD_TABLES } from './record-tables';
import { syncCheckpoints, users } from './schema/accounts';

/** What to do with a record whose id is already stored. */
export type ConflictAction = 'skip' | 'replace';

export interface WriteResult {
  checkpoint: number;
  writtenCount: number;
}

interface WriteQuery {
  execute: (parameters: { userId: string; recordsJson: string; recordCount: number }) => Promise<WriteResult[]>;
}

const RECORD_COUNT = sql.placeholder('recordCount');
// Starting from the clock keeps a database that was restored from backup from issuing a version twice.
const NOW_MICROSECONDS = sql`(extract(epoch from clock_timestamp()) * 1000000)::bigint`;

/** One JSON parameter is much faster to build and bind than a VALUES list. */
function selectIncomingRows(entity: Entity): SQL {
  const columns = Object.entries(getTableColumns(RECORD_TABLES[entity]));
  const serverValues: Record<string, SQL> = {
    userId: sql`checkpoint.user_id`,
    syncVersion: sql`checkpoint.sync_version - ${RECORD_COUNT} + incoming.ordinality`,
  };
  const values = columns.map(([field]) => serverValues[field] ?? sql`incoming.${sql.identifier(field)}`);
  const definitions = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join(', ');
  return sql`select ${sql.join(values, sql`, `)} from checkpoint,
    rows from (json_to_recordset(${sql.placeholder('recordsJson')}) as (${sql.raw(definitions)}))
    with ordinality as incoming`;
}

function prepareWriteQuery(db: Database, entity: Entity, onConflict: ConflictAction): WriteQuery {
  const table = RECORD_TABLES[entity];
  const updatedUser = db.$with('updated_user').as(
    db
      .update(users)
      .set({ syncVersion: sql`greatest(${users.syncVersion} + 1, ${NOW_MICROSECONDS}) + ${RECORD_COUNT}` })
      .where(eq(users.id, sql.placeholder('userId')))
      .returning({ userId: users.id, syncVersion: users.syncVersion }),
  );
  const checkpoint = db
    .$with('checkpoint')
    .as(db.insert(syncCheckpoints).select(db.select().from(updatedUser)).returning());

  const insert = db.insert(table).select(selectIncomingRows(entity));
  const assignments = Object.keys(getTableColumns(table)).map(
    (field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`] as const,
  );
  const write =
    onConflict === 'skip'
      ? insert.onConflictDoNothing()
      : insert.onConflictDoUpdate({ target: [table.userId, table.id], set: Object.fromEntries(assignments) });
  const written = db.$with('written').as(write.returning({ id: table.id }));

  return db
    .with(updatedUser, checkpoint, written)
    .select({
      checkpoint: checkpoint.syncVersion,
      writtenCount: sql`(select count(*) from ${written})`.mapWith(Number),
    })
    .from(checkpoint)
    .prepare(`insert_or_${onConflict}_${entity}`);
}

const WRITE_QUERIES = {
  skip: defineEntityQueries((db, entity) => prepareWriteQuery(db, entity, 'skip')),
  replace: defineEntityQueries((db, entity) => prepareWriteQuery(db, entity, 'replace')),
};

/**
 * Writes `records` with the user's next versions, and stores the last version as a checkpoint, in one
 * statement. It locks the user's row until commit, so versions increase in commit order. Returns null
 * when the user does not exist.
 */
export async function insertRecords(
  db: Database,
  userId: string,
  entity: Entity,
  records: RecordOf<Entity>[],
  onConflict: ConflictAction,
): Promise<WriteResult | null> {
  const query = WRITE_QUERIES[onConflict][entity](db);
  const [result] = await query.execute({ userId, recordsJson: JSON.stringify(records), recordCount: records.length });
  return result ?? null;
}
