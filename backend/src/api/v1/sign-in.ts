import {
  emailCodeSchema,
  emailSchema,
  MAX_PASSWORD_LENGTH,
  newPasswordSchema,
} from '@roadtally/domain/input/credentials';
import { Router } from 'express';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { signInWithCode } from '../../services/auth/code-sign-in';
import { sendEmailCode } from '../../services/auth/email-codes';
import { signInWithPassword, signUpWithPassword } from '../../services/auth/passwords';
import { createIpAddressLimit } from '../authentication';
import { parseJsonBody } from '../body-parsers';

const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
const signInSchema = z.object({ email: emailSchema, password: z.string().max(MAX_PASSWORD_LENGTH) });
const requestCodeSchema = z.object({ email: emailSchema });
const verifyCodeSchema = z.object({ email: emailSchema, code: emailCodeSchema });

export function createSignInRouter(context: AppContext): Router {
  const router = Router();
  const limitByIpAddress = createIpAddressLimit(context);

  router.post('/auth/sign-up', limitByIpAddress, parseJsonBody(), async (request, response) => {
    response.json(await signUpWithPassword(context, signUpSchema.parse(request.body)));
  });

  router.post('/auth/sign-in', limitByIpAddress, parseJsonBody(), async (request, response) => {
    response.json(await signInWithPassword(context, signInSchema.parse(request.body)));
  });

  router.post('/auth/request-code', limitByIpAddress, parseJsonBody(), async (request, response) => {
    await sendEmailCode(context, requestCodeSchema.parse(request.body).email);
    response.json({ ok: true });
  });

  router.post('/auth/verify-code', limitByIpAddress, parseJsonBody(), async (request, response) => {
    const { email, code } = verifyCodeSchema.parse(request.body);
    response.json(await signInWithCode(context.db, email, code));
  });

  return router;
}
