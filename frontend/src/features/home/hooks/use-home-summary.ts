import { getTimeRange, type Period } from '@roadtally/domain/time/periods';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useOnForeground } from '@/hooks/use-clock';
import { useStoreQuery } from '@/hooks/use-store-query';

import { type HomeSummary, readHomeSummary } from '../data/home-summary';

const OPEN_SHIFT_REFRESH_MS = 30_000;

export function useHomeSummary(period: Period): UseQueryResult<HomeSummary> {
  const summary = useStoreQuery({
    key: ['homeSummary', getTimeRange(period)],
    topics: ['transaction', 'shift'],
    read: (db) => readHomeSummary(db, period, new Date()),
    keepsPreviousData: true,
  });

  // The hours of an open shift grow without any write.
  const { refetch } = summary;
  const hasOpenShift = summary.data?.hasOpenShift;
  useOnForeground(() => hasOpenShift && void refetch());
  useEffect(() => {
    if (!hasOpenShift) return undefined;
    const timer = setInterval(() => void refetch(), OPEN_SHIFT_REFRESH_MS);
    return () => clearInterval(timer);
  }, [hasOpenShift, refetch]);

  return summary;
}
