import type { GoalSchedule } from '@roadtally/domain/goals/progress';
import type { Category } from '@roadtally/domain/records/ledger';
import { parseCalendarDate } from '@roadtally/domain/time/dates';
import { getPeriod } from '@roadtally/domain/time/periods';

import type { GoalResult, LimitResult } from '../compute/planning';
import type { DateRange, QueryOf } from '../query';
import type { Formatter } from './formatter';
import { describeCount, describeRange } from './phrases';

const PACE_WORDS: Record<GoalSchedule['pace'], string> = {
  ahead: 'ahead of an even pace',
  onTrack: 'on track',
  behind: 'behind an even pace',
  pastDue: 'past due',
};

function describeLimit(result: LimitResult, categories: Category[], formatter: Formatter): string {
  const { formatMoney, formatPercent } = formatter;
  const { budget, period, spentMinor, limitMinor, remainingMinor, percent } = result;
  const categoryName = categories.find(({ id }) => id === budget.categoryId)?.name ?? 'a deleted category';
  const name = `your ${period.kind}ly limit on ${budget.categoryId === null ? 'all expenses' : categoryName}`;
  const status =
    remainingMinor < 0
      ? `You're ${formatMoney(-remainingMinor)} over ${name}`
      : `You have ${formatMoney(remainingMinor)} left of ${name}`;
  const usage = `${formatMoney(spentMinor)} of ${formatMoney(limitMinor)} (${formatPercent(percent / 100)})`;
  return `${status}: ${usage} spent ${describeRange(period, formatter)}.`;
}

export function describeLimits(
  query: QueryOf<'limits'>,
  results: LimitResult[],
  categories: Category[],
  formatter: Formatter,
): string[] {
  const lines = results.map((result) => describeLimit(result, categories, formatter));
  if (results.some(({ period }) => query.kind === null || period.kind === query.kind)) return lines;
  const subject = query.categories === null ? 'spending limit' : `limit on ${query.categories.name}`;
  if (query.kind === null) return [`You have no ${subject}.`, 'You can add one in Limits & Goals.'];
  return [
    `You have no ${query.kind}ly ${subject} ${describeRange(getPeriod(query.kind, query.date), formatter)}.`,
    ...lines,
  ];
}

function describeGoal(result: GoalResult, formatter: Formatter): string {
  const { formatMoney, formatPercent, formatDate } = formatter;
  const { goal, savedMinor, remainingMinor, percent, schedule } = result;
  const saved = `${formatMoney(savedMinor)} saved of ${formatMoney(goal.targetMinor)} (${formatPercent(percent / 100)})`;
  const remaining = remainingMinor === 0 ? 'reached' : `${formatMoney(remainingMinor)} to go`;
  const due = schedule && ` Due ${formatDate(parseCalendarDate(schedule.dueDate))}, ${PACE_WORDS[schedule.pace]}.`;
  return `${goal.name}: ${saved}, ${remaining}.${due ?? ''}`;
}

function describeContributions(results: GoalResult[], range: DateRange, formatter: Formatter): string[] {
  const { formatMoney } = formatter;
  const addedMinor = results.reduce((sum, result) => sum + result.addedMinor, 0);
  const change =
    addedMinor < 0 ? `took ${formatMoney(-addedMinor)} out of savings` : `saved ${formatMoney(addedMinor)}`;
  return [
    `You ${change} ${describeRange(range, formatter)}.`,
    ...results.map(
      ({ goal, ...sums }) =>
        `${goal.name}: ${formatMoney(sums.addedMinor)}, now at ${formatMoney(sums.savedMinor)} of ${formatMoney(goal.targetMinor)}`,
    ),
  ];
}

export function describeGoals({ range }: QueryOf<'goals'>, results: GoalResult[], formatter: Formatter): string[] {
  if (results.length === 0) return ['You have no savings goals.', 'You can add one in Limits & Goals.'];
  if (range !== null) return describeContributions(results, range, formatter);
  const lines = results.map((result) => describeGoal(result, formatter));
  if (results.length === 1) return lines;
  const savedMinor = results.reduce((sum, result) => sum + result.savedMinor, 0);
  return [
    `You have saved ${formatter.formatMoney(savedMinor)} across ${describeCount(results.length, 'goal', formatter)}.`,
    ...lines,
  ];
}
