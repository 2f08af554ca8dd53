import { Router } from 'express';

import type { AppContext } from '../../context';

export function createAssistantRouter(_context: AppContext): Router {
  return Router();
}
