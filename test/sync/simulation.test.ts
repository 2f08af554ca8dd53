import { ENTITIES } from '@roadtally/domain/records/entities';
import type { PullResponse } from '@roadtally/domain/sync/protocol';
import { afterAll, expect, test } from 'vitest';

import type { ApiClient } from '@/api/client';
import { fetchChanges } from '@/api/sync-api';

import { startTestServer } from '../support/test-server';
import { runSimulation } from './simulation/run-simulation';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);
const TIMEOUT_MS = 180_000;

const server = await startTestServer();
afterAll(server.close);

async function runAllSeeds(wrapApi?: (api: ApiClient) => ApiClient) {
  const history = [];
  for (const seed of SEEDS) {
    const changes = await runSimulation(server, seed, wrapApi).catch((cause) => {
      throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
    });
    history.push(...changes);
  }
  return history;
}

/** Breaks the cursor rule: a pull returns the records whose own `updatedAt` is after the cursor. */
function createUpdatedAtCursorApi(api: ApiClient): ApiClient {
  async function fetchAllPages(since: string | null): Promise<PullResponse> {
    const page = await fetchChanges(api, { since, checkpoint: null });
    if (!page.hasMore) return page;
    const rest = await fetchAllPages(page.cursor);
    return { ...rest, changes: [...page.changes, ...rest.changes] };
  }

  return {
    request: async (config, schema) => {
      if (config.url !== '/sync/pull') return api.request(config, schema);
      const since = config.params.since ?? '';
      const response = await fetchAllPages(null);
      const changes = response.changes.filter(({ record }) => record.updatedAt > since);
      const timestamps = changes.map(({ record }) => record.updatedAt).sort();
      return schema.parse({ ...response, changes, cursor: timestamps.at(-1) ?? since });
    },
  };
}

test('three phones and the server converge on every entity under faults', { timeout: TIMEOUT_MS }, async () => {
  const history = await runAllSeeds();

  expect(new Set(history.map((change) => change.entity))).toEqual(new Set(ENTITIES));
});

test("the simulation fails when the cursor is the phone's updatedAt", { timeout: TIMEOUT_MS }, async () => {
  await expect(runAllSeeds(createUpdatedAtCursorApi)).rejects.toThrow(/Phone and server \w+ rows differ/);
});
