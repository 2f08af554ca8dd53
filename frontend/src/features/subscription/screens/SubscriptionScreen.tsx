import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';
import { useUser } from '@/session/use-user';

import { ProBenefits } from '../components/ProBenefits';
import { PurchaseActions } from '../components/PurchaseActions';
import { RefreshStatusButton } from '../components/RefreshStatusButton';
import { useIsPro } from '../hooks/use-is-pro';

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { billing } = useAccount();
  const { proExpiresAt } = useUser();
  const isPro = useIsPro();

  function describeStatus(): string {
    if (proExpiresAt === null) return t(isPro ? 'subscription.status.active' : 'subscription.status.free');
    const date = formatDate(proExpiresAt);
    return t(isPro ? 'subscription.status.activeUntil' : 'subscription.status.expired', { date });
  }

  return (
    <Screen
      title={t('subscription.title')}
      footer={isPro ? billing && <RefreshStatusButton billing={billing} /> : <PurchaseActions />}
    >
      <Card>
        <Row>
          <Stack gap="none" fill>
            <Text variant="overline" color="secondary">
              {t('subscription.yourPlan')}
            </Text>
            <Text variant="title" testID="plan-name">
              {t(isPro ? 'subscription.proPlan' : 'subscription.freePlan')}
            </Text>
          </Stack>
          <IconTile name={isPro ? 'star' : 'star-outline'} tone={isPro ? 'positive' : 'neutral'} size={48} />
        </Row>
        <Text color="secondary">{describeStatus()}</Text>
      </Card>
      <Section title={t(isPro ? 'subscription.included' : 'subscription.proAdds')}>
        <ProBenefits />
        <Text variant="caption" color="secondary">
          {t('subscription.afterPro')}
        </Text>
      </Section>
    </Screen>
  );
}
