import { sql } from 'drizzle-orm';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { ApiError } from '../../errors';

export function createHealthRouter({ db }: AppContext): Router {
  return Router().get('/health', async (_request, response) => {
    await db.execute(sql`select 1`).catch(() => {
      throw new ApiError(503, 'database_unavailable', 'The database is not responding.');
    });
    response.json({ status: 'ok' });
  });
}
