import type { Entity, RecordOf } from '@roadtally/domain/records/entities';
import { and, type Column, eq, getTableColumns, isNotNull, type Placeholder, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from './client';
import { defineEntityQueries } from './prepared-queries';
import { RECORD_TABLES } from './record-tables';

// PostgreSQL plans an unnamed statement on every run. A plan cached for a small table would scan a large one.
const UNNAMED_STATEMENT = '';

function getRecordColumns(entity: Entity): Record<string, PgColumn> {
  const { userId: _userId, syncVersion: _syncVersion, ...columns } = getTableColumns(RECORD_TABLES[entity]);
  return columns;
}

export function matchAny(column: Column, ids: string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

export function matchIds(entity: Entity, ids: string[] | Placeholder): SQL {
  return matchAny(RECORD_TABLES[entity].id, ids);
}

/** Selects the user's records that match `condition`, tombstones included. */
export async function selectRecords<Name extends Entity>(
  db: Database,
  entity: Name,
  userId: string,
  condition?: SQL,
): Promise<RecordOf<Name>[]> {
  const table = RECORD_TABLES[entity as Entity];
  const records = await db
    .select(getRecordColumns(entity))
    .from(table)
    .where(and(eq(table.userId, userId), condition));
  return records as RecordOf<Name>[];
}

const SELECT_BY_IDS_QUERIES = defineEntityQueries((db, entity) => {
  const table = RECORD_TABLES[entity];
  return db
    .select(getRecordColumns(entity))
    .from(table)
    .where(and(eq(table.userId, sql.placeholder('userId')), matchIds(entity, sql.placeholder('ids'))))
    .prepare(UNNAMED_STATEMENT);
});

export async function selectRecordsByIds(
  db: Database,
  entity: Entity,
  userId: string,
  ids: string[],
): Promise<RecordOf<Entity>[]> {
  const records: object[] = await SELECT_BY_IDS_QUERIES[entity](db).execute({ userId, ids });
  return records as RecordOf<Entity>[];
}

export async function selectDeletedIds(db: Database, entity: Entity, userId: string, ids: string[]): Promise<string[]> {
  const table = RECORD_TABLES[entity];
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.userId, userId), matchIds(entity, ids), isNotNull(table.deletedAt)));
  return rows.map((row) => row.id);
}
