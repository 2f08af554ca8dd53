import { text } from 'drizzle-orm/sqlite-core';

/** The columns of every synced table. Instants are UTC ISO strings, which sort chronologically. */
export const recordColumns = {
  id: text().primaryKey(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  deletedAt: text(),
};
