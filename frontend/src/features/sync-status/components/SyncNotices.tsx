import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useLocalValue } from '@/hooks/use-local-value';
import { useFormat } from '@/i18n/use-format';
import { hasCompletedFirstPull } from '@/sync/pull';

import { useSyncStatus } from '../hooks/use-sync-status';

function FirstSyncCard(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { receivedCount, totalCount } = useSyncStatus('progress') ?? { receivedCount: 0, totalCount: null };
  return (
    <Card gap="sm" testID="first-sync">
      <Text variant="strong">{t('sync.firstSyncTitle')}</Text>
      {totalCount !== null && <ProgressBar label={t('sync.firstSyncTitle')} fraction={receivedCount / totalCount} />}
      <Text variant="caption" color="secondary">
        {totalCount === null
          ? t('sync.firstSyncMessage')
          : t('sync.firstSyncProgress', { received: formatNumber(receivedCount), total: formatNumber(totalCount) })}
      </Text>
    </Card>
  );
}

/** The sync states that the user must see: an expired session and an unfinished first sync. */
export function SyncNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failure = useSyncStatus('failure');
  const isFirstSync = useLocalValue(hasCompletedFirstPull) === false;
  return (
    <>
      {failure === 'sessionExpired' && (
        <Banner
          tone="warning"
          title={t('sync.expiredTitle')}
          message={t('sync.failure.sessionExpired')}
          actions={[{ label: t('sync.signInAgain'), onPress: () => navigation.navigate('SignIn') }]}
        />
      )}
      {isFirstSync && <FirstSyncCard />}
    </>
  );
}
