import type { GoalProgress, GoalSchedule } from '@roadtally/domain/goals/progress';

import type { Tone } from '@/theme/colors';

type GoalState = GoalProgress['status'] | GoalSchedule['pace'];

export const GOAL_TONES: Record<GoalState, Tone> = {
  active: 'accent',
  onTrack: 'accent',
  ahead: 'positive',
  reached: 'positive',
  behind: 'warning',
  pastDue: 'danger',
  archived: 'neutral',
};

export function getGoalState({ status, schedule }: GoalProgress): GoalState {
  return schedule?.pace ?? status;
}
