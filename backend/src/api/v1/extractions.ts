import { Router } from 'express';

import type { AppContext } from '../../context';

export function createExtractionsRouter(_context: AppContext): Router {
  return Router();
}
