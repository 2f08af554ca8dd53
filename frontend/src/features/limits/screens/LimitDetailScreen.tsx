import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { DetailActions } from '@/components/DetailActions';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TransactionRow } from '@/components/TransactionRow';
import { LIMIT_TOPICS } from '@/db/limits';
import { useToday } from '@/hooks/use-clock';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';

import { EarlierPeriodRow } from '../components/EarlierPeriodRow';
import { LimitCard } from '../components/LimitCard';
import { LimitChartCard } from '../components/LimitChartCard';
import { type LimitDetails, readLimitDetails } from '../data/limit-queries';
import { useOpenLimitExpenses } from '../hooks/use-open-limit-expenses';

function LimitDetail({ details, today }: { details: LimitDetails; today: Date }): ReactNode {
  const { limit, dailyMinor, latestExpenses, expenseCount, earlierPeriods } = details;
  const { budget } = limit;
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const openExpenses = useOpenLimitExpenses(budget);
  const seeAllAction = {
    label: t('limits.detail.seeAll', { total: formatNumber(expenseCount) }),
    onPress: () => openExpenses(limit.period),
  };

  return (
    <Screen
      title={t(`limits.card.${budget.period}`)}
      headerActions={
        <DetailActions
          editLabel={t('limits.edit')}
          onEdit={() => navigation.navigate('LimitEditor', { budgetId: budget.id })}
          deleteLabel={t('limits.delete')}
          confirmation={{ title: t('limits.editor.deleteTitle'), message: t('limits.editor.deleteMessage') }}
          deleteRecord={(writer) => writer.delete('budget', budget.id)}
          deletedMessage={t('limits.editor.deleted')}
        />
      }
    >
      <LimitCard limit={limit} />
      {expenseCount > 0 && <LimitChartCard limit={limit} dailyMinor={dailyMinor} />}
      <Section
        title={t(`limits.detail.expenses.${budget.period}`)}
        action={expenseCount > latestExpenses.length ? seeAllAction : undefined}
      >
        {expenseCount === 0 ? (
          <Text color="secondary">{t('limits.detail.noExpenses')}</Text>
        ) : (
          <ListCard>
            {latestExpenses.map((expense) => (
              <TransactionRow key={expense.id} transaction={expense} showsDate />
            ))}
          </ListCard>
        )}
      </Section>
      {earlierPeriods.length > 0 && (
        <Section title={t(`limits.detail.earlier.${budget.period}`)}>
          <ListCard>
            {earlierPeriods.map((earlier) => (
              <EarlierPeriodRow
                key={earlier.period.start.getTime()}
                {...earlier}
                today={today}
                onPress={() => openExpenses(earlier.period)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}

export function LimitDetailScreen({ route }: ScreenProps<'LimitDetail'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { budgetId } = route.params;
  const query = useStoreQuery({
    key: ['limitDetails', budgetId, today],
    topics: LIMIT_TOPICS,
    read: (db) => readLimitDetails(db, budgetId, today),
  });
  return (
    <QueryScreen title={t('limits.detail.title')} query={query}>
      {(details) => <LimitDetail details={details} today={today} />}
    </QueryScreen>
  );
}
