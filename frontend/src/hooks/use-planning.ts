import type { GoalProgress } from '@roadtally/domain/goals/progress';
import type { LimitStatus } from '@roadtally/domain/limits/status';
import type { UseQueryResult } from '@tanstack/react-query';

import { GOAL_TOPICS, listGoalProgress } from '@/db/goals';
import { LIMIT_TOPICS, listLimitStatuses } from '@/db/limits';

import { useStoreQuery } from './use-store-query';

// Home stays mounted and shares these queries, so Limits & Goals opens from the cache.

export function useLimitStatuses(today: Date): UseQueryResult<LimitStatus[]> {
  return useStoreQuery({ key: ['limits', today], topics: LIMIT_TOPICS, read: (db) => listLimitStatuses(db, today) });
}

export function useGoalProgress(today: Date): UseQueryResult<GoalProgress[]> {
  return useStoreQuery({ key: ['goals', today], topics: GOAL_TOPICS, read: (db) => listGoalProgress(db, today) });
}
