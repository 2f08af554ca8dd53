import { createApp } from '@roadtally/backend/app';
import { sessions } from '@roadtally/backend/db/schema/accounts';
import { eq } from 'drizzle-orm';
import type { Router } from 'express';
import { afterAll, describe, expect, test } from 'vitest';

import { callApi, createAccount, readEmailCode } from '../support/api';
import { buildChange, buildIncome } from '../support/builders';
import { createExtractionForm, createFileForm } from '../support/multipart';
import { createBlankJpeg } from '../support/photo-images';
import { standInPhotoReader } from '../support/stand-in-reader';
import { startTestServer } from '../support/test-server';
import { createRandom } from '../sync/simulation/random';
import { createRandomFields } from '../sync/simulation/random-fields';

// Optional adapters are handed in, so that the routes that depend on them exist.
const purchaseChecker = { checkReceipt: async () => ({ isPro: true, proExpiresAt: null }) };
const server = await startTestServer({ adapters: { photoReader: standInPhotoReader, purchaseChecker } });
afterAll(server.close);

const owner = await createAccount(server.url);
const { email } = owner;
const userId = owner.user.id;
const income = buildIncome(98_765_432_109, { note: 'Private note' });
const report = buildChange('report', createRandomFields('report', createRandom(1)));
const mediaPath = `/media/${report.record.id}`;
const verificationPath = `/reports/${report.record.verifyCode}/verification`;
await owner.pushChanges([income, report]);
await owner.call('PUT', mediaPath, createFileForm('file', Buffer.from('%PDF-1.7 Private file')));
await owner.call('POST', '/auth/request-code', { email });
const code = await readEmailCode(server.url, email);
const OWNER_SECRETS = [userId, owner.token, '98765432109', '987,654,321', 'Private note', 'Private file'];

const jpeg = await createBlankJpeg();
const password = 'not the password';
const tombstones = [income, report].map(({ entity, record }) => ({
  entity,
  record: { ...record, userId, deletedAt: record.createdAt },
}));

/** A request that targets the owner's data, and the status that it gives another account. */
const ROUTES: Record<string, { isPublic?: true; path?: string; body?: unknown; status: number }> = {
  'GET /health': { isPublic: true, status: 200 },
  'POST /auth/sign-up': { isPublic: true, body: { email, password }, status: 409 },
  'POST /auth/sign-in': { isPublic: true, body: { email, password }, status: 401 },
  'POST /auth/verify-code': { isPublic: true, body: { email: 'other@example.test', code }, status: 400 },
  'POST /auth/confirm-email': { body: { email, code }, status: 400 },
  'POST /auth/request-code': { isPublic: true, body: { email }, status: 200 },
  'POST /auth/refresh': { body: { userId }, status: 200 },
  'POST /auth/sign-out': { body: { userId }, status: 200 },
  'POST /auth/password': { body: { email, userId, password, currentPassword: owner.password }, status: 401 },
  'DELETE /account': { body: { email, userId }, status: 200 },
  'POST /sync/push': { body: { changes: tombstones }, status: 200 },
  'GET /sync/pull': { path: `/sync/pull?userId=${userId}`, status: 200 },
  'PUT /media/:id': { path: mediaPath, body: createFileForm('file', jpeg), status: 200 },
  'GET /media/:id': { path: mediaPath, status: 404 },
  'POST /extractions': { body: createExtractionForm(jpeg), status: 200 },
  'GET /reports/{:verifyCode}/verification': { path: verificationPath, status: 404 },
  'POST /assistant/questions': {
    body: { userId, question: 'How much did I earn this year?', timeZone: 'UTC' },
    status: 200,
  },
  'POST /subscription/purchases': { body: { email, userId, receipt: 'receipt' }, status: 200 },
};

const expiredAccount = await createAccount(server.url);
await server.context.db
  .update(sessions)
  .set({ expiresAt: '2020-01-01T00:00:00Z' })
  .where(eq(sessions.userId, expiredAccount.user.id));
const signedOutAccount = await createAccount(server.url);
await signedOutAccount.call('POST', '/auth/sign-out');
const [ownerSession] = await server.context.db.select().from(sessions).where(eq(sessions.userId, userId));

const INVALID_TOKENS = [
  ['no token', undefined],
  ['an expired token', expiredAccount.token],
  ['a signed-out token', signedOutAccount.token],
  ['the stored hash of a token', ownerSession!.tokenHash],
];

function listRoutes(router: Router): string[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return route.stack.map(({ method = 'all' }) => `${method.toUpperCase()} ${route.path}`);
    return 'stack' in handle ? listRoutes(handle as Router) : [];
  });
}

async function readOwnerState() {
  const { changes, user } = (await owner.call('GET', '/sync/pull')).body;
  return { changes, user, file: (await owner.call('GET', mediaPath)).body };
}

test('the table lists every route of the app', () => {
  const routes = listRoutes(createApp(server.context, server.config).router);

  expect(new Set(routes)).toEqual(new Set(Object.keys(ROUTES)));
});

test('the owner can read the file and the report that the table targets', async () => {
  expect((await owner.call('GET', mediaPath)).status).toBe(200);
  expect((await owner.call('GET', verificationPath)).status).toBe(200);
});

test("a storageKey that names another account's file does not resolve", async () => {
  const account = await createAccount(server.url);

  await account.pushChanges([
    buildChange('attachment', { storageKey: report.record.id, mime: 'image/jpeg', kind: 'doc' }),
  ]);

  expect((await account.call('GET', mediaPath)).status).toBe(404);
});

describe.each(Object.entries(ROUTES))('%s', (route, { isPublic, path, body, status }) => {
  const [method, pattern] = route.split(' ') as [string, string];
  const callRoute = (token?: string) => callApi(server.url, method, path ?? pattern, { token, body });

  test.each(isPublic ? [] : INVALID_TOKENS)('refuses %s', async (_description, token) => {
    const response = await callRoute(token);

    expect(response.status).toBe(401);
    expect(response.body).toEqual({ error: { code: 'unauthorized', message: expect.any(String) } });
  });

  test("neither reveals nor changes another account's data", async () => {
    const expectedState = await readOwnerState();

    const response = await callRoute((await createAccount(server.url)).token);

    expect(response.status).toBe(status);
    expect(OWNER_SECRETS.filter((secret) => JSON.stringify(response.body).includes(secret))).toEqual([]);
    expect(await readOwnerState()).toEqual(expectedState);
  });
});
