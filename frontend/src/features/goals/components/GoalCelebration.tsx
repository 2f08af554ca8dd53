import { useIsFocused } from '@react-navigation/native';
import type { GoalProgress } from '@roadtally/domain/goals/progress';
import type { SavingsGoal } from '@roadtally/domain/records/planning';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Figure } from '@/components/Figure';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDevice } from '@/device/device';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';

import { claimCelebrations } from '../data/goal-writes';
import { TrophyBurst } from './TrophyBurst';

/** Celebrates each of `goals` once, whether a contribution, an edit or a sync reached its target. */
export function GoalCelebration({ goals }: { goals: GoalProgress[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { store } = useAccount();
  const { haptics } = useDevice();
  const isFocused = useIsFocused();
  const [queue, setQueue] = useState<SavingsGoal[]>([]);

  useEffect(() => {
    const reachedGoals = goals.filter(({ status }) => status === 'reached').map(({ goal }) => goal);
    if (!isFocused || reachedGoals.length === 0) return;
    store
      .write((writer) => claimCelebrations(writer, reachedGoals))
      .then((claimedGoals) => {
        if (claimedGoals.length === 0) return;
        haptics.playSuccess();
        setQueue((queuedGoals) => [...queuedGoals, ...claimedGoals]);
      }, console.error);
  }, [goals, isFocused, store, haptics]);

  const [goal, ...remainingGoals] = queue;
  if (goal === undefined) return null;
  const showNext = (): void => setQueue(remainingGoals);
  return (
    <Sheet
      title={t('goals.celebration.title')}
      onClose={showNext}
      footer={<Button label={t('common.done')} onPress={showNext} />}
    >
      <TrophyBurst key={goal.id} />
      <Figure variant="hero" color="positive" align="center">
        {formatMoney(goal.targetMinor)}
      </Figure>
      <Text color="secondary" align="center">
        {t('goals.celebration.message', { name: goal.name })}
      </Text>
    </Sheet>
  );
}
