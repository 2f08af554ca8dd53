import { getCelebrationKey } from '@roadtally/domain/goals/progress';
import { createDeterministicId } from '@roadtally/domain/records/deterministic-id';
import type { Change } from '@roadtally/domain/sync/protocol';
import { formatCalendarDate } from '@roadtally/domain/time/dates';
import { addDays, addWeeks, subWeeks } from 'date-fns';

import { buildChange } from './build-change';

interface DemoGoal {
  name: string;
  targetDollars: number;
  /** One amount a week, starting with the opening balance. */
  weeklyDollars: number[];
  dueInDays?: number;
  status?: 'reached' | 'archived';
}

const DEMO_GOALS: DemoGoal[] = [
  { name: 'New tyres', targetDollars: 720, weeklyDollars: [100, 60, 75, 60, 80, 55, 90], dueInDays: 56 },
  { name: 'A week off', targetDollars: 1200, weeklyDollars: [80, 50, 60, 40, -70, 50, 45, 60, 40], dueInDays: 70 },
  { name: 'Insurance renewal', targetDollars: 900, weeklyDollars: [100, 100, 50, 50], dueInDays: 84 },
  { name: 'New phone', targetDollars: 450, weeklyDollars: [60, 50, 40, 60, 50, 45, 40, 35], dueInDays: -5 },
  { name: 'Rainy-day fund', targetDollars: 4000, weeklyDollars: [900, 100, 120, 80, -150, 100, 140, 100, 90, 120] },
  { name: 'Dash cam', targetDollars: 180, weeklyDollars: [40, 50, 45, 45], status: 'reached' },
  { name: 'Roof box', targetDollars: 400, weeklyDollars: [50, 30, 20], status: 'archived' },
];

function buildDemoGoal({ name, targetDollars, weeklyDollars, dueInDays, status }: DemoGoal, now: Date): Change[] {
  const createdAt = subWeeks(now, weeklyDollars.length);
  const goal = buildChange('savingsGoal', {
    name,
    status,
    targetMinor: targetDollars * 100,
    dueDate: dueInDays === undefined ? null : formatCalendarDate(addDays(now, dueInDays)),
    createdAt: createdAt.toISOString(),
  });
  const contributions = weeklyDollars.map((dollars, weekIndex) =>
    buildChange('goalContribution', {
      goalId: goal.record.id,
      amountMinor: dollars * 100,
      date: addWeeks(createdAt, weekIndex).toISOString(),
    }),
  );
  if (status !== 'reached') return [goal, ...contributions];

  const key = getCelebrationKey(goal.record);
  return [goal, ...contributions, buildChange('sentAlert', { id: createDeterministicId(key), key })];
}

export function buildDemoGoals(now: Date): Change[] {
  return DEMO_GOALS.flatMap((goal) => buildDemoGoal(goal, now));
}
