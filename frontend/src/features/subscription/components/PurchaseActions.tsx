import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { showToast } from '@/components/ToastHost';
import type { Billing } from '@/device/billing';
import { useAccount } from '@/session/account';

import { useBillingAction } from '../hooks/use-billing-action';

interface PurchaseActionsProps {
  onUpgraded?: () => void;
}

function PurchaseButtons({ billing, onUpgraded }: PurchaseActionsProps & { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const { run, runningMethod, failureMessage } = useBillingAction(billing, () => {
    showToast(t('subscription.activeToast'));
    onUpgraded?.();
  });
  return (
    <>
      {failureMessage !== null && <Banner tone="danger" message={failureMessage} />}
      <Button
        icon="star"
        label={t('subscription.purchase')}
        isBusy={runningMethod === 'purchase'}
        onPress={() => run('purchase')}
      />
      <Button
        variant="text"
        size="small"
        label={t('subscription.restore')}
        isBusy={runningMethod === 'restore'}
        onPress={() => run('restore')}
      />
    </>
  );
}

export function PurchaseActions({ onUpgraded }: PurchaseActionsProps): ReactNode {
  const { t } = useTranslation();
  const { billing } = useAccount();
  if (billing === null) return <Banner tone="neutral" message={t('subscription.unavailable')} />;
  return <PurchaseButtons billing={billing} onUpgraded={onUpgraded} />;
}
