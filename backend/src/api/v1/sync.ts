import { MAX_PUSH_BYTES, MAX_PUSH_CHANGES } from '@roadtally/domain/sync/protocol';
import { Router } from 'express';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { assertCheckpointExists } from '../../services/sync/checkpoints';
import { pullChanges } from '../../services/sync/pull';
import { pushChanges } from '../../services/sync/push';
import { getSession } from '../authentication';
import { parseJsonBody } from '../body-parsers';

const versionSchema = z.coerce.number().int().min(0).default(0);
const pushSchema = z.object({ changes: z.array(z.unknown()).max(MAX_PUSH_CHANGES), checkpoint: versionSchema });
const pullSchema = z.object({ since: versionSchema, checkpoint: versionSchema });

export function createSyncRouter(context: AppContext): Router {
  const router = Router();

  router.post('/sync/push', parseJsonBody(MAX_PUSH_BYTES), async (request, response) => {
    const session = getSession(response);
    const { changes, checkpoint } = pushSchema.parse(request.body);
    await assertCheckpointExists(context.db, session, checkpoint);
    response.json(await pushChanges(context, session.user, changes));
  });

  router.get('/sync/pull', async (request, response) => {
    const session = getSession(response);
    const { since, checkpoint } = pullSchema.parse(request.query);
    await assertCheckpointExists(context.db, session, checkpoint);
    response.json(await pullChanges(context.db, session, since));
  });

  return router;
}
