import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { rateLimits } from '@roadtally/backend/db/schema/accounts';
import { RATE_LIMITS } from '@roadtally/backend/services/rate-limiter';
import { MAX_NOTE_LENGTH } from '@roadtally/domain/records/fields';
import { MAX_PUSH_BYTES, MAX_PUSH_CHANGES } from '@roadtally/domain/sync/protocol';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createAccount, type TestAccount } from '../support/api';
import { buildIncome } from '../support/builders';
import { createExtractionForm, createFileForm } from '../support/multipart';
import { createBlankJpeg } from '../support/photo-images';
import { standInPhotoReader } from '../support/stand-in-reader';
import { startTestServer } from '../support/test-server';

// The address is IPv4-mapped when the machine has IPv6.
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::ffff:127.0.0.1'];

const server = await startTestServer({ adapters: { photoReader: standInPhotoReader } });
const jpeg = await createBlankJpeg();
afterAll(server.close);

let account: TestAccount;
beforeEach(async () => {
  await server.context.db.delete(rateLimits);
  account = await createAccount(server.url);
});

function uploadFile(content: Buffer) {
  return account.call('PUT', `/media/${randomUUID()}`, createFileForm('file', content));
}

function extractFields(image: Buffer) {
  return account.call('POST', '/extractions', createExtractionForm(image));
}

function postBytes(path: string, content: Buffer, headers: Record<string, string>) {
  return fetch(`${server.url}/api/v1${path}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${account.token}`, 'Content-Type': 'application/json', ...headers },
    body: new Uint8Array(content),
  });
}

async function exhaustLimit(name: keyof typeof RATE_LIMITS, subjects = [account.user.id]) {
  for (const subject of subjects) {
    await server.context.rateLimiter.reset(name, subject);
    await server.context.rateLimiter.consume(name, subject, RATE_LIMITS[name].points);
  }
}

function buildErrorResponse(status: number, code: string) {
  return { status, body: { error: { code } } };
}

describe('real use is within the limits', () => {
  test('a first sync of 50,000 records', { timeout: 180_000 }, async () => {
    await account.pushChanges(Array.from({ length: 50_000 }, () => buildIncome(100)));

    expect((await account.pullAllChanges()).length).toBe(50_000);
  });

  test('a full batch with the longest notes', async () => {
    const note = '配'.repeat(MAX_NOTE_LENGTH);
    const changes = Array.from({ length: MAX_PUSH_CHANGES }, () => buildIncome(100, { note }));

    expect((await account.call('POST', '/sync/push', { changes })).body.rejected).toEqual([]);
  });

  test('a note full of quotes and brackets', async () => {
    const changes = [buildIncome(100, { note: '\\"[{'.repeat(100) })];

    expect((await account.call('POST', '/sync/push', { changes })).body.rejected).toEqual([]);
  });

  test('a burst of 1,000 sync calls', async () => {
    const statuses = new Set();
    for (let index = 0; index < 20; index += 1) {
      const responses = await Promise.all(Array.from({ length: 50 }, () => account.call('GET', '/sync/pull')));
      for (const { status } of responses) statuses.add(status);
    }

    expect(statuses).toEqual(new Set([200]));
  });

  test('100 receipts, each read and uploaded', async () => {
    for (let index = 0; index < 100; index += 1) {
      expect(await Promise.all([extractFields(jpeg), uploadFile(jpeg)])).toMatchObject([
        { status: 200 },
        { status: 200 },
      ]);
    }
  });
});

describe('size limits', () => {
  test('a batch of 501 changes is refused whole', async () => {
    const changes = Array.from({ length: MAX_PUSH_CHANGES + 1 }, () => buildIncome(100));

    const { status, body } = await account.call('POST', '/sync/push', { changes });

    expect([status, body.error.message]).toEqual([400, expect.stringMatching(/^changes: .*500/)]);
    expect(await account.pullAllChanges()).toEqual([]);
  });

  test.each([
    ['/sync/push', MAX_PUSH_BYTES],
    ['/auth/sign-in', 16 * 1024],
  ])('%s refuses a body above %i bytes', async (path, limitBytes) => {
    const response = await account.call('POST', path, { padding: 'x'.repeat(limitBytes) });

    expect(response).toMatchObject(buildErrorResponse(413, 'too_large'));
  });

  test('the size limit applies to the decompressed body', async () => {
    const content = gzipSync(JSON.stringify({ changes: [], padding: 'x'.repeat(MAX_PUSH_BYTES) }));

    expect((await postBytes('/sync/push', content, { 'Content-Encoding': 'gzip' })).status).toBe(413);
  });

  test.each([17, 100_000])('JSON nested %i levels deep is refused', async (depth) => {
    const response = await account.call('POST', '/sync/push', '['.repeat(depth) + ']'.repeat(depth));

    expect(response).toMatchObject(buildErrorResponse(400, 'too_deep'));
  });

  test('JSON in UTF-16 is refused', async () => {
    const headers = { 'Content-Type': 'application/json; charset=utf-16le' };

    expect((await postBytes('/sync/push', Buffer.from('{"changes":[]}', 'utf16le'), headers)).status).toBe(415);
  });

  test.each([
    ['10 MiB', async () => Buffer.concat([jpeg, Buffer.alloc(10 * 1024 * 1024)])],
    ['25 million pixels', () => createBlankJpeg(5001, 5000)],
  ])('an image above %s is neither stored nor read', async (_limit, createImage) => {
    const image = await createImage();

    expect(await uploadFile(image)).toMatchObject(buildErrorResponse(413, 'too_large'));
    expect(await extractFields(image)).toMatchObject(buildErrorResponse(413, 'too_large'));
  });
});

describe('rate limits', () => {
  test.each([
    ['requestsPerAccount', () => account.call('GET', '/sync/pull')],
    ['uploadsPerAccount', () => uploadFile(jpeg)],
    ['extractionsPerAccount', () => extractFields(jpeg)],
  ] as const)('a request beyond %s is refused with the time to wait', async (name, sendRequest) => {
    await exhaustLimit(name);

    const response = await sendRequest();

    expect(response).toMatchObject(buildErrorResponse(429, 'rate_limited'));
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('a limit ends with its window', async () => {
    await exhaustLimit('requestsPerAccount');

    await server.context.db.update(rateLimits).set({ expire: Date.now() - 1 });

    expect((await account.call('GET', '/sync/pull')).status).toBe(200);
  });

  test.each(['sign-up', 'sign-in', 'request-code', 'verify-code', 'confirm-email', 'password'])(
    '/auth/%s is limited by IP address, whatever X-Forwarded-For says',
    async (route) => {
      await exhaustLimit('signInsPerIpAddress', LOOPBACK_ADDRESSES);

      expect((await postBytes(`/auth/${route}`, Buffer.from('{}'), { 'X-Forwarded-For': '192.0.2.1' })).status).toBe(
        429,
      );
    },
  );

  test('a signed-in driver syncs while a shared IP address is limited', async () => {
    await exhaustLimit('signInsPerIpAddress', LOOPBACK_ADDRESSES);

    expect((await account.call('GET', '/sync/pull')).status).toBe(200);
  });
});
