import { sessions, users } from '@roadtally/backend/db/schema/accounts';
import { RATE_LIMITS } from '@roadtally/backend/services/rate-limiter';
import { addDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { callApi, createAccount, readEmailCode, type TestAccount } from '../support/api';
import { startTestServer } from '../support/test-server';

const NEW_PASSWORD = 'a new password';
const ATTEMPT_LIMIT = RATE_LIMITS.passwordAttemptsPerEmail.points;

const server = await startTestServer();
const { db } = server.context;
afterAll(server.close);

let account: TestAccount;
beforeEach(async () => {
  account = await createAccount(server.url);
});

function signIn(password: string, email = account.email) {
  return callApi(server.url, 'POST', '/auth/sign-in', { body: { email, password } });
}

function failSignIns(attemptCount: number) {
  return Promise.all(Array.from({ length: attemptCount }, () => signIn('wrong')));
}

async function receiveCode() {
  await callApi(server.url, 'POST', '/auth/request-code', { body: { email: account.email } });
  return readEmailCode(server.url, account.email);
}

async function signInWithCode() {
  const body = { email: account.email, code: await receiveCode() };
  return (await callApi(server.url, 'POST', '/auth/verify-code', { body })).body;
}

async function isTokenValid(token: string) {
  return (await callApi(server.url, 'GET', '/sync/pull', { token })).status === 200;
}

describe('passwords', () => {
  test('the database holds neither the password nor the token', async () => {
    const rows = await db.select().from(users).innerJoin(sessions, eq(sessions.userId, users.id));

    expect(JSON.stringify(rows)).toContain(account.email);
    expect(JSON.stringify(rows)).not.toContain(account.password);
    expect(JSON.stringify(rows)).not.toContain(account.token);
  });

  test('a wrong password and an unknown address give the same error', async () => {
    const [known, unknown] = [await signIn('wrong'), await signIn('wrong', 'nobody@example.test')];

    expect([known.status, known.body]).toEqual([401, unknown.body]);
  });

  test('attempts are limited for the account alone', async () => {
    const otherAccount = await createAccount(server.url);

    await failSignIns(ATTEMPT_LIMIT);

    expect((await signIn(account.password, account.email.toUpperCase())).status).toBe(429);
    expect((await signIn(otherAccount.password, otherAccount.email)).status).toBe(200);
  });

  test('a successful sign-in resets the attempts', async () => {
    await failSignIns(ATTEMPT_LIMIT - 1);

    await signIn(account.password);

    expect((await signIn(account.password)).status).toBe(200);
  });

  test('a code still signs in while password attempts are blocked', async () => {
    await failSignIns(ATTEMPT_LIMIT + 1);

    expect(await isTokenValid((await signInWithCode()).token)).toBe(true);
  });

  test('changing the password needs the current one', async () => {
    const response = await account.call('POST', '/auth/password', { password: NEW_PASSWORD });

    expect(response.body.error.code).toBe('invalid_credentials');
    expect((await signIn(NEW_PASSWORD)).status).toBe(401);
  });

  test('changing the password ends only the other sessions', async () => {
    const otherToken = (await signIn(account.password)).body.token;

    await account.call('POST', '/auth/password', { password: NEW_PASSWORD, currentPassword: account.password });

    expect([await isTokenValid(account.token), await isTokenValid(otherToken)]).toEqual([true, false]);
  });
});

describe('sessions', () => {
  test('a refresh extends the session and keeps its token', async () => {
    const isOwnSession = eq(sessions.userId, account.user.id);
    await db
      .update(sessions)
      .set({ expiresAt: addDays(new Date(), 1).toISOString() })
      .where(isOwnSession);

    const { body } = await account.call('POST', '/auth/refresh');

    const [session] = await db.select().from(sessions).where(isOwnSession);
    expect(body.token).toBe(account.token);
    expect(Date.parse(session!.expiresAt)).toBeGreaterThan(addDays(new Date(), 89).getTime());
  });

  test("signing out keeps another phone's session", async () => {
    const otherToken = (await signIn(account.password)).body.token;

    await account.call('POST', '/auth/sign-out');

    expect([await isTokenValid(account.token), await isTokenValid(otherToken)]).toEqual([false, true]);
  });
});

describe('an unconfirmed address', () => {
  test("loses its password and sessions at the owner's first code sign-in", async () => {
    const result = await signInWithCode();

    expect(result).toMatchObject({ wasPasswordRevoked: true, user: { id: account.user.id, hasPassword: false } });
    expect(await isTokenValid(account.token)).toBe(false);
    expect((await signIn(account.password)).status).toBe(401);
  });

  test("keeps no access through requests that race with the owner's code sign-in", async () => {
    const body = { email: account.email, code: await receiveCode() };

    const [, , ...signIns] = await Promise.all([
      callApi(server.url, 'POST', '/auth/verify-code', { body }),
      account.call('POST', '/auth/password', { password: NEW_PASSWORD, currentPassword: account.password }),
      ...Array.from({ length: 6 }, () => signIn(account.password)),
    ]);

    for (const response of signIns) expect(await isTokenValid(response.body.token)).toBe(false);
    expect((await signIn(NEW_PASSWORD)).status).toBe(401);
  });

  test('lets the owner set a password after the code sign-in', async () => {
    const { token } = await signInWithCode();

    await callApi(server.url, 'POST', '/auth/password', { token, body: { password: NEW_PASSWORD } });

    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });

  test('keeps its password and sessions once it is confirmed from a session', async () => {
    await account.call('POST', '/auth/confirm-email', { code: await receiveCode() });

    expect(await signInWithCode()).toMatchObject({ wasPasswordRevoked: false });
    expect(await isTokenValid(account.token)).toBe(true);
    expect((await signIn(account.password)).status).toBe(200);
  });
});
