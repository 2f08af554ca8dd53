import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from '@/hooks/use-store-query';

import { type CategoryUsage, listCategoryUsage } from '../data/categories';

export function useCategoryUsage(): UseQueryResult<CategoryUsage[]> {
  return useStoreQuery({
    key: ['categoryUsage'],
    topics: ['category', 'transaction', 'budget'],
    read: listCategoryUsage,
  });
}
