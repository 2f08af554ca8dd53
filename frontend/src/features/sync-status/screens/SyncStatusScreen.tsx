import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { DetailRow } from '@/components/Stat';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { SyncNotices } from '../components/SyncNotices';
import { useRejectedItems, useSyncStatus, useUnsyncedCounts } from '../hooks/use-sync-status';

export function SyncStatusScreen({ navigation }: ScreenProps<'SyncStatus'>): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { sync } = useAccount();
  const recordFailure = useSyncStatus('failure');
  const uploadFailure = useSyncStatus('uploadFailure');
  const failure = recordFailure ?? uploadFailure;
  const { recordCount, fileCount } = useUnsyncedCounts();
  const rejectedItems = useRejectedItems();
  // The failure banner reports the outcome.
  const syncAction = useAction(sync.syncNow, 'inline');

  return (
    <Screen
      title={t('sync.title')}
      footer={
        <Button
          variant="secondary"
          icon="sync"
          label={t('sync.syncNow')}
          isBusy={syncAction.isRunning}
          onPress={syncAction.run}
        />
      }
    >
      <SyncNotices />
      {failure !== null && failure !== 'sessionExpired' && (
        <Banner tone="warning" message={t(`sync.failure.${failure}`)} />
      )}
      <Card>
        {recordCount + fileCount === 0 ? (
          <EmptyState
            icon="cloud-done-outline"
            tone="positive"
            title={t('sync.syncedTitle')}
            message={t('sync.syncedMessage')}
          />
        ) : (
          <>
            <EmptyState
              icon="phone-portrait-outline"
              title={t('sync.waitingTitle')}
              message={t('sync.waitingMessage')}
            />
            <DetailRow label={t('sync.waitingRecords')} value={formatNumber(recordCount)} />
            <DetailRow label={t('sync.waitingFiles')} value={formatNumber(fileCount)} />
          </>
        )}
      </Card>
      {rejectedItems.length > 0 && (
        <Section title={t('sync.rejectedTitle')}>
          <Text color="secondary">{t('sync.rejectedMessage')}</Text>
          <ListCard>
            {rejectedItems.map(({ entity, id, rejectionReason }) => (
              <ListRow
                key={entity + id}
                title={t(`sync.entities.${entity}`)}
                subtitle={rejectionReason ?? undefined}
                subtitleColor="danger"
                onPress={
                  entity === 'transaction'
                    ? () => navigation.navigate('TransactionEditor', { transactionId: id })
                    : undefined
                }
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
