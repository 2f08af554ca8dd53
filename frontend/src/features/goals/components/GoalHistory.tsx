import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/use-format';

import { getDirection } from '../data/contribution-form';
import type { GoalDetails, HistoryEntry } from '../data/goal-queries';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 25;

function HistoryRow({ entry, isOpening }: { entry: HistoryEntry; isOpening: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const navigation = useNavigation();
  const { id, goalId, amountMinor } = entry;
  const direction = getDirection(amountMinor);
  const isDeposit = direction === 'deposit';
  return (
    <ListRow
      title={isOpening ? t('goals.detail.openingBalance') : t(`goals.contribution.${direction}.row`)}
      subtitle={formatDate(entry.date)}
      leading={isDeposit ? <IconTile name="add" tone="positive" /> : <IconTile name="remove" tone="neutral" />}
      value={`${isDeposit ? '+' : ''}${formatMoney(amountMinor)}`}
      valueColor={isDeposit ? 'positive' : 'text'}
      valueCaption={t('goals.detail.balance', { amount: formatMoney(entry.balanceMinor) })}
      onPress={() => navigation.navigate('ContributionEditor', { goalId, contributionId: id })}
      testID="contribution-row"
    />
  );
}

/** Contributions and withdrawals, newest first. */
export function GoalHistory({ progress, history }: GoalDetails): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const entries = history.slice(-rowCount).reverse();
  return (
    <Section title={t('goals.detail.history')}>
      {history.length === 0 ? (
        <Text color="secondary">{t('goals.detail.noHistory')}</Text>
      ) : (
        <ListCard>
          {entries.map((entry) => (
            <HistoryRow key={entry.id} entry={entry} isOpening={entry.date === progress.goal.createdAt} />
          ))}
          {history.length > rowCount && (
            <Button
              variant="text"
              size="small"
              label={t('goals.detail.showMore')}
              onPress={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          )}
        </ListCard>
      )}
    </Section>
  );
}
