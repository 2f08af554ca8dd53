import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';

import type { LimitState, LimitStatus } from '../limits/status';
import type { Shift } from '../records/shifts';
import type { DocumentRecord } from '../records/vehicles';
import { LONG_SHIFT_HOURS } from '../shifts/rules';
import { formatCalendarDate, parseCalendarDate } from '../time/dates';
import type { ReminderSubject } from './reminder';

const DOCUMENT_REMINDER_HOUR = 9;

// Thresholds are keyed by name, so changing the amount or the percentage repeats no alert.
const CROSSED_THRESHOLDS: Record<LimitState, string[]> = {
  within: [],
  near: ['alert'],
  reached: ['alert', 'full'],
  over: ['alert', 'full'],
};

/** A notification that is sent at most once. */
export interface Alert {
  key: string;
  dueAt: Date;
}

/** One record's alerts in chronological order. When several are due, only the last is shown. */
export interface AlertSeries {
  subject: ReminderSubject;
  /** When the record was last saved. */
  savedAt: Date;
  alerts: Alert[];
}

export function getLimitSeries(limit: LimitStatus, now: Date): AlertSeries {
  const { budget, period, state } = limit;
  const keyPrefix = `limit:${budget.id}:${budget.categoryId ?? 'all'}:${period.kind}:${formatCalendarDate(period.start)}`;
  return {
    subject: { kind: 'limit', itemId: budget.id, limit },
    savedAt: now,
    alerts: CROSSED_THRESHOLDS[state].map((threshold) => ({ key: `${keyPrefix}:${threshold}`, dueAt: now })),
  };
}

export function getDocumentSeries(record: DocumentRecord, sentKeys: ReadonlySet<string>, now: Date): AlertSeries {
  const keyPrefix = `document:${record.id}:${record.expiresAt}:`;

  function createAlert(daysBefore: number): Alert {
    const day = subDays(parseCalendarDate(record.expiresAt), daysBefore);
    return { key: `${keyPrefix}${daysBefore}`, dueAt: setHours(day, DOCUMENT_REMINDER_HOUR) };
  }

  const advanceAlert = createAlert(record.remindDaysBefore);
  // Moving `remindDaysBefore` to another past day must not repeat the advance reminder.
  const isRepeat = advanceAlert.dueAt <= now && [...sentKeys].some((key) => key.startsWith(keyPrefix));
  return {
    subject: { kind: 'document', itemId: record.id, record },
    savedAt: new Date(record.updatedAt),
    alerts: record.remindDaysBefore === 0 || isRepeat ? [createAlert(0)] : [advanceAlert, createAlert(0)],
  };
}

export function getShiftSeries(shift: Shift): AlertSeries {
  return {
    subject: { kind: 'shift', itemId: shift.id, shift },
    savedAt: new Date(shift.updatedAt),
    alerts: [{ key: `shift:${shift.id}:${shift.startAt}`, dueAt: addHours(shift.startAt, LONG_SHIFT_HOURS) }],
  };
}
