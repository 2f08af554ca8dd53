import { type ProStatus, userSchema } from '@roadtally/domain/records/account';
import { z } from 'zod';

import { refreshSession } from '@/api/auth-api';
import type { ApiClient } from '@/api/client';
import type { Billing } from '@/device/billing';

/** Sends a receipt that only the dev server's purchase checker accepts. */
export async function sendLocalReceipt(api: ApiClient, receipt: 'active' | 'canceled'): Promise<ProStatus> {
  const { user } = await api.request(
    { method: 'POST', url: '/subscription/purchases', data: { receipt } },
    z.object({ user: userSchema }),
  );
  return user;
}

export function createLocalBilling(api: ApiClient): Billing {
  return {
    getStatus: () => refreshSession(api),
    purchase: () => sendLocalReceipt(api, 'active'),
    restore: () => refreshSession(api),
  };
}
