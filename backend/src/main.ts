import { createAdapters } from './adapters';
import { exitOnStartupError, readConfig } from './config';
import { startServer } from './server';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const server = await startServer(config, createAdapters(config));
  // The listeners stay installed: npm forwards a signal that the process has already received.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  server.context.logger.info({ port: server.port }, 'Listening');

  await stopSignal;
  await server.close();
  process.exit(0);
}

main().catch(exitOnStartupError);
