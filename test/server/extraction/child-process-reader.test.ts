import { createChildProcessReader, type ReaderOptions } from '@roadtally/backend/extraction/child-process-reader';
import { createLogger } from '@roadtally/backend/logger';
import type { ScanKind } from '@roadtally/domain/scan/extraction';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { buildHints } from './text-builders';

const UNAVAILABLE = { status: 503, code: 'reader_unavailable' };
const TIMEOUT_MS = 50_000;

function createScriptedReader(options: ReaderOptions = {}) {
  const entryUrl = new URL('./scripted-reader-process.ts', import.meta.url);
  const reader = createChildProcessReader(createLogger({ write: () => {} }), {
    entryUrl,
    timeoutMs: TIMEOUT_MS,
    ...options,
  });
  onTestFinished(reader.close);
  const readKind = (kind: ScanKind) => reader.readPhoto({ ...buildHints(), kind, image: new Uint8Array() });
  return {
    close: reader.close,
    readProcessId: async () => Number((await readKind('receipt')).amountMinor?.value),
    crashProcess: () => readKind('fuel'),
    blockProcess: () => readKind('odometer'),
  };
}

afterEach(() => vi.useRealTimers());

test('serves concurrent requests from one process', async () => {
  const reader = createScriptedReader();
  const [firstId, secondId] = await Promise.all([reader.readProcessId(), reader.readProcessId()]);
  expect(secondId).toBe(firstId);
});

test('fails only the current request when the process crashes', async () => {
  const reader = createScriptedReader();
  const results = await Promise.allSettled([reader.crashProcess(), reader.readProcessId()]);
  expect(results).toMatchObject([{ reason: UNAVAILABLE }, { status: 'fulfilled' }]);
});

test('replaces a process that exceeds the timeout', async () => {
  const reader = createScriptedReader();
  const blockedId = await reader.readProcessId();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  await Promise.all([
    expect(reader.blockProcess()).rejects.toMatchObject(UNAVAILABLE),
    vi.advanceTimersByTimeAsync(TIMEOUT_MS),
  ]);
  expect(() => process.kill(blockedId, 0)).toThrow('ESRCH');
  expect(await reader.readProcessId()).not.toBe(blockedId);
});

test('refuses requests only while the queue is full', async () => {
  const reader = createScriptedReader({ maxQueueLength: 2 });
  const queued = [reader.readProcessId(), reader.readProcessId()];
  await expect(reader.readProcessId()).rejects.toMatchObject({ status: 503, code: 'reader_busy' });
  const [processId] = await Promise.all(queued);
  expect(await reader.readProcessId()).toBe(processId);
});

test('ends the process on close', async () => {
  const reader = createScriptedReader();
  const processId = await reader.readProcessId();
  await reader.close();
  expect(() => process.kill(processId, 0)).toThrow('ESRCH');
});

test('starts no process after close', async () => {
  const reader = createScriptedReader();
  await reader.close();
  await expect(reader.readProcessId()).rejects.toMatchObject(UNAVAILABLE);
});
