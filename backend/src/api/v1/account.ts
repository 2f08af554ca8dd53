import { emailCodeSchema, MAX_PASSWORD_LENGTH, newPasswordSchema } from '@roadtally/domain/input/credentials';
import { Router } from 'express';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { deleteAccount } from '../../services/account-deletion';
import { confirmEmail } from '../../services/auth/code-sign-in';
import { setPassword } from '../../services/auth/passwords';
import { endSession, renewSession } from '../../services/auth/sessions';
import { createIpAddressLimit, getBearerToken, getSession } from '../authentication';
import { parseJsonBody } from '../body-parsers';

const confirmEmailSchema = z.object({ code: emailCodeSchema });
const setPasswordSchema = z.object({
  password: newPasswordSchema,
  currentPassword: z.string().max(MAX_PASSWORD_LENGTH).optional(),
});

export function createAccountRouter(context: AppContext): Router {
  const router = Router();
  const limitByIpAddress = createIpAddressLimit(context);

  router.post('/auth/refresh', async (request, response) => {
    const session = getSession(response);
    await renewSession(context.db, session);
    response.json({ token: getBearerToken(request), user: session.user });
  });

  router.post('/auth/sign-out', async (_request, response) => {
    await endSession(context.db, getSession(response));
    response.json({ ok: true });
  });

  router.post('/auth/confirm-email', limitByIpAddress, parseJsonBody(), async (request, response) => {
    const { code } = confirmEmailSchema.parse(request.body);
    response.json({ user: await confirmEmail(context.db, getSession(response).user, code) });
  });

  router.post('/auth/password', limitByIpAddress, parseJsonBody(), async (request, response) => {
    response.json({ user: await setPassword(context, getSession(response), setPasswordSchema.parse(request.body)) });
  });

  router.delete('/account', async (_request, response) => {
    await deleteAccount(context, getSession(response).user);
    response.json({ ok: true });
  });

  return router;
}
