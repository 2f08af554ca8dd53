import { TZDate } from '@date-fns/tz';
import type { DisplaySettings } from '@roadtally/domain/records/account';
import type { AssistantReply } from '@roadtally/domain/records/chat';
import { min } from 'date-fns/min';

import type { Database } from '../db/client';
import { parseQuestion } from './parse/parse-question';
import { getDayRange } from './periods/date-ranges';
import { QuestionError } from './question-error';
import { runQuery } from './run-query';
import { loadAccountSummary } from './summary/account-summary';
import { createFormatter } from './wording/formatter';
import { describeRejection } from './wording/rejections';

export interface QuestionRequest {
  user: DisplaySettings & { id: string };
  question: string;
  timeZone: string;
  locale: string;
  now: Date;
}

/** Answers from the user's records. It stores nothing and does not apply the daily limit. */
export async function answerQuestion(db: Database, request: QuestionRequest): Promise<AssistantReply> {
  const { user, question, timeZone, locale, now } = request;
  const source = { db, userId: user.id, timeZone };
  const account = await loadAccountSummary(source);
  const today = new TZDate(now, timeZone);
  const firstDay = new TZDate(min([account.firstRecordAt ?? now, now]), timeZone);
  const allTime = { ...getDayRange(firstDay, today), label: 'in all your records' };

  try {
    const parsed = parseQuestion(question, { ...account, currency: user.currency, today, allTime });
    const distanceUnit = parsed.distanceUnit ?? user.distanceUnit;
    const formatter = createFormatter(locale, user, distanceUnit);
    const context = { ...source, account, today, allTime, distanceUnit, formatter };
    const { lines, notes = [] } = await runQuery(parsed.query, context);
    return { kind: 'answer', answer: [...lines, ...notes].join('\n') };
  } catch (error) {
    if (error instanceof QuestionError) return describeRejection(error);
    throw error;
  }
}
