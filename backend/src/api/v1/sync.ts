import { MAX_PUSH_BYTES, MAX_PUSH_CHANGES } from '@roadtally/domain/sync/protocol';
import { Router } from 'express';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { pullChanges } from '../../services/sync/pull';
import { pushChanges } from '../../services/sync/push';
import { getSession } from '../authentication';
import { parseJsonBody } from '../body-parsers';

const pushSchema = z.object({ changes: z.array(z.unknown()).max(MAX_PUSH_CHANGES) });
const pullSchema = z.object({ since: z.coerce.number().int().min(0).default(0) });

export function createSyncRouter(context: AppContext): Router {
  const router = Router();

  router.post('/sync/push', parseJsonBody(MAX_PUSH_BYTES), async (request, response) => {
    response.json(await pushChanges(context, getSession(response).user, pushSchema.parse(request.body).changes));
  });

  router.get('/sync/pull', async (request, response) => {
    response.json(await pullChanges(context.db, getSession(response), pullSchema.parse(request.query).since));
  });

  return router;
}
