import { z } from 'zod';

import { baseRecordSchema, createTextSchema, makeOptional } from './fields';

export const MAX_QUESTION_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 20_000;
export const DAILY_QUESTION_LIMIT = 30;
export const REPLY_KINDS = ['answer', 'refusal', 'unknown', 'limit'] as const;

export const EXAMPLE_QUESTIONS = [
  'Which platform earned most last week?',
  'How much did I spend on fuel this month?',
  'What was my net profit per hour last month?',
  'Compare my income this week with last week',
  'How are my savings goals doing?',
];

export const assistantReplySchema = z.object({ kind: z.enum(REPLY_KINDS), answer: z.string() });

export const chatMessageSchema = baseRecordSchema.extend({
  role: z.enum(['user', 'assistant']),
  text: createTextSchema(1, MAX_MESSAGE_LENGTH),
  /** Null when `role` is 'user'. */
  kind: makeOptional(z.enum(REPLY_KINDS)),
});

export type AssistantReply = z.infer<typeof assistantReplySchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;
