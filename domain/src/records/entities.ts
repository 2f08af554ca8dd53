import type { z } from 'zod';

import { profileSchema } from './account';
import { attachmentSchema } from './attachments';
import { chatMessageSchema } from './chat';
import type { BaseRecord } from './fields';
import { categorySchema, platformSchema, transactionSchema } from './ledger';
import { budgetSchema, goalContributionSchema, savingsGoalSchema, sentAlertSchema } from './planning';
import { reportSchema } from './reports';
import { shiftRouteSchema, shiftSchema } from './shifts';
import { documentRecordSchema, maintenanceRecordSchema, vehicleSchema } from './vehicles';

/** Every synced record type. The phone and the server each map these names to a table. */
export const RECORD_SCHEMAS = {
  profile: profileSchema,
  platform: platformSchema,
  category: categorySchema,
  vehicle: vehicleSchema,
  shift: shiftSchema,
  shiftRoute: shiftRouteSchema,
  transaction: transactionSchema,
  maintenanceRecord: maintenanceRecordSchema,
  documentRecord: documentRecordSchema,
  budget: budgetSchema,
  savingsGoal: savingsGoalSchema,
  goalContribution: goalContributionSchema,
  sentAlert: sentAlertSchema,
  attachment: attachmentSchema,
  report: reportSchema,
  chatMessage: chatMessageSchema,
};

export type Entity = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Name extends Entity> = z.output<(typeof RECORD_SCHEMAS)[Name]>;
/** The fields a caller supplies to create a record. */
export type FieldsOf<Name extends Entity> = Omit<z.input<(typeof RECORD_SCHEMAS)[Name]>, keyof BaseRecord>;

export const ENTITIES = Object.keys(RECORD_SCHEMAS) as Entity[];

export function isEntity(name: string): name is Entity {
  return Object.hasOwn(RECORD_SCHEMAS, name);
}

/** Throws a ZodError when `input` is not a valid record of `entity`. */
export function parseRecord<Name extends Entity>(entity: Name, input: unknown): RecordOf<Name> {
  return RECORD_SCHEMAS[entity].parse(input) as RecordOf<Name>;
}
