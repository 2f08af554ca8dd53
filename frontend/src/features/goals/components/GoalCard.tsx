import type { GoalProgress } from '@roadtally/domain/goals/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressCard } from '@/components/ProgressCard';
import { StatRow } from '@/components/Stat';
import { useFormat } from '@/i18n/use-format';

import { getGoalState, GOAL_TONES } from './goal-display';

const STATUS_ICONS = { active: 'flag-outline', reached: 'trophy-outline', archived: 'archive-outline' } as const;

function GoalStats({ progress: { remainingMinor, schedule } }: { progress: GoalProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();

  function listScheduleStats(): { label: string; value: string }[] {
    if (schedule === null) return [];
    if (schedule.pace === 'pastDue')
      return [{ label: t('goals.card.daysPastDue'), value: formatNumber(-schedule.daysLeft) }];
    return [
      { label: t('goals.card.perWeek'), value: formatMoney(schedule.perWeekMinor) },
      { label: t('goals.card.daysLeft'), value: formatNumber(schedule.daysLeft) },
    ];
  }

  const remainingStat = { label: t('goals.card.remaining'), value: formatMoney(remainingMinor) };
  return <StatRow variant="strong" stats={[remainingStat, ...listScheduleStats()]} />;
}

/** Without `onPress`, the card heads the detail screen. */
export function GoalCard({ progress, onPress }: { progress: GoalProgress; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatPercent } = useFormat();
  const { goal, status, percent } = progress;
  const state = getGoalState(progress);
  return (
    <ProgressCard
      icon={STATUS_ICONS[status]}
      title={goal.name}
      subtitle={
        goal.dueDate === null ? t('goals.card.noDueDate') : t('goals.card.due', { date: formatDate(goal.dueDate) })
      }
      stateLabel={t(`goals.states.${state}`)}
      tone={GOAL_TONES[state]}
      amount={formatMoney(progress.savedMinor)}
      amountCaption={t('goals.card.savedOf', { target: formatMoney(goal.targetMinor) })}
      percent={percent}
      barLabel={t('goals.card.barLabel', { name: goal.name, percent: formatPercent(percent / 100) })}
      onPress={onPress}
      testID="goal-card"
    >
      {status === 'active' && <GoalStats progress={progress} />}
    </ProgressCard>
  );
}
