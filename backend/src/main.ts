import { createAdapters } from './adapters';
import { exitOnStartupError, readConfig } from './config';
import { startServer } from './server';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const server = await startServer(config, createAdapters(config));
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => void server.close().then(() => process.exit(0)));
  }
  server.context.logger.info({ port: server.port }, 'Listening');
}

main().catch(exitOnStartupError);
