import { REPLY_KINDS } from '@roadtally/domain/records/chat';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../record-columns';

export const chatMessages = sqliteTable('chat_messages', {
  ...recordColumns,
  role: text({ enum: ['user', 'assistant'] }).notNull(),
  text: text().notNull(),
  kind: text({ enum: REPLY_KINDS }),
});
