import { v5 as createNameBasedUuid } from 'uuid';

// Part of the stored format: changing it would duplicate default categories and sent alerts.
const ID_NAMESPACE = '7c0c6f0e-52d4-4d0b-9a57-0f3b1d6a8e41';

/** Returns the same UUID for the same `key` on every phone. */
export function createDeterministicId(key: string): string {
  return createNameBasedUuid(key, ID_NAMESPACE);
}
