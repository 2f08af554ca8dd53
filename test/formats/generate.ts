// Writes a phone store and a PostgreSQL dump in the current format. It needs pg_dump; the tests do not.
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { appendServerRecords } from '@roadtally/backend/services/sync/server-writes';

import { callApi } from '../support/api';
import { buildChange, buildOnboardingChanges } from '../support/builders';
import { createTestPhone, insertChanges, openTestConnection } from '../support/test-phone';
import { startTestServer, type TestServer } from '../support/test-server';
import { buildQueuedChange, buildSyncedChanges, FIXTURE_CREDENTIALS } from './fixture-data';

// Comments, blank lines, psql commands, and settings that depend on the PostgreSQL version.
const OMITTED_LINES = /^(--.*|\\.*|SET .*|)\n/gm;

/** Fills an account through a phone and returns the phone's database file. */
async function populateAccount(server: TestServer) {
  const { token, user } = (await callApi(server.url, 'POST', '/auth/sign-up', { body: FIXTURE_CREDENTIALS })).body;
  const message = buildChange('chatMessage', { role: 'user', text: 'Net this week?' });
  await appendServerRecords(server.context.db, user.id, message.entity, [message.record]);

  const connection = await openTestConnection();
  // Each table and index takes at least one page.
  await connection.execute('pragma page_size = 512', []);
  const phone = await createTestPhone({ serverUrl: server.url, token }, { connection });
  await insertChanges(phone.store, [...buildOnboardingChanges(user.id), ...buildSyncedChanges()]);
  await phone.sync();
  await insertChanges(phone.store, [buildQueuedChange()]);
  return connection.exportFile();
}

function dumpDatabase(databaseUrl: string) {
  const options = ['--inserts', '--no-owner', '--no-privileges', '--exclude-table-data=sessions|rate_limits'];
  return execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' }).replace(OMITTED_LINES, '');
}

const formatNumber = process.argv[2] ?? '';
if (!/^\d+$/.test(formatNumber)) throw new Error('Usage: npx tsx test/formats/generate.ts FORMAT_NUMBER');
const outputDirectory = join(import.meta.dirname, `format-${formatNumber}`);

const server = await startTestServer();
try {
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(join(outputDirectory, 'store.db'), await populateAccount(server));
  await writeFile(join(outputDirectory, 'database.sql'), dumpDatabase(server.config.DATABASE_URL));
} finally {
  await server.close();
}
