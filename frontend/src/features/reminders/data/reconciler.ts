import { planReminders } from '@roadtally/domain/reminders/planner';
import { type Reminder, REMINDER_KINDS } from '@roadtally/domain/reminders/reminder';

import type { Topic } from '@/db/database';
import { GOAL_TOPICS, listGoalProgress } from '@/db/goals';
import { LIMIT_TOPICS, listLimitStatuses } from '@/db/limits';
import { listRecords } from '@/db/records';
import { recordSentAlert } from '@/db/sent-alerts';
import { listOpenShifts } from '@/db/shifts';
import type { Store } from '@/db/store';
import type { Writer } from '@/db/writer';
import type { NotificationRequest, Notifications, PendingNotification } from '@/device/notifications';
import { hasPendingPages } from '@/sync/pull';

import {
  getOrSetFirstRunAt,
  markAlertShown,
  readCompletedKeys,
  recordDeliveredAlerts,
  saveScheduledAlerts,
  saveUnshownKeys,
} from './delivery-history';
import { buildNotificationRequest, type TextContext } from './notification-request';
import { disabledReminderKinds } from './reminder-settings';

/** A saved or synced change to any of these can change the plan or its text. */
export const RECONCILER_TOPICS: Topic[] = [
  ...LIMIT_TOPICS,
  ...GOAL_TOPICS,
  'documentRecord',
  'shift',
  'sentAlert',
  disabledReminderKinds.topic,
  hasPendingPages.topic,
];

interface ReconcilerOptions extends TextContext {
  store: Store;
  notifications: Notifications;
  /** For the first run of a process: after a force stop, Android lists requests whose alarms it has cleared. */
  reschedulesAll?: boolean;
  /** Aborted at sign-out, after which nothing more is scheduled. */
  signal?: AbortSignal;
}

/** Plans and records due alerts in one transaction, so that no pull or save can come between the two. */
async function claimReminders(writer: Writer, firstRunAt: Date): Promise<Reminder[]> {
  const { tx, now } = writer;
  const disabledKinds = await disabledReminderKinds.read(tx);
  const plan = planReminders({
    records: {
      limits: await listLimitStatuses(tx, now),
      goals: await listGoalProgress(tx, now),
      documents: await listRecords(tx, 'documentRecord'),
      openShifts: await listOpenShifts(tx),
    },
    enabledKinds: REMINDER_KINDS.filter((kind) => !disabledKinds.includes(kind)),
    history: { sentKeys: await readCompletedKeys(tx), firstRunAt },
    now,
  });
  // An expense can arrive pages before the record of its alert, so due alerts wait for the last page.
  if (await hasPendingPages.read(tx)) return plan.pending;

  for (const key of plan.keysToRecord) await recordSentAlert(writer, key);
  const immediateKeys = plan.immediate.map((reminder) => reminder.key);
  await saveUnshownKeys(writer, immediateKeys);
  return [...plan.immediate, ...plan.pending];
}

async function applyRequests(
  { store, notifications, reschedulesAll, signal }: ReconcilerOptions,
  pending: PendingNotification[],
  requests: NotificationRequest[],
): Promise<void> {
  // Canceling first keeps the pending count under the cap.
  for (const { id } of pending) {
    const staysPending = requests.some((request) => request.id === id && request.trigger.type !== 'immediate');
    if (!staysPending) await notifications.cancel(id);
  }
  for (const request of requests) {
    if (signal?.aborted) return;
    // Replacing an unchanged weekly request could skip a delivery that Android is delaying.
    const isUnchanged = pending.some(({ id, fingerprint }) => id === request.id && fingerprint === request.fingerprint);
    if (reschedulesAll || !isUnchanged) await notifications.schedule(request);
    if (request.trigger.type === 'immediate') await store.write((writer) => markAlertShown(writer, request.id));
  }
}

/** Makes the operating system's notifications match the plan. Calls must not overlap. */
export async function reconcileNotifications(options: ReconcilerOptions): Promise<void> {
  const { store, notifications } = options;
  const [permission, pending] = await Promise.all([notifications.getPermission(), notifications.listPending()]);
  const requests = await store.write(async (writer) => {
    const firstRunAt = await getOrSetFirstRunAt(writer);
    await recordDeliveredAlerts(writer, pending);
    const reminders = permission === 'granted' ? await claimReminders(writer, firstRunAt) : [];
    return reminders.map((reminder) => buildNotificationRequest(reminder, options, writer.now));
  });
  await applyRequests(options, pending, requests);
  await saveScheduledAlerts(store, requests);
}
