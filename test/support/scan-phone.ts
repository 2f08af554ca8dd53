import { randomUUID } from 'node:crypto';

import { createDraft, type NewDraft } from '@/features/scan/data/scan-drafts';

import { createMemoryDirectory, openTestStore } from './test-phone';

/** 10 June at 22:00 in New York, which is already 11 June in UTC. */
export const CAPTURED_AT = '2026-06-11T02:00:00.000Z';

/** A store and a directory for scan drafts. The clock stays at CAPTURED_AT until `clock.now` is set. */
export async function createScanPhone() {
  const clock = { now: CAPTURED_AT };
  const storage = {
    store: await openTestStore({ getNow: () => new Date(clock.now) }),
    directory: createMemoryDirectory(),
  };

  async function captureDraft(overrides: Partial<NewDraft> = {}) {
    const id = randomUUID();
    await createDraft(storage, { id, kind: 'receipt', temporaryUri: 'data:image/jpeg,photo', ...overrides });
    return id;
  }

  return { ...storage, clock, captureDraft };
}
