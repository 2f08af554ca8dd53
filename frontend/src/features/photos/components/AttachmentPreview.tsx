import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { LoadingState } from '@/components/QueryView';
import { findRecord } from '@/db/records';
import { useDevice } from '@/device/device';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useAccount } from '@/session/account';
import { resolveRecordFile } from '@/sync/downloads';

import { PhotoPreview } from './PhotoPreview';

function DownloadFailureBanner({ attachmentId, onRetry }: { attachmentId: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { network } = useDevice();
  const isUploaded = useStoreQuery({
    key: ['isAttachmentUploaded', attachmentId],
    topics: ['attachment'],
    read: async (db) => Boolean((await findRecord(db, 'attachment', attachmentId))?.storageKey),
  }).data;
  useEffect(() => network.subscribe((isConnected) => isConnected && onRetry()), [network, onRetry]);

  if (isUploaded === undefined) return null;
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      message={t(isUploaded ? 'photos.unavailable' : 'photos.notUploaded')}
      actions={[{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}

/** Shows a saved photo, and downloads it when it was taken on another phone. */
export function AttachmentPreview({ attachmentId }: { attachmentId: string }): ReactNode {
  const { api, directory } = useAccount();
  const uri = useStoreQuery({
    key: ['attachmentUri', attachmentId],
    topics: ['attachment'],
    read: () => resolveRecordFile(api, directory, 'attachment', attachmentId),
  });

  if (uri.isError) return <DownloadFailureBanner attachmentId={attachmentId} onRetry={() => void uri.refetch()} />;
  return uri.data === undefined ? <LoadingState /> : <PhotoPreview uri={uri.data} />;
}
