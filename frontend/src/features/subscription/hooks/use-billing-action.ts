import { isProActive } from '@roadtally/domain/records/account';
import { useState } from 'react';

import { ApiError, ConnectionError } from '@/api/client';
import type { Billing } from '@/device/billing';
import { useAction } from '@/hooks/use-action';
import { describeError } from '@/i18n/describe-error';
import { i18n } from '@/i18n/i18n';
import { useServices } from '@/session/services';
import { useUser } from '@/session/use-user';

interface BillingAction {
  run: (method: keyof Billing) => void;
  runningMethod: keyof Billing | null;
  /** Why the last call did not leave the account with Pro. */
  failureMessage: string | null;
}

function describeBillingError(error: unknown): string {
  const isServerError = error instanceof ApiError || error instanceof ConnectionError;
  return isServerError ? describeError(error) : i18n.t('subscription.storeFailed');
}

/** Runs one billing call at a time, caches the status it returns, and calls `onPro` when that is active. */
export function useBillingAction(billing: Billing, onPro: () => void): BillingAction {
  const { sessions } = useServices();
  const user = useUser();
  const [lastMethod, setLastMethod] = useState<keyof Billing | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function callBilling(method: keyof Billing): Promise<void> {
    setLastMethod(method);
    setFailureMessage(null);
    const { isPro, proExpiresAt } = await billing[method]();
    await sessions.updateUser({ ...user, isPro, proExpiresAt });
    if (isProActive({ isPro, proExpiresAt }, new Date())) onPro();
    else setFailureMessage(i18n.t(method === 'purchase' ? 'subscription.notPurchased' : 'subscription.notFound'));
  }

  const { run, isRunning } = useAction((method: keyof Billing) =>
    callBilling(method).catch((error: unknown) => setFailureMessage(describeBillingError(error))),
  );
  return { run, runningMethod: isRunning ? lastMethod : null, failureMessage };
}
