import type { Budget } from '@roadtally/domain/records/planning';
import { date, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, minorUnits } from '../column-types';
import { createRecordIndexes, recordColumns } from '../record-columns';

export const budgets = pgTable(
  'budgets',
  {
    ...recordColumns,
    categoryId: uuid(),
    period: text({ enum: ['week', 'month'] }).notNull(),
    limitMinor: minorUnits().notNull(),
    alertAtPct: integer().notNull(),
    previousLimits: jsonb().$type<Budget['previousLimits']>().notNull(),
  },
  createRecordIndexes,
);

export const savingsGoals = pgTable(
  'savings_goals',
  {
    ...recordColumns,
    name: text().notNull(),
    targetMinor: minorUnits().notNull(),
    dueDate: date(),
    paceStartAt: instant(),
    status: text({ enum: ['active', 'archived'] }).notNull(),
    reminderWeekday: integer().notNull(),
    reminderHour: integer().notNull(),
  },
  createRecordIndexes,
);

export const goalContributions = pgTable(
  'goal_contributions',
  { ...recordColumns, goalId: uuid().notNull(), amountMinor: minorUnits().notNull(), date: instant().notNull() },
  createRecordIndexes,
);

export const sentAlerts = pgTable('sent_alerts', { ...recordColumns, key: text().notNull() }, createRecordIndexes);
