import {
  bigint,
  type ExtraConfigColumn,
  index,
  type PgTableExtraConfigValue,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from './column-types';
import { users } from './schema/accounts';

/** The columns of every synced table. */
export const recordColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
  syncVersion: bigint({ mode: 'number' }).notNull(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
  deletedAt: instant(),
};

export function createRecordIndexes(
  table: Record<'userId' | 'id' | 'syncVersion', ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [primaryKey({ columns: [table.userId, table.id] }), index().on(table.userId, table.syncVersion)];
}
