import { Router } from 'express';

import type { AppContext } from '../../context';

export function createReportsRouter(_context: AppContext): Router {
  return Router();
}
