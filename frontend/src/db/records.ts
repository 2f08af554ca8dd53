import type { Entity, RecordOf } from '@roadtally/domain/records/entities';
import { CLEARABLE_LINKS, clearDeletedLinks } from '@roadtally/domain/sync/links';
import { and, type Column, eq, getTableColumns, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Database } from './database';
import { RECORD_TABLES } from './record-tables';

/** Like `inArray`, but with one bound parameter however many values there are. */
export function matchAny(column: Column, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Lists live records in creation order. Use it for small tables, or with a selective `condition`. */
export async function listRecords<Name extends Entity>(
  db: Database,
  entity: Name,
  condition?: SQL,
): Promise<RecordOf<Name>[]> {
  const table = RECORD_TABLES[entity as Entity];
  const records = await db
    .select()
    .from(table)
    .where(and(isNull(table.deletedAt), condition))
    .orderBy(table.createdAt, table.id);
  return records as RecordOf<Name>[];
}

/** Returns null when the record is missing or deleted. */
export async function findRecord<Name extends Entity>(
  db: Database,
  entity: Name,
  id: string | null | undefined,
): Promise<RecordOf<Name> | null> {
  if (id === null || id === undefined) return null;
  const [record] = await listRecords(db, entity, eq(RECORD_TABLES[entity as Entity].id, id));
  return record ?? null;
}

export async function listRecordsWithTombstones<Name extends Entity>(
  db: Database,
  entity: Name,
  ids: string[],
): Promise<RecordOf<Name>[]> {
  const table = RECORD_TABLES[entity as Entity];
  return (await db.select().from(table).where(matchAny(table.id, ids))) as RecordOf<Name>[];
}

export async function listDeletedIds(db: Database, entity: Entity, ids: string[]): Promise<string[]> {
  const table = RECORD_TABLES[entity];
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(and(matchAny(table.id, ids), isNotNull(table.deletedAt)));
  return rows.map((row) => row.id);
}

async function clearLinksTo(tx: Database, target: Entity, deletedIds: string[]): Promise<Entity[]> {
  const links = deletedIds.length === 0 ? [] : CLEARABLE_LINKS.filter((link) => link.target === target);
  for (const { entity, field } of links) {
    const column = sql.identifier(toSnakeCase(field));
    await tx.run(sql`update ${RECORD_TABLES[entity]} set ${column} = null
      where ${column} in (select value from json_each(${JSON.stringify(deletedIds)}))`);
  }
  return links.map((link) => link.entity);
}

/** Stores record versions as given and returns the entities affected. Only the writer and pull call it. */
export async function putRecords(tx: Database, entity: Entity, records: RecordOf<Entity>[]): Promise<Entity[]> {
  const table = RECORD_TABLES[entity];
  const rows = await clearDeletedLinks(entity, records, (target, ids) => listDeletedIds(tx, target, ids));
  const fields = Object.keys(getTableColumns(table));
  const columnNames = fields.map((field) => `"${toSnakeCase(field)}"`).join(', ');
  const columnValues = fields.map((field) => `value ->> '${field}'`).join(', ');

  // One JSON parameter crosses the native bridge much faster than a parameter per value.
  await tx.run(sql`insert or replace into ${table} (${sql.raw(columnNames)})
    select ${sql.raw(columnValues)} from json_each(${JSON.stringify(rows)})`);

  const deletedIds = records.filter((record) => record.deletedAt !== null).map((record) => record.id);
  return [entity, ...(await clearLinksTo(tx, entity, deletedIds))];
}
