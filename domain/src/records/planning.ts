import { z } from 'zod';

import {
  amountMinorSchema,
  baseRecordSchema,
  calendarDateSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  makeOptional,
  MAX_AMOUNT_MINOR,
  MAX_TITLE_LENGTH,
} from './fields';

export const LIMIT_PERIODS = ['week', 'month'] as const;
export const DEFAULT_ALERT_PERCENT = 80;
export const DEFAULT_GOAL_REMINDER = { reminderWeekday: 1, reminderHour: 9 };

export const budgetSchema = baseRecordSchema.extend({
  categoryId: makeOptional(idSchema),
  period: z.enum(LIMIT_PERIODS),
  limitMinor: amountMinorSchema,
  alertAtPct: z.int().min(1).max(100).default(DEFAULT_ALERT_PERCENT),
  /** Oldest first. Each entry applies to periods that start before `replacedOn`; null means no limit applied. */
  previousLimits: z
    .array(z.object({ replacedOn: calendarDateSchema, limitMinor: amountMinorSchema.nullable() }))
    .max(1000)
    .default([]),
});

/** `savedMinor` and the `reached` status are not stored: both derive from the contributions. */
export const savingsGoalSchema = baseRecordSchema.extend({
  name: createTextSchema(1, MAX_TITLE_LENGTH),
  targetMinor: amountMinorSchema,
  dueDate: makeOptional(calendarDateSchema),
  /** When an existing goal was given a due date. Its pace counts from here, or else from `createdAt`. */
  paceStartAt: makeOptional(instantSchema),
  status: z
    .enum(['active', 'reached', 'archived'])
    .default('active')
    .transform((status) => (status === 'archived' ? 'archived' : 'active')),
  /** ISO weekday: 1 is Monday. */
  reminderWeekday: z.int().min(1).max(7).default(DEFAULT_GOAL_REMINDER.reminderWeekday),
  reminderHour: z.int().min(0).max(23).default(DEFAULT_GOAL_REMINDER.reminderHour),
});

/** A negative `amountMinor` is a withdrawal. */
export const goalContributionSchema = baseRecordSchema.extend({
  goalId: idSchema,
  amountMinor: z
    .int()
    .min(-MAX_AMOUNT_MINOR)
    .max(MAX_AMOUNT_MINOR)
    .refine((amount) => amount !== 0, 'Must not be 0'),
  date: instantSchema,
});

/** `id` derives from `key` (item, period and threshold), so two phones create the same row. */
export const sentAlertSchema = baseRecordSchema.extend({ key: createTextSchema(1, 200) });

export type Budget = z.infer<typeof budgetSchema>;
export type SavingsGoal = z.infer<typeof savingsGoalSchema>;
export type GoalContribution = z.infer<typeof goalContributionSchema>;
