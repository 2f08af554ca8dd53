import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from '@/hooks/use-store-query';

import { findShiftDetails, type ShiftDetails } from '../data/shift-queries';

export function useShiftDetails(shiftId: string): UseQueryResult<ShiftDetails | null> {
  return useStoreQuery({
    key: ['shiftDetails', shiftId],
    topics: ['shift', 'transaction'],
    read: (db) => findShiftDetails(db, shiftId),
  });
}
