import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { useRejectedItems, useSyncStatus, useUnsyncedCounts } from '../hooks/use-sync-status';

export function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failure = useSyncStatus('failure');
  const isPulling = useSyncStatus('progress') !== null;
  const { recordCount, fileCount } = useUnsyncedCounts();
  const needsAttention = useRejectedItems().length > 0 || (failure !== null && failure !== 'offline');
  const count = recordCount + fileCount;
  const openDetails = (): void => navigation.navigate('SyncStatus');

  if (count === 0 && failure === null && !isPulling)
    return <IconButton icon="cloud-done-outline" color="secondary" label={t('sync.synced')} onPress={openDetails} />;

  function getLabel(): string {
    if (count > 0) return t('sync.waiting', { count });
    if (failure === null) return t('sync.syncing');
    return t(needsAttention ? 'sync.attention' : 'sync.offline');
  }

  const label = getLabel();
  return (
    <Touchable aria-label={label} onPress={openDetails} style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}>
      <Badge
        label={label}
        tone={needsAttention ? 'warning' : 'neutral'}
        icon={failure === null ? 'cloud-upload-outline' : 'cloud-offline-outline'}
      />
    </Touchable>
  );
}
