import { pgTable, text } from 'drizzle-orm/pg-core';

import { createRecordIndexes, recordColumns } from '../record-columns';

export const chatMessages = pgTable(
  'chat_messages',
  { ...recordColumns, role: text({ enum: ['user', 'assistant'] }).notNull(), text: text().notNull() },
  createRecordIndexes,
);
