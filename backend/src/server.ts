import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp } from './app';
import { type Config, StartupError } from './config';
import type { Adapters, AppContext } from './context';
import { connectDatabase } from './db/client';
import { migrateDatabase } from './db/migrate';
import { startCleanup } from './services/cleanup';
import { createRateLimiter } from './services/rate-limiter';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  context: AppContext;
  /** Stops accepting connections, lets running requests finish, then releases resources. */
  close: () => Promise<void>;
}

async function drainConnections(httpServer: Server): Promise<void> {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const forceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(forceTimer);
}

export async function startServer(
  config: Config,
  adapters: Adapters,
  createListener: (context: AppContext, config: Config) => RequestListener = createApp,
): Promise<RunningServer> {
  const { db, pool } = await connectDatabase(config.DATABASE_URL, adapters.logger);
  await migrateDatabase(pool);
  const context: AppContext = { ...adapters, db, rateLimiter: createRateLimiter(pool) };

  const httpServer = createServer(createListener(context, config)).listen(config.PORT);
  await once(httpServer, 'listening').catch((cause: unknown) => {
    throw new StartupError(`Cannot listen on port ${config.PORT}: stop the process that uses it or set PORT.`, {
      cause,
    });
  });
  const stopCleanup = startCleanup(context);

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    close: async () => {
      await drainConnections(httpServer);
      await adapters.photoReader.close();
      await stopCleanup();
      await pool.end();
    },
  };
}
