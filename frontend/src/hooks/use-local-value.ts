import type { LocalValue } from '@/db/local-values';

import { useStoreQuery } from './use-store-query';

/** Returns undefined until the value is read. */
export function useLocalValue<Value>({ topic, read }: LocalValue<Value>): Value | undefined {
  return useStoreQuery({ key: [topic], topics: [topic], read }).data;
}
