import { Client, escapeIdentifier } from 'pg';
import { expect, onTestFinished } from 'vitest';

import { replaceDatabaseName } from '../../dev/server/databases';
import { waitUntil } from './sync-steps';

/** Opens a connection that closes when the current test ends. */
export async function connectClient(databaseUrl: string) {
  const client = new Client(databaseUrl);
  // A test may drop this connection together with the server's.
  client.on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Locks the user's row, so that a push stays in progress until `release` is called. */
export async function lockAccount(databaseUrl: string, userId: string) {
  const client = await connectClient(databaseUrl);
  await client.query('begin');
  await client.query('select from users where id = $1 for update', [userId]);
  const blockedLocksQuery = 'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';

  return {
    waitForBlockedQuery: () =>
      waitUntil(async () => expect((await client.query(blockedLocksQuery)).rowCount).not.toBe(0)),
    release: () => client.query('rollback'),
  };
}

/** Drops the connections of one test database and refuses new ones, until the returned function is called. */
export async function startDatabaseOutage(databaseUrl: string) {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  const allowConnections = (isAllowed: boolean) =>
    client.query(`alter database ${escapeIdentifier(databaseName)} allow_connections ${isAllowed}`);

  await allowConnections(false);
  await client.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and backend_type = 'client backend'",
    [databaseName],
  );
  return () => allowConnections(true);
}
