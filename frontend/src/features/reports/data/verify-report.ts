import type { Verification } from '@roadtally/domain/reports/verification';
import { normalizeVerifyCode } from '@roadtally/domain/reports/verify-code';

import type { ApiClient } from '@/api/client';
import { fetchVerification } from '@/api/reports-api';
import type { SyncEngine } from '@/sync/sync-engine';

/** Syncs first, so that the server compares this phone's latest records. Returns null for an unknown report. */
export async function syncAndVerifyReport(
  api: ApiClient,
  sync: Pick<SyncEngine, 'syncNow'>,
  codeText: string,
): Promise<Verification | null> {
  // Any QR code can be scanned, and unrelated text is not sent to the server.
  const verifyCode = normalizeVerifyCode(codeText);
  if (verifyCode === null) return null;
  await sync.syncNow();
  return fetchVerification(api, verifyCode);
}
