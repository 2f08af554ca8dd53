import { type AssistantReply, DAILY_QUESTION_LIMIT, EXAMPLE_QUESTIONS } from '@roadtally/domain/records/chat';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { QuestionError, QuestionErrorCode } from '../question-error';

const EXAMPLE_COUNT = 3;
const REFUSAL = [
  "I can't advise on that.",
  'Roadtally is an independent record of what you enter. It is not tied to any platform and gives no financial, tax, accounting, legal or investment advice.',
  'I can tell you what your own records show.',
].join('\n');

const EXPLANATIONS: Record<Exclude<QuestionErrorCode, 'advice'>, (phrase: string) => string> = {
  unknownWord: (phrase) =>
    `I didn't understand “${phrase}” here, and it isn't one of your platforms, categories or goals.`,
  notRecorded: (phrase) => `Your records have no separate figure for “${phrase}”.`,
  unsupported: () => "I didn't fully understand that, so I won't guess. Ask one thing at a time.",
  ambiguousName: (phrase) =>
    `“${phrase}” can mean more than one thing. Add “platform”, “category” or “goal” after a name.`,
  ambiguousDate: (phrase) => `“${phrase}” can be read day first or month first. Write the month as a word.`,
  invalidDate: (phrase) => `“${phrase}” doesn't match the calendar. Check the date.`,
  future: () => "That's in the future, and I only know what you've recorded.",
  limitOrGoal: (name) => `“${name}” can mean a limit or a goal. Add “limit”, or use the goal's full name.`,
  otherLimitPeriod: (kind) => `You have a ${kind}ly limit for that, so ask about one ${kind}.`,
  expensesByPlatform: () => "Expenses are recorded by category, not by platform, so I can't split them that way.",
};

export function describeRejection({ code, phrase }: QuestionError): AssistantReply {
  if (code === 'advice') return { kind: 'refusal', answer: REFUSAL };
  const examples = EXAMPLE_QUESTIONS.slice(0, EXAMPLE_COUNT).map((question) => `• ${question}`);
  return { kind: 'unknown', answer: [EXPLANATIONS[code](phrase), 'You can ask, for example:', ...examples].join('\n') };
}

export function describeDailyLimit(nextQuestionAt: Date, now: Date): AssistantReply {
  const delay = formatDistanceStrict(nextQuestionAt, now, { roundingMethod: 'ceil' });
  return {
    kind: 'limit',
    answer: `You've reached the limit of ${DAILY_QUESTION_LIMIT} questions a day.\nYou can ask again in ${delay}. Home and the Ledger show the same figures.`,
  };
}
