import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getRecordFileName } from '@/db/record-files';
import { PhotoPreview } from '@/features/photos';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useAccount } from '@/session/account';

export function DraftPhoto({ draftId, width, height }: { draftId: string; width?: number; height: number }): ReactNode {
  const { directory } = useAccount();
  const uri = useStoreQuery({
    key: ['draftPhotoUri', draftId],
    topics: [],
    read: () => directory.getFileUri(getRecordFileName('attachment', draftId)),
  }).data;
  return <View style={{ width, height }}>{!!uri && <PhotoPreview uri={uri} height={height} />}</View>;
}
