import { idSchema } from '@roadtally/domain/records/fields';
import { Router } from 'express';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { readMediaFile, saveMediaFile } from '../../services/media/media-files';
import { getSession } from '../authentication';
import { getUploadedFile, parseFileBody } from '../body-parsers';

const paramsSchema = z.object({ id: idSchema });

export function createMediaRouter(context: AppContext): Router {
  const router = Router();

  router.put('/media/:id', parseFileBody('file'), async (request, response) => {
    const { id } = paramsSchema.parse(request.params);
    await saveMediaFile(context, getSession(response).user.id, id, getUploadedFile(request));
    response.json({ storageKey: id });
  });

  router.get('/media/:id', async (request, response) => {
    const { id } = paramsSchema.parse(request.params);
    const { mime, content } = await readMediaFile(context, getSession(response).user.id, id);
    response.attachment().type(mime).send(content);
  });

  return router;
}
