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

export const budgetSchema = baseRecordSchema.extend({
  categoryId: makeOptional(idSchema),
  period: z.enum(['week', 'month']),
  limitMinor: amountMinorSchema,
  alertAtPct: z.int().min(1).max(100).default(80),
  /** Each entry applies to periods that start before its `replacedOn` date. */
  previousLimits: z
    .array(z.object({ replacedOn: calendarDateSchema, limitMinor: amountMinorSchema }))
    .max(1000)
    .default([]),
});

/** `savedMinor` and the `reached` status are not stored: both derive from the contributions. */
export const savingsGoalSchema = baseRecordSchema.extend({
  name: createTextSchema(1, MAX_TITLE_LENGTH),
  targetMinor: amountMinorSchema,
  dueDate: makeOptional(calendarDateSchema),
  status: z
    .enum(['active', 'reached', 'archived'])
    .default('active')
    .transform((status) => (status === 'archived' ? 'archived' : 'active')),
  /** ISO weekday: 1 is Monday. */
  reminderWeekday: z.int().min(1).max(7).default(1),
  reminderHour: z.int().min(0).max(23).default(9),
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
