import type { Budget } from '@roadtally/domain/records/planning';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../record-columns';

export const budgets = sqliteTable('budgets', {
  ...recordColumns,
  categoryId: text(),
  period: text({ enum: ['week', 'month'] }).notNull(),
  limitMinor: integer().notNull(),
  alertAtPct: integer().notNull(),
  previousLimits: text({ mode: 'json' }).$type<Budget['previousLimits']>().notNull(),
});

export const savingsGoals = sqliteTable('savings_goals', {
  ...recordColumns,
  name: text().notNull(),
  targetMinor: integer().notNull(),
  dueDate: text(),
  paceStartAt: text(),
  status: text({ enum: ['active', 'archived'] }).notNull(),
  reminderWeekday: integer().notNull(),
  reminderHour: integer().notNull(),
});

export const goalContributions = sqliteTable('goal_contributions', {
  ...recordColumns,
  goalId: text().notNull(),
  amountMinor: integer().notNull(),
  date: text().notNull(),
});

export const sentAlerts = sqliteTable('sent_alerts', { ...recordColumns, key: text().notNull() });
