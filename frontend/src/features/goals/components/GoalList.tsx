import { useNavigation } from '@react-navigation/native';
import type { GoalProgress } from '@roadtally/domain/goals/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { NotificationsOffBanner } from '@/features/reminders';
import { useFormat } from '@/i18n/use-format';

import { GoalCard } from './GoalCard';
import { GoalCelebration } from './GoalCelebration';

/** Sorts goals without a due date last. */
function getDaysLeft({ schedule }: GoalProgress): number {
  return schedule?.daysLeft ?? Number.MAX_SAFE_INTEGER;
}

/** Active goals by due date, then reached and archived ones. */
export function GoalList({ goals }: { goals: GoalProgress[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  if (goals.length === 0)
    return <EmptyState icon="flag-outline" title={t('goals.emptyTitle')} message={t('goals.emptyMessage')} />;

  const activeGoals = goals
    .filter(({ status }) => status === 'active')
    .sort((left, right) => getDaysLeft(left) - getDaysLeft(right));
  const reachedGoals = goals.filter(({ status }) => status === 'reached');
  const archivedGoals = goals.filter(({ status }) => status === 'archived');

  const openGoal = (goalId: string): void => navigation.navigate('GoalDetail', { goalId });
  const renderCard = (progress: GoalProgress): ReactNode => (
    <GoalCard key={progress.goal.id} progress={progress} onPress={() => openGoal(progress.goal.id)} />
  );

  return (
    <>
      {activeGoals.map(renderCard)}
      {activeGoals.length > 0 && <NotificationsOffBanner />}
      {reachedGoals.length > 0 && <Section title={t('goals.states.reached')}>{reachedGoals.map(renderCard)}</Section>}
      {archivedGoals.length > 0 && (
        <Section title={t('goals.states.archived')}>
          <ListCard>
            {archivedGoals.map(({ goal, savedMinor }) => (
              <ListRow
                key={goal.id}
                title={goal.name}
                subtitle={t('goals.card.amountOfTarget', {
                  saved: formatMoney(savedMinor),
                  target: formatMoney(goal.targetMinor),
                })}
                leading={<IconTile name="archive-outline" tone="neutral" />}
                onPress={() => openGoal(goal.id)}
                testID="archived-goal"
              />
            ))}
          </ListCard>
        </Section>
      )}
      <GoalCelebration goals={goals} />
    </>
  );
}
