import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';

import type { ExtractedFields } from '@roadtally/domain/scan/extraction';
import type { Logger } from 'pino';

import { ApiError } from '../errors';
import type { PhotoReader, ReadRequest } from './photo-reader';
import type { ReadResponse } from './reader-process';

// The entry point is a sibling of this module: TypeScript in src/, JavaScript in dist/.
const ENTRY_URL = new URL(`./reader-process${extname(import.meta.url)}`, import.meta.url);
const DEFAULT_MAX_QUEUE_LENGTH = 16;
const DEFAULT_TIMEOUT_MS = 45_000;
const BUSY_RETRY_SECONDS = 5;

export interface ReaderOptions {
  entryUrl?: URL;
  /** Includes the photo being read. */
  maxQueueLength?: number;
  /** Applies to each photo from the moment it leaves the queue. */
  timeoutMs?: number;
}

function startChild(entryUrl: URL): ChildProcess {
  return fork(entryUrl, {
    cwd: new URL('.', entryUrl),
    execArgv: extname(entryUrl.pathname) === '.ts' ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
  });
}

async function stopChild(child: ChildProcess | undefined): Promise<void> {
  // SIGKILL is safe because the child holds no state, and it interrupts a running inference.
  if (child?.kill('SIGKILL')) await once(child, 'exit');
}

async function sendRequest(child: ChildProcess, request: ReadRequest, timeoutMs: number): Promise<ReadResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(`no response within ${timeoutMs} ms`), timeoutMs);
  const handleExit = (code: number | null, signal: string | null): void =>
    controller.abort(`process exited with ${signal ?? code}`);
  child.once('exit', handleExit);
  try {
    child.send(request);
    const [response] = (await once(child, 'message', { signal: controller.signal })) as [ReadResponse];
    return response;
  } catch (error) {
    throw controller.signal.aborted ? new Error(String(controller.signal.reason)) : error;
  } finally {
    clearTimeout(timer);
    child.off('exit', handleExit);
  }
}

/** Reads one photo at a time in a child process, because inference blocks the event loop and can crash. */
export function createChildProcessReader(logger: Logger, options: ReaderOptions = {}): PhotoReader {
  const { entryUrl = ENTRY_URL, maxQueueLength = DEFAULT_MAX_QUEUE_LENGTH, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  let child: ChildProcess | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();
  let queueLength = 0;
  let isClosed = false;

  async function readInChild(request: ReadRequest): Promise<ExtractedFields> {
    try {
      if (isClosed) throw new Error('reader is closed');
      if (!child?.connected) {
        child = startChild(entryUrl).on('error', (error) => logger.error({ error }, 'Photo reader process error'));
      }
      return (await sendRequest(child, request, timeoutMs)).fields;
    } catch (error) {
      logger.error({ reason: String(error), kind: request.kind }, 'Photo reader failed');
      await stopChild(child);
      child = undefined;
      throw new ApiError(503, 'reader_unavailable', 'The photo reader failed to start, crashed or timed out.');
    } finally {
      queueLength -= 1;
    }
  }

  return {
    readPhoto: async (request) => {
      if (queueLength >= maxQueueLength) {
        const message = `The photo reader's queue is full (${maxQueueLength} photos). Retry later.`;
        throw new ApiError(503, 'reader_busy', message, BUSY_RETRY_SECONDS);
      }
      queueLength += 1;
      const result = queueTail.then(() => readInChild(request));
      queueTail = Promise.allSettled([result]);
      return result;
    },
    close: async () => {
      isClosed = true;
      await stopChild(child);
    },
  };
}
