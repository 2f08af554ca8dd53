import { bigserial, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts';

/** `id` is the id of the attachment or report that owns the file, and also its storage key. */
export const mediaFiles = pgTable(
  'media_files',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    mime: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** A retry queue that outlives the user row. A null `fileId` means all of the user's files. */
export const fileRemovals = pgTable('file_removals', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  userId: uuid().notNull(),
  fileId: uuid(),
});
