import { REPLY_KINDS } from '@roadtally/domain/records/chat';
import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { createRecordIndexes, recordColumns } from '../record-columns';

export const chatMessages = pgTable(
  'chat_messages',
  {
    ...recordColumns,
    role: text({ enum: ['user', 'assistant'] }).notNull(),
    text: text().notNull(),
    kind: text({ enum: REPLY_KINDS }),
  },
  (table) => [...createRecordIndexes(table), index().on(table.userId, table.createdAt)],
);
