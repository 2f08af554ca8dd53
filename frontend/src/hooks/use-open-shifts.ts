import type { Shift } from '@roadtally/domain/records/shifts';

import { listOpenShifts } from '@/db/shifts';

import { useStoreQuery } from './use-store-query';

/** Newest first; undefined until read. */
export function useOpenShifts(): Shift[] | undefined {
  return useStoreQuery({ key: ['openShifts'], topics: ['shift'], read: listOpenShifts }).data;
}
