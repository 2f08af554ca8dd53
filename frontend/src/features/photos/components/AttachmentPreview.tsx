import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { LoadingState } from '@/components/QueryView';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useAccount } from '@/session/account';
import { resolveRecordFile } from '@/sync/downloads';

import { PhotoPreview } from './PhotoPreview';

/** Shows a saved photo, and downloads it when it was taken on another phone. */
export function AttachmentPreview({ attachmentId }: { attachmentId: string }): ReactNode {
  const { t } = useTranslation();
  const { api, directory } = useAccount();
  const uri = useStoreQuery({
    key: ['attachmentUri', attachmentId],
    topics: ['attachment'],
    read: () => resolveRecordFile(api, directory, 'attachment', attachmentId),
  });

  if (uri.isError)
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message={t('photos.unavailable')}
        actions={[{ label: t('common.retry'), onPress: () => void uri.refetch() }]}
      />
    );
  return uri.data === undefined ? <LoadingState /> : <PhotoPreview uri={uri.data} />;
}
