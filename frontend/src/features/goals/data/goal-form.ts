import { formatAmountInput, type MoneyContext } from '@roadtally/domain/input/amount';
import { MAX_TITLE_LENGTH } from '@roadtally/domain/records/fields';
import { DEFAULT_GOAL_REMINDER, type SavingsGoal } from '@roadtally/domain/records/planning';
import { formatCalendarDate } from '@roadtally/domain/time/dates';
import { z } from 'zod';

import { createAmountSchema, createOptionalAmountSchema, createRequiredTextSchema } from '@/forms/field-schemas';
import { i18n } from '@/i18n/i18n';

import type { GoalFields } from './goal-writes';

export type GoalFormValues = Omit<GoalFields, 'targetMinor' | 'openingMinor'> & { target: string; opening: string };

/** A due date must not precede `today`, unless it is the one that `goal` already has. */
export function createGoalFormSchema(
  money: MoneyContext,
  today: Date,
  goal?: SavingsGoal,
): z.ZodType<GoalFields, GoalFormValues> {
  const isDueDateAllowed = (dueDate: string): boolean =>
    dueDate >= formatCalendarDate(today) || dueDate === goal?.dueDate;
  return z
    .object({
      target: createAmountSchema(money),
      name: createRequiredTextSchema(MAX_TITLE_LENGTH),
      opening: createOptionalAmountSchema(money),
      dueDate: z.string().refine(isDueDateAllowed, i18n.t('goals.editor.dueDateInPast')).nullable(),
      reminderWeekday: z.number(),
      reminderHour: z.number(),
    })
    .transform(({ target, opening, ...fields }) => ({ ...fields, targetMinor: target, openingMinor: opening }));
}

export function getGoalFormValues(goal: SavingsGoal | undefined, money: MoneyContext): GoalFormValues {
  if (goal === undefined) return { target: '', name: '', opening: '', dueDate: null, ...DEFAULT_GOAL_REMINDER };
  const { name, dueDate, reminderWeekday, reminderHour } = goal;
  return {
    target: formatAmountInput(goal.targetMinor, money),
    name,
    opening: '',
    dueDate,
    reminderWeekday,
    reminderHour,
  };
}
