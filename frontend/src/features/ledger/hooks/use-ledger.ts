import type { Transaction } from '@roadtally/domain/records/ledger';
import { parseCalendarDate } from '@roadtally/domain/time/dates';
import { getPeriod, getTimeRange } from '@roadtally/domain/time/periods';
import type { MoneySums } from '@roadtally/domain/totals/totals';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { sumTransactions, type TransactionFilter } from '@/db/totals';
import { useStoreQuery } from '@/hooks/use-store-query';
import type { LedgerFilter } from '@/navigation/routes';
import { useIsSelectedTab } from '@/navigation/use-is-selected-tab';
import { useAccount } from '@/session/account';

import { buildLedgerItems, type LedgerItem, readLedgerPage } from '../data/ledger-page';

interface Ledger {
  /** Undefined while the first page loads. */
  items: LedgerItem[] | undefined;
  /** Identifies the filter of `items`, so that a new result starts at the top. */
  itemsKey: string | undefined;
  sums: MoneySums | undefined;
  isError: boolean;
  loadMore: () => void;
  retry: () => void;
}

export function useLedger({ period, ...fields }: LedgerFilter, noteSearch: string): Ledger {
  const { store } = useAccount();
  const isVisible = useIsSelectedTab();
  const range = period && getTimeRange(getPeriod(period.kind, parseCalendarDate(period.date)));
  const filter: TransactionFilter = { ...fields, range, noteSearch };

  const pages = useInfiniteQuery({
    queryKey: ['ledgerPages', filter],
    meta: { topics: ['transaction'], isVisible },
    queryFn: ({ pageParam }) => readLedgerPage(store.db, filter, pageParam),
    initialPageParam: undefined as Transaction | undefined,
    getNextPageParam: (page) => (page.hasMore ? page.transactions.at(-1) : undefined),
    placeholderData: keepPreviousData,
  });
  // The sums scan every matching row, so they wait until the visible rows are read.
  const sums = useStoreQuery({
    key: ['ledgerSums', filter],
    topics: ['transaction'],
    read: (db) => sumTransactions(db, filter),
    isVisible,
    isPaused: pages.isPending || pages.isPlaceholderData,
  });

  return {
    items: pages.data && buildLedgerItems(pages.data.pages),
    itemsKey: JSON.stringify(pages.data?.pages[0]?.filter),
    sums: sums.data,
    isError: pages.isError,
    loadMore: () => pages.hasNextPage && !pages.isFetching && void pages.fetchNextPage(),
    retry: () => void pages.refetch(),
  };
}
