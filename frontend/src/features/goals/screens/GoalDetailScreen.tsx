import { useNavigation } from '@react-navigation/native';
import type { GoalProgress } from '@roadtally/domain/goals/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Row } from '@/components/Stack';
import { GOAL_TOPICS } from '@/db/goals';
import { useToday } from '@/hooks/use-clock';
import { useStoreQuery } from '@/hooks/use-store-query';
import type { ScreenProps } from '@/navigation/routes';

import { GoalCard } from '../components/GoalCard';
import { GoalCelebration } from '../components/GoalCelebration';
import { GoalChartCard } from '../components/GoalChartCard';
import { GoalHistory } from '../components/GoalHistory';
import { GoalReminderRow } from '../components/GoalReminderRow';
import { type GoalDetails, readGoalDetails } from '../data/goal-queries';
import { useDeleteGoal, useSetGoalStatus } from '../hooks/use-goal-actions';

function ContributionButtons({ progress: { goal, savedMinor } }: { progress: GoalProgress }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm">
      <Button
        fill
        variant="secondary"
        icon="remove"
        label={t('goals.contribution.withdrawal.action')}
        isDisabled={savedMinor <= 0}
        onPress={() => navigation.navigate('ContributionEditor', { goalId: goal.id, direction: 'withdrawal' })}
      />
      <Button
        fill
        icon="add"
        label={t('goals.contribution.deposit.action')}
        onPress={() => navigation.navigate('ContributionEditor', { goalId: goal.id, direction: 'deposit' })}
      />
    </Row>
  );
}

function GoalDetail({ progress, history, today }: GoalDetails & { today: Date }): ReactNode {
  const { goal, status } = progress;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statusChange = useSetGoalStatus(goal.id);
  const deletion = useDeleteGoal(goal);
  const openEditor = (): void => navigation.navigate('GoalEditor', { goalId: goal.id });

  return (
    <Screen
      title={t('goals.detail.title')}
      headerActions={<IconButton icon="create-outline" color="accent" label={t('goals.edit')} onPress={openEditor} />}
      footer={
        status === 'archived' ? (
          <Button
            icon="arrow-undo-outline"
            label={t('goals.detail.restore')}
            onPress={() => statusChange.run('active')}
          />
        ) : (
          <ContributionButtons progress={progress} />
        )
      }
    >
      <GoalCard progress={progress} />
      {history.length > 0 && <GoalChartCard progress={progress} history={history} today={today} />}
      <GoalHistory progress={progress} history={history} />
      <Section title={t('goals.detail.manage')}>
        <ListCard>
          {status === 'active' && <GoalReminderRow goal={goal} />}
          {status !== 'archived' && (
            <ListRow
              title={t('goals.detail.archive')}
              subtitle={t('goals.detail.archiveHint')}
              leading={<IconTile name="archive-outline" tone="neutral" />}
              trailing={false}
              onPress={() => statusChange.run('archived')}
            />
          )}
          <ListRow
            title={t('goals.detail.delete')}
            titleColor="danger"
            leading={<IconTile name="trash-outline" tone="danger" />}
            trailing={false}
            onPress={deletion.run}
          />
        </ListCard>
      </Section>
      <GoalCelebration goals={[progress]} />
    </Screen>
  );
}

export function GoalDetailScreen({ route }: ScreenProps<'GoalDetail'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { goalId } = route.params;
  const query = useStoreQuery({
    key: ['goalDetails', goalId, today],
    topics: GOAL_TOPICS,
    read: (db) => readGoalDetails(db, goalId, today),
  });
  return (
    <QueryScreen title={t('goals.detail.title')} query={query}>
      {(details) => <GoalDetail {...details} today={today} />}
    </QueryScreen>
  );
}
