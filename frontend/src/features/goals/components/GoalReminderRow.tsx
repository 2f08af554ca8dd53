import { useNavigation } from '@react-navigation/native';
import type { SavingsGoal } from '@roadtally/domain/records/planning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useIsReminderOff } from '@/features/reminders';
import { useFormat } from '@/i18n/use-format';

import { formatHour, formatWeekday } from '../data/reminder-time';

export function GoalReminderRow({ goal }: { goal: SavingsGoal }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOff = useIsReminderOff('goal');
  if (isOff)
    return (
      <ListRow
        title={t('goals.detail.reminder')}
        subtitle={t('goals.detail.reminderOff')}
        leading={<IconTile name="notifications-off-outline" tone="neutral" />}
        onPress={() => navigation.navigate('Settings')}
      />
    );
  return (
    <ListRow
      title={t('goals.detail.reminder')}
      subtitle={t('goals.detail.reminderTime', {
        weekday: formatWeekday(format, goal.reminderWeekday),
        time: formatHour(format, goal.reminderHour),
      })}
      leading={<IconTile name="notifications-outline" />}
      onPress={() => navigation.navigate('GoalEditor', { goalId: goal.id })}
    />
  );
}
