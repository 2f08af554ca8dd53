import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { callApi, createAccount, type TestAccount } from '../support/api';
import { buildChange } from '../support/builders';
import { createBlankImage, createBlankJpeg } from '../support/photo-images';
import { startTestServer, type TestServer } from '../support/test-server';

const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

let server: TestServer;
let account: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
  account = await createAccount(server.url);
});
afterAll(() => server.close());

/** Always declares a JPEG, so only the content can determine the result. */
async function uploadContent(content: Buffer, { id = randomUUID(), owner = account } = {}) {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(content)], { type: 'image/jpeg' }), 'photo.jpg');
  return { id, ...(await owner.call('PUT', `/media/${id}`, body)) };
}

function isFileOnDisk(id: string) {
  return existsSync(join(server.config.MEDIA_DIR, account.user.id, id));
}

function deleteAttachment(id: string) {
  const deletedAt = new Date().toISOString();
  return account.pushChanges([buildChange('attachment', { id, mime: 'image/jpeg', kind: 'receipt', deletedAt })]);
}

describe('content checks', () => {
  test.each([
    ['image/jpeg', () => createBlankJpeg()],
    ['image/png', () => createBlankImage().png().toBuffer()],
    ['image/webp', () => createBlankImage().webp().toBuffer()],
    ['application/pdf', async () => Buffer.from('%PDF-1.7\n%%EOF')],
  ])('%s is detected from the content and returned unchanged', async (mime, createContent) => {
    const content = await createContent();
    const { body } = await uploadContent(content);

    const download = await account.call('GET', `/media/${body.storageKey}`);

    expect(download.headers.get('Content-Type')).toBe(mime);
    expect(download.body).toEqual(content);
  });

  test.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['HTML', async () => Buffer.from('<html><body>Receipt</body></html>')],
    ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>')],
    ['GIF', () => createBlankImage().gif().toBuffer()],
    ['text after a JPEG signature', async () => Buffer.from('\xff\xd8\xff not an image', 'latin1')],
  ])('%s is refused and not stored', async (_name, createContent) => {
    const response = await uploadContent(await createContent());

    expect(response).toMatchObject({ status: 415, body: { error: { code: 'unsupported_file' } } });
    expect(isFileOnDisk(response.id)).toBe(false);
  });

  test('a request without a file is refused', async () => {
    expect((await account.call('PUT', `/media/${randomUUID()}`, new FormData())).status).toBe(400);
  });

  test('a browser downloads a file instead of rendering it', async () => {
    const { id } = await uploadContent(await createBlankJpeg());

    const { headers } = await account.call('GET', `/media/${id}`);

    expect(headers.get('Content-Disposition')).toBe('attachment');
    expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  });
});

describe('limits', () => {
  test.each([
    [MAX_UPLOAD_BYTES, 200],
    [MAX_UPLOAD_BYTES + 1, 413],
  ])('a file of %i bytes gets status %i', async (byteCount, expectedStatus) => {
    const paddedJpeg = Buffer.concat([await createBlankJpeg()], byteCount);
    expect((await uploadContent(paddedJpeg)).status).toBe(expectedStatus);
  });

  test.each([
    [5000, 200],
    [5001, 413],
  ])('an image of 5000 by %i pixels gets status %i', async (height, expectedStatus) => {
    expect((await uploadContent(await createBlankJpeg(5000, height))).status).toBe(expectedStatus);
  });
});

describe('ownership', () => {
  test('a request without a token is refused', async () => {
    const { id } = await uploadContent(await createBlankJpeg());
    expect((await callApi(server.url, 'GET', `/media/${id}`)).status).toBe(401);
  });

  test('another account cannot read a file', async () => {
    const { id } = await uploadContent(await createBlankJpeg());
    const otherAccount = await createAccount(server.url);

    expect((await otherAccount.call('GET', `/media/${id}`)).status).toBe(404);
  });

  test("another account's upload with the same id does not replace a file", async () => {
    const content = await createBlankJpeg(300);
    const { id } = await uploadContent(content);

    await uploadContent(await createBlankJpeg(500), { id, owner: await createAccount(server.url) });

    expect((await account.call('GET', `/media/${id}`)).body).toEqual(content);
  });

  test('a storage key that is a path is refused', async () => {
    const { id } = await uploadContent(await createBlankJpeg());
    const storageKey = encodeURIComponent(`../${account.user.id}/${id}`);

    expect((await account.call('GET', `/media/${storageKey}`)).status).toBe(400);
  });
});

describe('deletion', () => {
  test('deleting the attachment removes its file from disk', async () => {
    const { id } = await uploadContent(await createBlankJpeg());
    expect(isFileOnDisk(id)).toBe(true);

    await deleteAttachment(id);

    await expect.poll(() => isFileOnDisk(id), { timeout: 20_000 }).toBe(false);
  });

  test('an upload that arrives after the deletion is not stored', async () => {
    const id = randomUUID();
    await deleteAttachment(id);

    await uploadContent(await createBlankJpeg(), { id });

    expect(isFileOnDisk(id)).toBe(false);
  });
});
