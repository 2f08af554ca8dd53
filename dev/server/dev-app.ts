import { createApp } from '@roadtally/backend/app';
import type { Config } from '@roadtally/backend/config';
import type { AppContext } from '@roadtally/backend/context';
import cors from 'cors';
import express, { type Express } from 'express';

import type { Inbox } from './inbox';

const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The production app, plus CORS for the preview, the inbox, and optionally an exported preview to serve. */
export function createDevApp(context: AppContext, config: Config, inbox: Inbox, previewDirectory?: string): Express {
  const app = express();
  app.use(cors({ origin: LOCAL_ORIGIN, maxAge: 3600 }));
  app.get('/dev/mail', (_request, response) => response.json(inbox.messages));
  if (previewDirectory !== undefined) app.use(express.static(previewDirectory));
  return app.use(createApp(context, config));
}
