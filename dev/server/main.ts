import { once } from 'node:events';

import { createAdapters } from '@roadtally/backend/adapters';
import { exitOnStartupError, StartupError } from '@roadtally/backend/config';
import { startServer } from '@roadtally/backend/server';

import { DEMO_CREDENTIALS, seedDemoAccount } from '../demo/seed-demo-account';
import { spawnExpo } from '../scripts/expo-cli';
import { createDatabaseIfMissing } from './databases';
import { createDevApp } from './dev-app';
import { DEFAULT_SETTINGS, readDevConfig } from './dev-config';
import { startInbox } from './inbox';
import { localPurchaseChecker } from './local-purchase-checker';

const PREVIEW_PORT = '8081';

async function main(): Promise<void> {
  const config = readDevConfig();
  await createDatabaseIfMissing(config.DATABASE_URL);

  const inboxPort = Number(new URL(DEFAULT_SETTINGS.SMTP_URL).port);
  const inbox = await startInbox(config.SMTP_URL === DEFAULT_SETTINGS.SMTP_URL ? inboxPort : 0).catch(
    (cause: unknown) => {
      throw new StartupError(`Cannot listen on port ${inboxPort}: stop the process that uses it or set SMTP_URL.`, {
        cause,
      });
    },
  );
  const adapters = { ...createAdapters(config), purchaseChecker: localPurchaseChecker };
  const server = await startServer(config, adapters, (context) => createDevApp(context, config, inbox));
  await seedDemoAccount(server.context);

  const expo = spawnExpo('dev', ['start', '--web', '--port', PREVIEW_PORT], {
    BROWSER: 'none',
    EXPO_PUBLIC_DEV_API_PORT: String(server.port),
  });
  console.log(`\nApp    http://localhost:${PREVIEW_PORT}\nAPI    http://localhost:${server.port}/api/v1`);
  console.log(`Login  ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}\n`);

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
  await once(expo, 'exit');
  await Promise.all([server.close(), inbox.close()]);
  process.exit(expo.exitCode ?? 0);
}

main().catch(exitOnStartupError);
