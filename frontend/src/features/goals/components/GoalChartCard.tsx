import type { GoalSchedule } from '@roadtally/domain/goals/progress';
import { parseCalendarDate } from '@roadtally/domain/time/dates';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TrendChart } from '@/components/TrendChart';
import { useFormat } from '@/i18n/use-format';

import type { GoalDetails } from '../data/goal-queries';
import { getGoalState, GOAL_TONES } from './goal-display';

function ScheduleText({ schedule, remainingMinor }: { schedule: GoalSchedule; remainingMinor: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const date = formatDate(schedule.dueDate);
  if (schedule.pace === 'pastDue')
    return <Text variant="strong">{t('goals.detail.pastDue', { date, amount: formatMoney(remainingMinor) })}</Text>;
  return (
    <Stack gap="none">
      <Text variant="strong">{t('goals.detail.perWeek', { date, amount: formatMoney(schedule.perWeekMinor) })}</Text>
      <Text color="secondary">
        {t(`goals.detail.pace.${schedule.pace}`, { amount: formatMoney(Math.abs(schedule.leadMinor)) })}
      </Text>
    </Stack>
  );
}

export function GoalChartCard({ progress, history, today }: GoalDetails & { today: Date }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const { goal, savedMinor, schedule } = progress;
  const target = formatMoney(goal.targetMinor);
  const startDate = min([today, goal.createdAt, history[0]?.date ?? today]);
  const getDayNumber = (date: Date | string): number => differenceInCalendarDays(date, startDate) + 1;

  // A balance holds until the next entry, so each entry is a vertical step in the middle of its day.
  const steps = history.flatMap(({ date, amountMinor, balanceMinor }) =>
    [balanceMinor - amountMinor, balanceMinor].map((y) => ({ x: getDayNumber(date) - 0.5, y })),
  );
  const currentPoint = { x: getDayNumber(max([today, history.at(-1)?.date ?? today])), y: savedMinor };
  const dueX = schedule === null ? 0 : getDayNumber(parseCalendarDate(schedule.dueDate));
  const forecast = { label: t('goals.detail.toDueDate'), points: [currentPoint, { x: dueX, y: goal.targetMinor }] };

  return (
    <Card>
      <Text variant="overline" color="secondary" role="heading">
        {t('goals.detail.chartTitle')}
      </Text>
      <TrendChart
        description={t('goals.detail.chartDescription', {
          date: formatDate(startDate),
          saved: formatMoney(savedMinor),
          target,
        })}
        tone={GOAL_TONES[getGoalState(progress)]}
        actual={{ label: t('goals.detail.saved'), points: [{ x: 0, y: 0 }, ...steps, currentPoint] }}
        forecast={dueX > currentPoint.x ? forecast : undefined}
        reference={{ label: t('goals.detail.targetLine', { amount: target }), y: goal.targetMinor }}
        startDate={startDate}
        dayCount={Math.max(currentPoint.x, dueX)}
      />
      {schedule && (
        <>
          <Divider />
          <ScheduleText schedule={schedule} remainingMinor={progress.remainingMinor} />
        </>
      )}
    </Card>
  );
}
