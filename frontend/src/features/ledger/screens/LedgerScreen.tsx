import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { MoneySumsRow } from '@/components/MoneySumsRow';
import { LoadingState, ReadErrorState } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SearchBox } from '@/components/SearchBox';
import type { LedgerFilter, TabParams } from '@/navigation/routes';
import { SPACING } from '@/theme/metrics';
import { useLayout } from '@/theme/use-theme';

import { LedgerFilterBar } from '../components/LedgerFilterBar';
import { LedgerList } from '../components/LedgerList';
import { useLedger } from '../hooks/use-ledger';

function FilteredLedger({ initialFilter }: { initialFilter: LedgerFilter }): ReactNode {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(initialFilter);
  const [search, setSearch] = useState('');
  const { items, itemsKey, sums, isError, loadMore, retry } = useLedger(filter, useDeferredValue(search));
  const isFiltered = search !== '' || Object.values(filter).some((value) => value !== undefined);

  const addAction = {
    label: t('ledger.addRecord'),
    onPress: () =>
      navigation.navigate('TransactionEditor', { type: filter.type ?? (filter.categoryId ? 'expense' : 'income') }),
  };

  function clearFilters(): void {
    setFilter({});
    setSearch('');
  }

  function renderContent(): ReactNode {
    if (isError) return <ReadErrorState onRetry={retry} />;
    if (items === undefined) return <LoadingState />;
    if (items.length > 0)
      return (
        <LedgerList
          items={items}
          key={itemsKey}
          header={
            <Card>
              <MoneySumsRow sums={sums} />
            </Card>
          }
          onEndReached={loadMore}
        />
      );
    if (isFiltered)
      return <EmptyState icon="search-outline" title={t('ledger.noMatchTitle')} message={t('ledger.noMatchMessage')} />;
    return (
      <EmptyState
        icon="receipt-outline"
        title={t('ledger.emptyTitle')}
        message={t('ledger.emptyMessage')}
        action={addAction}
      />
    );
  }

  return (
    <Screen
      variant="tab"
      title={t('tabs.Ledger')}
      isScrollable={false}
      headerActions={
        <>
          {isFiltered && <Button variant="text" size="small" label={t('ledger.clearFilters')} onPress={clearFilters} />}
          <IconButton icon="add-circle" color="accent" {...addAction} />
        </>
      }
    >
      <View style={{ paddingHorizontal: gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.sm }}>
        <SearchBox label={t('ledger.searchNotes')} value={search} onChange={setSearch} />
      </View>
      <LedgerFilterBar filter={filter} onChange={setFilter} />
      {renderContent()}
    </Screen>
  );
}

export function LedgerScreen({ route: { params } }: BottomTabScreenProps<TabParams, 'Ledger'>): ReactNode {
  return <FilteredLedger key={params?.requestedAt} initialFilter={params?.filter ?? {}} />;
}
