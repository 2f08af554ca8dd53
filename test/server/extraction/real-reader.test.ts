import { readdir } from 'node:fs/promises';

import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { createAccount, type TestAccount } from '../../support/api';
import { startTestServer, type TestServer } from '../../support/test-server';
import { buildExtractionBody, renderReceipt, renderRows } from './images';

const DARK = { color: 'white', background: '#111111' };
const EXPECTED_RECEIPT = { amountMinor: { value: 3719 }, date: { value: '2026-05-14' } };

let server: TestServer;
let account: TestAccount;
let receipt: Buffer;

beforeAll(async () => {
  server = await startTestServer();
  account = await createAccount(server.url);
  receipt = await renderReceipt();
});
beforeEach(({ skip }) => {
  skip(process.platform === 'darwin' && process.arch === 'x64', 'onnxruntime-node has no binary for Intel Macs');
});
afterAll(() => server.close());

function postImage(image: Buffer, fields?: Record<string, string>) {
  return account.call('POST', '/extractions', buildExtractionBody(image, fields));
}

test('reads every field of a fuel receipt', async () => {
  expect((await postImage(receipt)).body.fields).toMatchObject({
    ...EXPECTED_RECEIPT,
    time: { value: '19:05' },
    merchant: { value: 'Harbor Fuel' },
    categoryKind: { value: 'fuel' },
    volume: { value: 10.286 },
  });
});

test.each([90, 180, 270, 12, -25])('reads a receipt rotated by %i degrees', async (degrees) => {
  const image = await sharp(receipt).rotate(degrees, { background: 'gray' }).toBuffer();
  expect((await postImage(image)).body.fields).toMatchObject(EXPECTED_RECEIPT);
});

test('reads a grayscale PNG with an alpha channel', async () => {
  const image = await sharp(receipt).toColorspace('b-w').ensureAlpha().png().toBuffer();
  expect((await postImage(image)).body.fields).toMatchObject(EXPECTED_RECEIPT);
});

test('reads a dark earnings screenshot', async () => {
  const rows = [
    'Lyft',
    'May 4 - May 10',
    'Balance  $910.00',
    'Fares  $380.10',
    'Tips  $32.20',
    'Total earnings  $412.30',
  ];
  expect((await postImage(await renderRows(rows, DARK), { kind: 'statement' })).body.fields).toMatchObject({
    amountMinor: { value: 41230 },
    periodStart: { value: '2026-05-04' },
    date: { value: '2026-05-10' },
    platform: { value: 'Lyft' },
  });
});

test('reads a pump display', async () => {
  const image = await renderRows(['Sale  41.37', 'Gallons  12.540', 'Price  3.299'], { fontSize: 56 });
  expect((await postImage(image, { kind: 'fuel', currency: 'USD' })).body.fields).toMatchObject({
    amountMinor: { value: 4137 },
    volume: { value: 12.54 },
  });
});

test.each([0, 90])('reads an odometer rotated by %i degrees', async (degrees) => {
  const image = await sharp(await renderRows(['10:42', 'TRIP  312.6', 'ODO  48310 mi'], DARK))
    .rotate(degrees)
    .toBuffer();
  const { body } = await postImage(image, { kind: 'odometer', lastOdometer: '48200' });
  expect(body.fields.odometer.value).toBe(48310);
});

test.each(['statement', 'fuel', 'odometer'])('rejects a receipt sent as kind %s', async (kind) => {
  expect(await postImage(receipt, { kind })).toMatchObject({ status: 422, body: { error: { code: 'unreadable' } } });
});

test.each([
  ['receipt', 1, 1],
  ['statement', 2, 9000],
  ['fuel', 9000, 2],
  ['odometer', 9000, 2],
])('finds no %s in a blank image of %i by %i pixels', async (kind, width, height) => {
  const image = await sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  expect((await postImage(image, { kind })).status).toBe(422);
});

test('treats a truncated image as unreadable', async () => {
  expect((await postImage(receipt.subarray(0, 1000))).status).toBe(422);
});

test('keeps no file, record or recognized text', async () => {
  expect((await postImage(receipt)).status).toBe(200);
  expect(await readdir(server.config.MEDIA_DIR)).toEqual([]);
  expect(await account.pullAllChanges()).toEqual([]);
  expect(server.logLines.join()).not.toContain('Harbor');
});
