import express, { type Express } from 'express';
import helmet from 'helmet';

import { createErrorHandler } from './api/error-handler';
import { createV1Router } from './api/v1/router';
import type { Config } from './config';
import type { AppContext } from './context';
import { ApiError } from './errors';

export function createApp(context: AppContext, config: Config): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY || false);
  app.set('etag', false);
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use('/api/v1', createV1Router(context));
  app.use(() => {
    throw new ApiError(404, 'not_found', 'No such route.');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
