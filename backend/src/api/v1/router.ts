import { Router } from 'express';

import type { AppContext } from '../../context';
import { requireSession } from '../authentication';
import { createAccountRouter } from './account';
import { createAssistantRouter } from './assistant';
import { createExtractionsRouter } from './extractions';
import { createHealthRouter } from './health';
import { createMediaRouter } from './media';
import { createReportsRouter } from './reports';
import { createSignInRouter } from './sign-in';
import { createSubscriptionRouter } from './subscription';
import { createSyncRouter } from './sync';

export function createV1Router(context: AppContext): Router {
  return Router().use(
    createHealthRouter(context),
    createSignInRouter(context),
    // Every router below requires a session.
    requireSession(context),
    createSyncRouter(context),
    createAccountRouter(context),
    createMediaRouter(context),
    createExtractionsRouter(context),
    createReportsRouter(context),
    createAssistantRouter(context),
    createSubscriptionRouter(context),
  );
}
