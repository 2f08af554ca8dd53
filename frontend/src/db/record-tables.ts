import type { Entity, RecordOf } from '@roadtally/domain/records/entities';

import { chatMessages } from './schema/chat';
import { attachments, categories, platforms, profiles, transactions } from './schema/ledger';
import { budgets, goalContributions, savingsGoals, sentAlerts } from './schema/planning';
import { reports } from './schema/reports';
import { shiftRoutes, shifts } from './schema/shifts';
import { documentRecords, maintenanceRecords, vehicles } from './schema/vehicles';

/** The type constraint fails compilation when a table lacks a field of its record schema. */
export const RECORD_TABLES = {
  profile: profiles,
  platform: platforms,
  category: categories,
  vehicle: vehicles,
  shift: shifts,
  shiftRoute: shiftRoutes,
  transaction: transactions,
  maintenanceRecord: maintenanceRecords,
  documentRecord: documentRecords,
  budget: budgets,
  savingsGoal: savingsGoals,
  goalContribution: goalContributions,
  sentAlert: sentAlerts,
  attachment: attachments,
  report: reports,
  chatMessage: chatMessages,
} satisfies { [Name in Entity]: { $inferSelect: RecordOf<Name> } };
