import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Database } from '@/db/database';
import { useStoreQuery } from '@/hooks/use-store-query';
import { pullCursor } from '@/sync/pull';

/**
 * Reads an editor's record. An existing one is read again after each pull, so that saving cannot undo what
 * another phone changed meanwhile.
 */
export function useEditorData<Data>(
  { isExisting }: { isExisting: boolean },
  read: (db: Database) => Promise<Data | null>,
): UseQueryResult<Data | null> {
  const queryClient = useQueryClient();
  const key = ['editorData', useId()];
  return useStoreQuery({
    key,
    topics: isExisting ? [pullCursor.topic] : [],
    // When a pull deletes the record, the form keeps its text and saving reports the deletion.
    read: async (db) => (await read(db)) ?? queryClient.getQueryData<Data>(key) ?? null,
  });
}
