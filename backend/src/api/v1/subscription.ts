import { Router } from 'express';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { setProStatus } from '../../services/subscription';
import { getSession } from '../authentication';
import { parseJsonBody } from '../body-parsers';

const purchaseSchema = z.object({ receipt: z.string().min(1) });

export function createSubscriptionRouter({ db, purchaseChecker }: AppContext): Router {
  const router = Router();
  if (purchaseChecker === undefined) return router;

  return router.post('/subscription/purchases', parseJsonBody(), async (request, response) => {
    const { user } = getSession(response);
    const status = await purchaseChecker.checkReceipt(user.id, purchaseSchema.parse(request.body).receipt);
    await setProStatus(db, user.email, status);
    response.json({ user: { ...user, ...status } });
  });
}
