import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createAdapters } from '@roadtally/backend/adapters';
import type { Adapters } from '@roadtally/backend/context';
import { createLogger } from '@roadtally/backend/logger';
import { startServer } from '@roadtally/backend/server';

import { createDatabase, dropDatabase, replaceDatabaseName } from '../../dev/server/databases';
import { createDevApp } from '../../dev/server/dev-app';
import { readDevConfig } from '../../dev/server/dev-config';
import { startInbox } from '../../dev/server/inbox';

/** Creates a temporary database, media directory and SMTP inbox, and the config that points to them. */
export async function createTestEnvironment() {
  const devConfig = readDevConfig();
  const databaseUrl = replaceDatabaseName(devConfig.DATABASE_URL, `roadtally_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabase(databaseUrl);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'roadtally-media-'));
  const inbox = await startInbox(0);

  return {
    config: { ...devConfig, DATABASE_URL: databaseUrl, PORT: 0, MEDIA_DIR: mediaDirectory, SMTP_URL: inbox.smtpUrl },
    inbox,
    dispose: () =>
      Promise.all([dropDatabase(databaseUrl), rm(mediaDirectory, { recursive: true, force: true }), inbox.close()]),
  };
}

/** Starts the real server in this process, with production adapters except for `adapters`. */
export async function startTestServer({
  adapters = {},
  previewDirectory,
}: { adapters?: Partial<Adapters>; previewDirectory?: string } = {}) {
  const { config, inbox, dispose } = await createTestEnvironment();
  const logLines: string[] = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const server = await startServer(config, { ...createAdapters(config, logger), ...adapters }, (context) =>
    createDevApp(context, config, inbox, previewDirectory),
  );

  return {
    url: `http://127.0.0.1:${server.port}`,
    context: server.context,
    config,
    inbox,
    logLines,
    close: async () => {
      await server.close();
      await dispose();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
