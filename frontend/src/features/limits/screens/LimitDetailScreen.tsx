import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { requestConfirmation } from '@/components/ConfirmationHost';
import { IconButton } from '@/components/IconButton';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { showToast } from '@/components/ToastHost';
import { TransactionRow } from '@/components/TransactionRow';
import { LIMIT_TOPICS } from '@/db/limits';
import { useAction } from '@/hooks/use-action';
import { useToday } from '@/hooks/use-clock';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';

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
  const { store } = useAccount();
  const openExpenses = useOpenLimitExpenses(budget);

  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('limits.editor.deleteTitle'),
      message: t('limits.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.write((writer) => writer.delete('budget', budget.id));
    showToast(t('limits.editor.deleted'));
    navigation.goBack();
  });
  const seeAllAction = {
    label: t('limits.detail.seeAll', { total: formatNumber(expenseCount) }),
    onPress: () => openExpenses(limit.period),
  };

  return (
    <Screen
      title={t(`limits.card.${budget.period}`)}
      headerActions={
        <>
          <IconButton
            icon="create-outline"
            color="accent"
            label={t('limits.edit')}
            onPress={() => navigation.navigate('LimitEditor', { budgetId: budget.id })}
          />
          <IconButton icon="trash-outline" color="danger" label={t('limits.delete')} onPress={deletion.run} />
        </>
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
