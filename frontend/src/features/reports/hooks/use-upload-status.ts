import { eq } from 'drizzle-orm';

import { uploads } from '@/db/schema/local';
import { useSyncStatus } from '@/features/sync-status';
import { useStoreQuery } from '@/hooks/use-store-query';

/** Returns why the report's PDF is still in the upload queue, or null when it is not. */
export function useUploadStatus(reportId: string): 'pending' | 'offline' | 'rejected' | null {
  const syncFailure = useSyncStatus('failure');
  const uploadFailure = useSyncStatus('uploadFailure');
  const queuedUploads = useStoreQuery({
    key: ['reportUploads'],
    topics: ['upload'],
    read: (db) => db.select().from(uploads).where(eq(uploads.entity, 'report')).all(),
  });

  const upload = queuedUploads.data?.find(({ id }) => id === reportId);
  if (upload === undefined) return null;
  if (upload.rejectionReason !== null) return 'rejected';
  return syncFailure === 'offline' || uploadFailure === 'offline' ? 'offline' : 'pending';
}
