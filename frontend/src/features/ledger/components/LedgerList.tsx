import { parseCalendarDate } from '@roadtally/domain/time/dates';
import { getPeriod } from '@roadtally/domain/time/periods';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSegment } from '@/components/ListSegment';
import { Row } from '@/components/Stack';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { Text } from '@/components/Text';
import { TransactionRow } from '@/components/TransactionRow';
import { VirtualList } from '@/components/VirtualList';
import { useRejectedItems } from '@/features/sync-status';
import { useToday } from '@/hooks/use-clock';
import { useFormat } from '@/i18n/use-format';
import { SPACING } from '@/theme/metrics';

import type { LedgerItem } from '../data/ledger-page';
import { useDeleteTransaction } from '../hooks/use-delete-transaction';

function DayHeader({ day, netMinor, today }: { day: string; netMinor: number; today: Date }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      style={{ paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs }}
      testID="day-header"
    >
      <Text variant="label" role="heading" fill>
        {format.formatPeriodName(getPeriod('day', parseCalendarDate(day)), today)}
      </Text>
      <Text variant="label" color="secondary">
        {t('ledger.dayNet', { amount: format.formatMoney(netMinor) })}
      </Text>
    </Row>
  );
}

interface LedgerListProps {
  items: LedgerItem[];
  header: ReactElement;
  onEndReached: () => void;
}

export function LedgerList({ items, header, onEndReached }: LedgerListProps): ReactNode {
  const today = useToday();
  const rejectedItems = useRejectedItems();
  const { run: deleteTransaction } = useDeleteTransaction();

  function renderItem({ item }: { item: LedgerItem }): ReactElement {
    if (item.kind === 'day') return <DayHeader day={item.key} netMinor={item.netMinor} today={today} />;
    return (
      <ListSegment isFirst={item.isFirstOfDay} isLast={item.isLastOfDay}>
        <SwipeToDelete onDelete={() => deleteTransaction(item.transaction)}>
          {(isSwiping) => (
            <TransactionRow
              transaction={item.transaction}
              rejectionReason={rejectedItems.find(({ id }) => id === item.key)?.rejectionReason}
              isDisabled={isSwiping}
            />
          )}
        </SwipeToDelete>
      </ListSegment>
    );
  }

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
    />
  );
}
