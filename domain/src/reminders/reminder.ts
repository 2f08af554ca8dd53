import type { GoalProgress } from '../goals/progress';
import type { LimitStatus } from '../limits/status';
import type { Shift } from '../records/shifts';
import type { DocumentRecord } from '../records/vehicles';

export const REMINDER_KINDS = ['limit', 'goal', 'document', 'shift'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** The record that a notification opens. */
export interface ReminderTarget {
  kind: ReminderKind;
  itemId: string;
}

export type ReminderTrigger =
  | { type: 'immediate' }
  | { type: 'date'; at: string }
  /** `isoWeekday` 1 is Monday. */
  | { type: 'weekly'; isoWeekday: number; hour: number };

/** The data that a notification's text is built from. */
export type ReminderSubject = ReminderTarget &
  (
    | { kind: 'limit'; limit: LimitStatus }
    | { kind: 'goal'; progress: GoalProgress }
    | { kind: 'document'; record: DocumentRecord }
    | { kind: 'shift'; shift: Shift }
  );

export interface Reminder {
  /** The same on every phone. It is stored in sent alerts, so its format must not change. */
  key: string;
  subject: ReminderSubject;
  trigger: ReminderTrigger;
}

export interface ReminderRecords {
  limits: LimitStatus[];
  goals: GoalProgress[];
  documents: DocumentRecord[];
  openShifts: Shift[];
}
