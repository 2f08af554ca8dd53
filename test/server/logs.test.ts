import type { MailMessage } from '@roadtally/backend/services/mailer';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { createAccount, createCredentials } from '../support/api';
import { buildChange, buildIncome } from '../support/builders';
import { startTestServer } from '../support/test-server';

const refusedMessages: MailMessage[] = [];
const mailer = {
  sendMail: async (message: MailMessage) => {
    refusedMessages.push(message);
    throw new Error(`550 Refused: ${message.to} ${message.text}`);
  },
};
const server = await startTestServer({ adapters: { mailer } });
const account = await createAccount(server.url);
afterAll(server.close);

beforeEach(() => {
  server.logLines.length = 0;
});

/** Runs `statement` now and `undoStatement` when the test ends. */
async function alterSchema(statement: string, undoStatement: string) {
  await server.context.db.execute(sql.raw(statement));
  onTestFinished(async () => void (await server.context.db.execute(sql.raw(undoStatement))));
}

/** PostgreSQL quotes the whole row in the error for a violated constraint. */
function failInserts(tableName: string) {
  return alterSchema(
    `alter table ${tableName} add constraint failure check (false) not valid`,
    `alter table ${tableName} drop constraint failure`,
  );
}

function expectLogEntry(message: string, secrets: string[]) {
  const log = server.logLines.join('');
  expect(log).toContain(message);
  expect([...secrets, account.token, account.email].filter((secret) => log.includes(secret))).toEqual([]);
}

test('successful and refused requests log nothing', async () => {
  await account.pushChanges([buildIncome(100)]);
  await account.call('POST', '/auth/sign-in', createCredentials());
  await account.call('POST', '/auth/sign-in', `{"password": "${account.password}`);

  expect(server.logLines).toEqual([]);
});

test('a failed push logs no amount or note', async () => {
  await failInserts('transactions');

  const changes = [buildIncome(987_654_321_098, { note: 'Pickup\n    at Elm Street' })];
  await account.call('POST', '/sync/push', { changes });

  expectLogEntry('Request failed', ['987654321098', 'Elm Street']);
});

test('a failed push logs no location', async () => {
  await failInserts('shift_routes');

  await account.call('POST', '/sync/push', { changes: [buildChange('shiftRoute', { polyline: '_p~iF~ps|U' })] });

  expectLogEntry('Request failed', ['_p~iF~ps|U']);
});

test('a failed sign-up logs no address, password or hash', async () => {
  await failInserts('users');
  const credentials = createCredentials();

  await account.call('POST', '/auth/sign-up', credentials);

  expectLogEntry('Request failed', [credentials.email, credentials.password, '$argon2id']);
});

test('a refused mail logs no code', async () => {
  await account.call('POST', '/auth/request-code', { email: account.email });

  const code = refusedMessages[0]!.text.match(/\d{6}/)![0];
  expectLogEntry('Sending mail failed', []);
  expect(server.logLines.join('')).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('a failed verification logs the route pattern and no report code', async () => {
  await alterSchema('alter table reports rename to moved', 'alter table moved rename to reports');

  await account.call('GET', '/reports/ABCDEFGH2345/verification');

  expectLogEntry(':verifyCode', ['ABCDEFGH2345']);
});
