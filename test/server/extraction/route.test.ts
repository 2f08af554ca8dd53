import { createChildProcessReader, type ReaderOptions } from '@roadtally/backend/extraction/child-process-reader';
import type { PhotoReader, ReadRequest } from '@roadtally/backend/extraction/photo-reader';
import { RATE_LIMITS } from '@roadtally/backend/services/rate-limiter';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { callApi, createAccount, type TestAccount } from '../../support/api';
import { startTestServer, type TestServer } from '../../support/test-server';
import { buildExtractionBody, renderRows } from './images';

const requests: ReadRequest[] = [];
const recordingReader: PhotoReader = {
  readPhoto: async (request) => {
    requests.push(request);
    return { amountMinor: { value: 100, confidence: 1 } };
  },
  close: async () => {},
};

let server: TestServer;
let account: TestAccount;
let image: Buffer;

beforeAll(async () => {
  server = await startTestServer({ adapters: { photoReader: recordingReader } });
  account = await createAccount(server.url);
  image = await renderRows(['Total  1.00']);
});
afterAll(() => server.close());

function postImage(caller: TestAccount, fields?: Record<string, string>) {
  return caller.call('POST', '/extractions', buildExtractionBody(image, fields));
}

async function createAccountWithReader(options: ReaderOptions) {
  const photoReader = createChildProcessReader(server.context.logger, options);
  const otherServer = await startTestServer({ adapters: { photoReader } });
  onTestFinished(otherServer.close);
  return createAccount(otherServer.url);
}

test('requires a session', async () => {
  expect((await callApi(server.url, 'POST', '/extractions', { body: buildExtractionBody(image) })).status).toBe(401);
});

test.each([
  ['kind', 'passport'],
  ['locale', 'not a locale'],
  ['today', '2026-02-30'],
  ['currency', 'dollars'],
  ['lastOdometer', '-5'],
  ['lastOdometer', 'many'],
])('names the invalid field when %s is "%s"', async (name, value) => {
  const response = await postImage(account, { [name]: value });
  expect(response).toMatchObject({ status: 400, body: { error: { message: expect.stringContaining(name) } } });
});

test('normalizes the spelling of the hints', async () => {
  await postImage(account, { locale: ' en_gb ', currency: 'gbp', lastOdometer: ' 48200.5' });
  expect(requests.at(-1)).toMatchObject({ locale: 'en-GB', currency: 'GBP', lastOdometer: 48200.5 });
});

test('treats a blank last reading as unknown', async () => {
  await postImage(account, { kind: 'odometer', lastOdometer: '' });
  expect(requests.at(-1)).toMatchObject({ kind: 'odometer', lastOdometer: undefined });
});

test('rejects a file that is not an image', async () => {
  expect((await account.call('POST', '/extractions', buildExtractionBody(Buffer.from('<svg/>')))).status).toBe(415);
});

test('limits the rate per account', async () => {
  const limitedAccount = await createAccount(server.url);
  await server.context.rateLimiter.consume(
    'extractionsPerAccount',
    limitedAccount.user.id,
    RATE_LIMITS.extractionsPerAccount.points,
  );
  expect((await postImage(limitedAccount)).status).toBe(429);
});

test('asks for a retry when the queue is full', async () => {
  const { status, headers, body } = await postImage(await createAccountWithReader({ maxQueueLength: 0 }));
  expect([status, body.error.code, headers.get('Retry-After')]).toEqual([503, 'reader_busy', '5']);
});

test('keeps serving other routes when the reader cannot start', async () => {
  const caller = await createAccountWithReader({ entryUrl: new URL('./failing-reader-process.ts', import.meta.url) });
  expect(await postImage(caller)).toMatchObject({ status: 503, body: { error: { code: 'reader_unavailable' } } });
  expect((await caller.call('GET', '/sync/pull')).status).toBe(200);
});
