import { z } from 'zod';

import { baseRecordSchema, createTextSchema } from './fields';

export const chatMessageSchema = baseRecordSchema.extend({
  role: z.enum(['user', 'assistant']),
  text: createTextSchema(1, 20_000),
});

export type ChatMessage = z.infer<typeof chatMessageSchema>;
