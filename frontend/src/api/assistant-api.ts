import { type AssistantReply, assistantReplySchema } from '@roadtally/domain/records/chat';

import type { ApiClient } from './client';

interface QuestionRequest {
  /** Makes a retry idempotent. */
  questionId: string;
  question: string;
  timeZone: string;
  locale: string;
}

export function postQuestion(api: ApiClient, data: QuestionRequest): Promise<AssistantReply> {
  return api.request({ method: 'POST', url: '/assistant/questions', data }, assistantReplySchema);
}
