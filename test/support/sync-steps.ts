import type { AxiosResponse } from 'axios';
import { onTestFinished, vi } from 'vitest';

import { listRecords } from '@/db/records';
import { outbox } from '@/db/schema/local';
import { createSyncEngine } from '@/sync/sync-engine';

import type { TestAccount } from './api';
import type { TestPhone } from './test-phone';

const WAIT_TIMEOUT_MS = 30_000;

type PhoneStore = Pick<TestPhone, 'store'>;

/** Retries `assertion` until it passes. */
export function waitUntil(assertion: () => unknown) {
  return vi.waitFor(assertion, { timeout: WAIT_TIMEOUT_MS });
}

export function saveIncome({ store }: PhoneStore, amountMinor: number) {
  return store.write((writer) =>
    writer.save('transaction', writer.createId(), { type: 'income', amountMinor, date: writer.now.toISOString() }),
  );
}

export function editAmount({ store }: PhoneStore, id: string, amountMinor: number) {
  return store.write((writer) => writer.update('transaction', id, { amountMinor }));
}

/** The amounts of the live transactions on a phone or on the server, in ascending order. */
export async function listAmounts(source: PhoneStore | TestAccount) {
  const records = await ('store' in source
    ? listRecords(source.store.db, 'transaction')
    : source.listRecords('transaction'));
  return records.map((record) => record.amountMinor).sort((left, right) => left - right);
}

export function listOutbox({ store }: PhoneStore) {
  return store.db.select().from(outbox);
}

/** Runs `handleResponse` after the server has answered the next request, before the phone sees the answer. */
export function interceptNextResponse({ http }: TestPhone, handleResponse: (response: AxiosResponse) => unknown) {
  const interceptorId = http.interceptors.response.use(async (response) => {
    http.interceptors.response.eject(interceptorId);
    await handleResponse(response);
    return response;
  });
}

export function dropNextResponse(phone: TestPhone) {
  interceptNextResponse(phone, () => Promise.reject(new Error('Connection reset')));
}

/** Starts background sync, with its retries, until the current test ends. */
export function startSyncEngine(phone: TestPhone) {
  const engine = createSyncEngine({ ...phone, onUserReceived: () => undefined });
  onTestFinished(engine.stop);
  return { ...engine, getStatus: engine.status.getState };
}
