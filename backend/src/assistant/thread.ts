import {
  type AssistantReply,
  type ChatMessage,
  DAILY_QUESTION_LIMIT,
  MAX_MESSAGE_LENGTH,
} from '@roadtally/domain/records/chat';
import { createDeterministicId } from '@roadtally/domain/records/deterministic-id';
import { millisecondsInDay } from 'date-fns/constants';
import { and, desc, eq, gt, max, ne } from 'drizzle-orm';

import type { Database } from '../db/client';
import { matchIds, selectRecords } from '../db/record-queries';
import { users } from '../db/schema/accounts';
import { chatMessages } from '../db/schema/chat';
import { appendServerRecords } from '../services/sync/server-writes';
import { answerQuestion, type QuestionRequest } from './answer-question';
import { describeDailyLimit } from './wording/rejections';

type MessageContent = Pick<ChatMessage, 'id' | 'role' | 'text' | 'kind'>;

/** The limit covers the last 24 hours, so it does not depend on the time zone that a request claims. */
async function findLimitReply(db: Database, userId: string, now: Date): Promise<AssistantReply | null> {
  const windowStart = new Date(now.getTime() - millisecondsInDay).toISOString();
  const [oldestCounted] = await db
    .select({ createdAt: chatMessages.createdAt })
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.userId, userId),
        gt(chatMessages.createdAt, windowStart),
        eq(chatMessages.role, 'assistant'),
        ne(chatMessages.kind, 'limit'),
      ),
    )
    .orderBy(desc(chatMessages.createdAt))
    .offset(DAILY_QUESTION_LIMIT - 1)
    .limit(1);
  if (oldestCounted === undefined) return null;
  return describeDailyLimit(new Date(Date.parse(oldestCounted.createdAt) + millisecondsInDay), now);
}

/** Stamps strictly increasing `createdAt` values, by which phones order the thread. */
async function appendMessages(tx: Database, userId: string, contents: MessageContent[], now: Date): Promise<void> {
  const [newest] = await tx
    .select({ createdAt: max(chatMessages.createdAt) })
    .from(chatMessages)
    .where(eq(chatMessages.userId, userId));
  const firstMs = Math.max(now.getTime(), newest?.createdAt ? Date.parse(newest.createdAt) + 1 : 0);
  const messages = contents.map((content, index) => {
    const createdAt = new Date(firstMs + index).toISOString();
    return { ...content, createdAt, updatedAt: createdAt, deletedAt: null };
  });
  await appendServerRecords(tx, userId, 'chatMessage', messages);
}

/** A longer message would fail validation on the phone. It is cut between lines, so no figure is cut. */
function truncateAnswer(answer: string): string {
  if (answer.length <= MAX_MESSAGE_LENGTH) return answer;
  return `${answer.slice(0, answer.lastIndexOf('\n', MAX_MESSAGE_LENGTH - 2))}\n…`;
}

/** Answers within the daily limit and stores both messages. A repeated `questionId` returns the stored reply. */
export async function askQuestion(db: Database, request: QuestionRequest, questionId: string): Promise<AssistantReply> {
  const { user, question, now } = request;
  const replyId = createDeterministicId(`reply:${questionId}`);
  // Computed before the transaction, so that the user's row lock does not delay their sync.
  const candidate = (await findLimitReply(db, user.id, now)) ?? (await answerQuestion(db, request));

  return db.transaction(async (tx) => {
    // The lock makes counting and storing atomic across requests and processes.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, user.id)).for('no key update');
    const [stored] = await selectRecords(tx, 'chatMessage', user.id, matchIds('chatMessage', [replyId]));
    if (stored?.kind) return { kind: stored.kind, answer: stored.text };

    const reply = (await findLimitReply(tx, user.id, now)) ?? candidate;
    const messages: MessageContent[] = [
      // A derived id cannot name, and so overwrite, an earlier reply.
      { id: createDeterministicId(`question:${questionId}`), role: 'user', text: question, kind: null },
      { id: replyId, role: 'assistant', text: truncateAnswer(reply.answer), kind: reply.kind },
    ];
    await appendMessages(tx, user.id, messages, now);
    return reply;
  });
}
