import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { GoalList } from '@/features/goals';
import { useToday } from '@/hooks/use-clock';
import { useGoalProgress, useLimitStatuses } from '@/hooks/use-planning';
import type { ScreenProps } from '@/navigation/routes';

import { LimitList } from '../components/LimitList';

const TABS = ['limits', 'goals'] as const;

export function LimitsAndGoalsScreen({ navigation }: ScreenProps<'LimitsAndGoals'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const limits = useLimitStatuses(today);
  const goals = useGoalProgress(today);
  const hasOnlyGoals = limits.data?.length === 0 && Boolean(goals.data?.length);
  const [tab, setTab] = useState<(typeof TABS)[number]>(hasOnlyGoals ? 'goals' : 'limits');

  return (
    <Screen
      title={t('limits.screenTitle')}
      footer={
        <Button
          icon="add"
          label={t(`${tab}.add`)}
          onPress={() => navigation.navigate(tab === 'limits' ? 'LimitEditor' : 'GoalEditor')}
        />
      }
    >
      <SegmentedControl
        label={t('limits.tabs.label')}
        options={TABS.map((value) => ({ value, label: t(`limits.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'limits' && <QueryView query={limits}>{(data) => <LimitList limits={data} />}</QueryView>}
      {tab === 'goals' && <QueryView query={goals}>{(data) => <GoalList goals={data} />}</QueryView>}
    </Screen>
  );
}
