import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';

import { ProBenefits } from './ProBenefits';
import { PurchaseActions } from './PurchaseActions';

export function UpgradeSheet({ onUpgraded, onClose }: { onUpgraded: () => void; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('subscription.upgradeTitle')}
      message={t('subscription.upgradeMessage')}
      onClose={onClose}
      footer={<PurchaseActions onUpgraded={onUpgraded} />}
    >
      <ProBenefits />
    </Sheet>
  );
}
