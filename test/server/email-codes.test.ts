import { emailCodes } from '@roadtally/backend/db/schema/accounts';
import { createSmtpMailer } from '@roadtally/backend/services/mailer';
import { RATE_LIMITS } from '@roadtally/backend/services/rate-limiter';
import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { startInbox } from '../../dev/server/inbox';
import { callApi, createAccount, createCredentials, readEmailCode } from '../support/api';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { db } = server.context;
afterAll(server.close);

let email: string;
beforeEach(() => {
  ({ email } = createCredentials());
});

function requestCode(address = email, serverUrl = server.url) {
  return callApi(serverUrl, 'POST', '/auth/request-code', { body: { email: address } });
}

async function receiveCode() {
  await requestCode();
  return readEmailCode(server.url, email);
}

function verifyCode(code: string, address = email) {
  return callApi(server.url, 'POST', '/auth/verify-code', { body: { email: address, code } });
}

async function readStoredCode() {
  return (await db.select().from(emailCodes).where(eq(emailCodes.email, email)))[0]!;
}

test('codes differ between requests', async () => {
  const codes = [await receiveCode(), await receiveCode(), await receiveCode(), await receiveCode()];

  expect(new Set(codes).size).toBeGreaterThan(2);
});

test('a code is stored as an Argon2id hash', async () => {
  const code = await receiveCode();

  const { codeHash } = await readStoredCode();

  expect(codeHash).toMatch(/^\$argon2id\$/);
  expect(codeHash).not.toContain(code);
});

test('a code works once, also under parallel requests', async () => {
  const code = await receiveCode();

  const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test('a code works with spaces in it and the address in uppercase', async () => {
  const code = await receiveCode();

  expect((await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)} `, email.toUpperCase())).status).toBe(200);
});

test('a code is valid for at most ten minutes', async () => {
  await receiveCode();

  const { expiresAt } = await readStoredCode();

  expect(Date.parse(expiresAt)).toBeLessThanOrEqual(addMinutes(new Date(), 10).getTime());
});

test('an expired code is refused', async () => {
  const code = await receiveCode();

  await db.update(emailCodes).set({ expiresAt: '2020-01-01T00:00:00Z' }).where(eq(emailCodes.email, email));

  expect((await verifyCode(code)).body.error.code).toBe('invalid_code');
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong attempts the right code gives status %i', async (attemptCount, status) => {
  const code = await receiveCode();
  const wrongCode = code === '000000' ? '000001' : '000000';

  await Promise.all(Array.from({ length: attemptCount }, () => verifyCode(wrongCode)));

  expect((await verifyCode(code)).status).toBe(status);
});

test('asking for a code does not reveal whether the account exists', async () => {
  const account = await createAccount(server.url);

  const [known, unknown] = [await requestCode(account.email), await requestCode(email)];

  expect([known.status, known.body]).toEqual([200, { ok: true }]);
  expect([unknown.status, unknown.body]).toEqual([200, { ok: true }]);
});

test.each(['codesPerEmailHourly', 'codesPerEmailDaily'] as const)('no mail is sent beyond %s', async (limit) => {
  await server.context.rateLimiter.consume(limit, email, RATE_LIMITS[limit].points - 1);

  expect([(await requestCode()).status, (await requestCode()).status]).toEqual([200, 429]);
  expect(server.inbox.messages.filter(({ to }) => to === email)).toHaveLength(1);
});

test('requests fail clearly while SMTP is down, and work as soon as it is back', async () => {
  const stoppedInbox = await startInbox(0);
  await stoppedInbox.close();
  const mailer = createSmtpMailer(stoppedInbox.smtpUrl, server.config.MAIL_FROM);
  const { url, close } = await startTestServer({ adapters: { mailer } });
  onTestFinished(close);

  for (let index = 0; index <= RATE_LIMITS.codesPerEmailHourly.points; index += 1) {
    expect(await requestCode(email, url)).toMatchObject({ status: 503, body: { error: { code: 'mail_unavailable' } } });
  }
  const inbox = await startInbox(Number(new URL(stoppedInbox.smtpUrl).port));
  onTestFinished(inbox.close);

  expect((await requestCode(email, url)).status).toBe(200);
  expect(inbox.messages).toMatchObject([{ to: email }]);
});
