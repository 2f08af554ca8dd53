import { useNavigation } from '@react-navigation/native';
import type { Transaction } from '@roadtally/domain/records/ledger';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '@/hooks/use-catalog';
import { useFormat } from '@/i18n/use-format';

import { getCategoryIcon } from './catalog-options';
import { IconTile, InitialTile } from './Icon';
import { ListRow } from './ListRow';

interface TransactionRowProps {
  transaction: Transaction;
  rejectionReason?: string | null;
  isDisabled?: boolean;
  /** For lists that are not grouped by day. */
  showsDate?: boolean;
}

export function TransactionRow({
  transaction,
  rejectionReason,
  isDisabled,
  showsDate,
}: TransactionRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { platformsById, categoriesById } = useCatalog();
  const { id, type, amountMinor, date, note, attachmentId } = transaction;
  const platform = platformsById[transaction.platformId ?? ''];
  const category = categoriesById[transaction.categoryId ?? ''];
  const details = [
    format.formatDate(date, showsDate ? 'weekdayAndDay' : 'time'),
    attachmentId && t('ledger.hasPhoto'),
    note,
  ]
    .filter(Boolean)
    .join(' · ');

  const shared = {
    subtitle: rejectionReason ? t('ledger.rejected', { reason: rejectionReason }) : details,
    subtitleColor: rejectionReason ? ('danger' as const) : undefined,
    lineCount: 1,
    onPress: () => !isDisabled && navigation.navigate('TransactionEditor', { transactionId: id }),
    testID: 'transaction-row',
  };

  if (type === 'expense') {
    return (
      <ListRow
        {...shared}
        title={category?.name ?? t('terms.expense')}
        value={format.formatMoney(-amountMinor)}
        leading={<IconTile name={getCategoryIcon(category)} tone="neutral" />}
      />
    );
  }
  const tile = platform ? (
    <InitialTile name={platform.name} color={platform.color} />
  ) : (
    <IconTile name="arrow-down" tone="positive" />
  );
  return (
    <ListRow
      {...shared}
      title={platform?.name ?? t('terms.income')}
      value={`+${format.formatMoney(amountMinor)}`}
      valueColor="positive"
      leading={tile}
    />
  );
}
