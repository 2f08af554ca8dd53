import { type NextFunction, type Request, type Response, Router } from 'express';

import type { AppContext } from '../../context';
import { createUnknownReportError, verifyReport } from '../../services/report-verification';
import { getSession } from '../authentication';

/** Express raises a URIError for invalid percent-encoding in `verifyCode`, before the route runs. */
function handleDecodingError(error: unknown, _request: Request, _response: Response, next: NextFunction): void {
  next(error instanceof URIError ? createUnknownReportError() : error);
}

export function createReportsRouter(context: AppContext): Router {
  const router = Router();

  router.get('/reports/{:verifyCode}/verification', async (request, response) => {
    const { verifyCode = '' } = request.params;
    response.json(await verifyReport(context.db, getSession(response).user.id, verifyCode, new Date()));
  });
  router.use('/reports', handleDecodingError);

  return router;
}
