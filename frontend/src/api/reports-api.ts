import { type Verification, verificationSchema } from '@roadtally/domain/reports/verification';

import { type ApiClient, ApiError } from './client';

/** Returns null when the account has no report with `verifyCode`. */
export async function fetchVerification(api: ApiClient, verifyCode: string): Promise<Verification | null> {
  try {
    return await api.request({ url: `/reports/${encodeURIComponent(verifyCode)}/verification` }, verificationSchema);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'unknown_report') return null;
    throw error;
  }
}
