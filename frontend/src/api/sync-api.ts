import { userSchema } from '@roadtally/domain/records/account';
import { isEntity } from '@roadtally/domain/records/entities';
import type { Change, PullResponse, PushResponse } from '@roadtally/domain/sync/protocol';
import { z } from 'zod';

import type { ApiClient } from './client';

const pushResponseSchema = z.object({
  rejected: z.array(z.object({ entity: z.string(), id: z.string().nullable(), reason: z.string() })),
  checkpoint: z.string().optional(),
});

const pullResponseSchema = z.object({
  // The server validated each record on push. A newer server may send entities that this version lacks.
  changes: z
    .custom<Change[]>(Array.isArray)
    .transform((changes) => changes.filter((change) => isEntity(change.entity))),
  cursor: z.string(),
  hasMore: z.boolean(),
  checkpoint: z.string(),
  remainingCount: z.number().optional(),
  isPro: z.boolean(),
  proExpiresAt: z.string().nullable(),
  user: userSchema,
  isOnboarded: z.boolean(),
});

export function sendChanges(
  api: ApiClient,
  data: { changes: Change[]; checkpoint: string | null },
  signal?: AbortSignal,
): Promise<PushResponse> {
  return api.request({ method: 'POST', url: '/sync/push', data, signal }, pushResponseSchema);
}

/** Null parameters are omitted from the URL. */
export function fetchChanges(
  api: ApiClient,
  params: { since: string | null; checkpoint: string | null },
  signal?: AbortSignal,
): Promise<PullResponse> {
  return api.request({ url: '/sync/pull', params, signal }, pullResponseSchema);
}
