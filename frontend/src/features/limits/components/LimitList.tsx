import { useNavigation } from '@react-navigation/native';
import type { LimitStatus } from '@roadtally/domain/limits/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { NotificationsOffBanner } from '@/features/reminders';

import { LimitCard } from './LimitCard';

export function LimitList({ limits }: { limits: LimitStatus[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (limits.length === 0)
    return <EmptyState icon="wallet-outline" title={t('limits.emptyTitle')} message={t('limits.emptyMessage')} />;
  return (
    <>
      {limits.map((limit) => (
        <LimitCard
          key={limit.budget.id}
          limit={limit}
          onPress={() => navigation.navigate('LimitDetail', { budgetId: limit.budget.id })}
        />
      ))}
      <NotificationsOffBanner />
    </>
  );
}
