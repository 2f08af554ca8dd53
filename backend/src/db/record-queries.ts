import type { Entity, RecordOf } from '@roadtally/domain/records/entities';
import { and, eq, getTableColumns, isNotNull, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Database } from './client';
import { RECORD_TABLES } from './record-tables';

export function matchIds(entity: Entity, ids: string[]): SQL {
  return sql`${RECORD_TABLES[entity].id} = any(${sql.param(ids)}::uuid[])`;
}

/** Selects the user's records that match `condition`, tombstones included. */
export async function selectRecords<Name extends Entity>(
  db: Database,
  entity: Name,
  userId: string,
  condition?: SQL,
): Promise<RecordOf<Name>[]> {
  const table = RECORD_TABLES[entity as Entity];
  const { userId: _userId, syncVersion: _syncVersion, ...fields } = getTableColumns(table);
  const records = await db
    .select(fields)
    .from(table)
    .where(and(eq(table.userId, userId), condition));
  return records as RecordOf<Name>[];
}

export async function selectDeletedIds(db: Database, entity: Entity, userId: string, ids: string[]): Promise<string[]> {
  const table = RECORD_TABLES[entity];
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.userId, userId), matchIds(entity, ids), isNotNull(table.deletedAt)));
  return rows.map((row) => row.id);
}

/** Inserts or replaces `rows`. One JSON parameter is much faster to build and bind than a VALUES list. */
export async function upsertRows(
  db: Database,
  entity: Entity,
  rows: (RecordOf<Entity> & { userId: string; syncVersion: number })[],
): Promise<void> {
  const table = RECORD_TABLES[entity];
  const columns = Object.entries(getTableColumns(table));
  const columnDefinitions = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join(', ');
  const columnNames = columns.map(([field]) => `"${toSnakeCase(field)}"`);
  const assignments = columnNames.map((name) => `${name} = excluded.${name}`).join(', ');

  await db.execute(sql`
    insert into ${table} (${sql.raw(columnNames.join(', '))})
    select * from json_to_recordset(${JSON.stringify(rows)}) as incoming(${sql.raw(columnDefinitions)})
    on conflict (user_id, id) do update set ${sql.raw(assignments)}`);
}
