import { useNavigation } from '@react-navigation/native';

import type { LedgerFilter } from './routes';

/** Returns a function that shows the Ledger tab with exactly `filter` applied. */
export function useOpenLedger(): (filter: LedgerFilter) => void {
  const navigation = useNavigation();
  return (filter) =>
    navigation.navigate('Tabs', { screen: 'Ledger', params: { filter, requestedAt: Date.now() } }, { pop: true });
}
