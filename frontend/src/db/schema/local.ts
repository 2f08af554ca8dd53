import type { Entity } from '@roadtally/domain/records/entities';
import type { FileEntity } from '@roadtally/domain/sync/protocol';
import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One entry per record whose current version the server has not acknowledged. */
export const outbox = sqliteTable(
  'outbox',
  {
    entity: text().$type<Entity>().notNull(),
    id: text().notNull(),
    updatedAt: text().notNull(),
    rejectionReason: text(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.id] })],
);

/** One entry per file that awaits upload. `id` is the owning record's id. */
export const uploads = sqliteTable('uploads', {
  id: text().primaryKey(),
  entity: text().$type<FileEntity>().notNull(),
  rejectionReason: text(),
});

/** JSON values that belong to this phone and never sync. */
export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
