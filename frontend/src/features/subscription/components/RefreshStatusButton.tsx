import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { showToast } from '@/components/ToastHost';
import type { Billing } from '@/device/billing';

import { useBillingAction } from '../hooks/use-billing-action';

/** Asks the app store for a renewal or cancellation that the server has not heard of yet. */
export function RefreshStatusButton({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const { run, runningMethod, failureMessage } = useBillingAction(billing, () =>
    showToast(t('subscription.activeToast')),
  );
  return (
    <>
      {failureMessage !== null && <Banner tone="danger" message={failureMessage} />}
      <Button
        variant="secondary"
        icon="refresh"
        label={t('subscription.refresh')}
        isBusy={runningMethod !== null}
        onPress={() => run('getStatus')}
      />
    </>
  );
}
