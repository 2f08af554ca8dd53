import { compareAsc } from 'date-fns/compareAsc';

import type { GoalProgress } from '../goals/progress';
import { type Alert, type AlertSeries, getDocumentSeries, getLimitSeries, getShiftSeries } from './alert-series';
import type { Reminder, ReminderKind, ReminderRecords } from './reminder';

// iOS holds 64 pending notifications, and may deliver none beyond that.
export const MAX_PENDING_COUNT = 60;
// Weekly reminders never free their slot, so dated ones always keep this many.
const RESERVED_DATED_COUNT = 30;

interface DeliveryHistory {
  /** The alerts that any phone recorded as sent. */
  sentKeys: ReadonlySet<string>;
  /** When this phone first planned for the account. */
  firstRunAt: Date;
}

interface PlannerInput {
  records: ReminderRecords;
  enabledKinds: readonly ReminderKind[];
  history: DeliveryHistory;
  now: Date;
}

interface ReminderPlan {
  /** To show now. */
  immediate: Reminder[];
  /** To record as sent: `immediate`, the alerts that those supersede, and those a previous phone delivered. */
  keysToRecord: string[];
  /** Everything that should be pending in the operating system. */
  pending: Reminder[];
}

function wasDelivered({ key, dueAt }: Alert, savedAt: Date, history: DeliveryHistory): boolean {
  // The phone that saved the record scheduled this alert, and may not have been opened since to record it.
  const wasDeliveredByPreviousPhone = savedAt < dueAt && dueAt < history.firstRunAt;
  return history.sentKeys.has(key) || wasDeliveredByPreviousPhone;
}

function planImmediate({ subject, savedAt, alerts }: AlertSeries, history: DeliveryHistory, now: Date): Reminder[] {
  const alert = alerts.findLast(({ dueAt }) => dueAt <= now);
  if (alert === undefined || wasDelivered(alert, savedAt, history)) return [];
  return [{ key: alert.key, subject, trigger: { type: 'immediate' } }];
}

function planWeekly(progress: GoalProgress): Reminder {
  const { id, reminderWeekday, reminderHour } = progress.goal;
  return {
    key: `goal:${id}:weekly`,
    subject: { kind: 'goal', itemId: id, progress },
    trigger: { type: 'weekly', isoWeekday: reminderWeekday, hour: reminderHour },
  };
}

/** `dated` is sorted soonest first; a later run schedules what does not fit. */
function applyPendingCap(dated: Reminder[], weekly: Reminder[]): Reminder[] {
  const datedCount = Math.max(RESERVED_DATED_COUNT, MAX_PENDING_COUNT - weekly.length);
  return [...dated.slice(0, datedCount), ...weekly].slice(0, MAX_PENDING_COUNT);
}

/** Returns the notifications that should exist at `now`. */
export function planReminders({ records, enabledKinds, history, now }: PlannerInput): ReminderPlan {
  const isEnabled = ({ subject }: AlertSeries | Reminder): boolean => enabledKinds.includes(subject.kind);
  const allSeries = [
    ...records.limits.map((limit) => getLimitSeries(limit, now)),
    ...records.documents.map((record) => getDocumentSeries(record, history.sentKeys, now)),
    ...records.openShifts.map(getShiftSeries),
  ].filter(isEnabled);

  const unsentAlerts = allSeries
    .flatMap(({ subject, alerts }) => alerts.map((alert) => ({ ...alert, subject })))
    .filter(({ key }) => !history.sentKeys.has(key))
    .sort((left, right) => compareAsc(left.dueAt, right.dueAt));
  const dated = unsentAlerts
    .filter(({ dueAt }) => dueAt > now)
    .map(({ key, subject, dueAt }): Reminder => ({ key, subject, trigger: { type: 'date', at: dueAt.toISOString() } }));
  const weekly = records.goals
    .filter(({ status }) => status === 'active')
    .map(planWeekly)
    .filter(isEnabled);

  return {
    immediate: allSeries.flatMap((series) => planImmediate(series, history, now)),
    keysToRecord: unsentAlerts.filter(({ dueAt }) => dueAt <= now).map(({ key }) => key),
    pending: applyPendingCap(dated, weekly),
  };
}
