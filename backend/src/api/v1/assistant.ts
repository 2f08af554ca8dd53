import { randomUUID } from 'node:crypto';

import { MAX_QUESTION_LENGTH } from '@roadtally/domain/records/chat';
import { createTextSchema, idSchema } from '@roadtally/domain/records/fields';
import { Router } from 'express';
import { z } from 'zod';

import { askQuestion } from '../../assistant/thread';
import type { AppContext } from '../../context';
import { getSession } from '../authentication';
import { parseJsonBody } from '../body-parsers';

function isAcceptedByIntl(locale: string, timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat(locale, { timeZone });
    return true;
  } catch {
    return false;
  }
}

const questionSchema = z.object({
  question: createTextSchema(1, MAX_QUESTION_LENGTH),
  timeZone: z
    .string()
    .trim()
    .refine((timeZone) => isAcceptedByIntl('en', timeZone), 'Expected an IANA time zone, such as America/Chicago'),
  locale: z
    .string()
    .trim()
    .refine((locale) => isAcceptedByIntl(locale, 'UTC'), 'Expected a BCP 47 language tag, such as en-GB')
    .default('en-US'),
  questionId: idSchema.default(() => randomUUID()),
});

export function createAssistantRouter({ db }: AppContext): Router {
  const router = Router();

  router.post('/assistant/questions', parseJsonBody(), async (request, response) => {
    const { questionId, ...fields } = questionSchema.parse(request.body);
    response.json(await askQuestion(db, { ...fields, user: getSession(response).user, now: new Date() }, questionId));
  });

  return router;
}
