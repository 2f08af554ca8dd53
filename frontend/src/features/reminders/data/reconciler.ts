import { DEFAULT_DISPLAY_SETTINGS } from '@roadtally/domain/records/account';
import { planReminders } from '@roadtally/domain/reminders/planner';
import { type Reminder, REMINDER_KINDS, type ReminderRecords } from '@roadtally/domain/reminders/reminder';

import { readCatalog } from '@/db/catalog';
import type { Database, Topic } from '@/db/database';
import { GOAL_TOPICS, listGoalProgress } from '@/db/goals';
import { LIMIT_TOPICS, listLimitStatuses } from '@/db/limits';
import { defineLocalValue } from '@/db/local-values';
import { listRecords } from '@/db/records';
import { readSentKeys, recordSentAlert } from '@/db/sent-alerts';
import { listOpenShifts } from '@/db/shifts';
import type { Store } from '@/db/store';
import type { Writer } from '@/db/writer';
import type { NotificationRequest, Notifications } from '@/device/notifications';
import { createFormat } from '@/i18n/format';
import { hasCompletedFirstPull } from '@/sync/pull';

import { buildNotificationRequest } from './notification-request';
import { disabledReminderKinds } from './reminder-settings';

const firstRunAt = defineLocalValue<string | null>('firstReminderRunAt', null);
/** The dated notifications that the last run left pending. */
const scheduledKeys = defineLocalValue<string[]>('scheduledReminderKeys', []);

/** A change to any of these can change the plan or its text. */
export const RECONCILER_TOPICS: Topic[] = [
  ...LIMIT_TOPICS,
  ...GOAL_TOPICS,
  'documentRecord',
  'shift',
  'sentAlert',
  'profile',
  disabledReminderKinds.topic,
  hasCompletedFirstPull.topic,
];

interface ReconcilerOptions {
  store: Store;
  notifications: Notifications;
  locale: string;
  /** Aborted at sign-out, after which nothing more is scheduled. */
  signal?: AbortSignal;
}

async function readRecords(db: Database, now: Date): Promise<ReminderRecords> {
  return {
    limits: await listLimitStatuses(db, now),
    goals: await listGoalProgress(db, now),
    documents: await listRecords(db, 'documentRecord'),
    openShifts: await listOpenShifts(db),
  };
}

async function getOrSetFirstRunAt(writer: Writer): Promise<Date> {
  const storedInstant = await firstRunAt.read(writer.tx);
  if (storedInstant !== null) return new Date(storedInstant);
  await firstRunAt.write(writer, writer.now.toISOString());
  return writer.now;
}

/** Plans and records due alerts in one transaction, so that no pull or save can come between the two. */
async function claimReminders(writer: Writer, isPermitted: boolean, firedKeys: Set<string>): Promise<Reminder[]> {
  const { tx, now } = writer;
  const firstRunDate = await getOrSetFirstRunAt(writer);
  if (!isPermitted) return [];

  const disabledKinds = await disabledReminderKinds.read(tx);
  const plan = planReminders({
    records: await readRecords(tx, now),
    enabledKinds: REMINDER_KINDS.filter((kind) => !disabledKinds.includes(kind)),
    history: { sentKeys: await readSentKeys(tx), firedKeys, firstRunAt: firstRunDate },
    now,
  });
  // An expense can arrive pages before the record of its alert, so due alerts wait for the last page.
  if (!(await hasCompletedFirstPull.read(tx))) return plan.pending;

  for (const key of plan.keysToRecord) await recordSentAlert(writer, key);
  return [...plan.immediate, ...plan.pending];
}

async function buildRequests(
  { tx, now }: Writer,
  reminders: Reminder[],
  locale: string,
): Promise<NotificationRequest[]> {
  if (reminders.length === 0) return [];
  const catalog = await readCatalog(tx);
  const format = createFormat(locale, catalog.profile ?? DEFAULT_DISPLAY_SETTINGS);
  return reminders.map((reminder) => buildNotificationRequest(reminder, { catalog, format }, now));
}

/** Makes the operating system's notifications match the plan. Calls must not overlap. */
export async function reconcileNotifications({
  store,
  notifications,
  locale,
  signal,
}: ReconcilerOptions): Promise<void> {
  const isPermitted = (await notifications.getPermission()) === 'granted';
  const pendingFingerprints = new Map((await notifications.listPending()).map((item) => [item.id, item.fingerprint]));
  const previousKeys = await scheduledKeys.read(store.db);
  const firedKeys = new Set(previousKeys.filter((key) => !pendingFingerprints.has(key)));
  const requests = await store.write(async (writer) =>
    buildRequests(writer, await claimReminders(writer, isPermitted, firedKeys), locale),
  );

  // Canceling first keeps the pending count under the cap.
  for (const id of pendingFingerprints.keys()) {
    if (!requests.some((request) => request.id === id && request.trigger.type !== 'immediate'))
      await notifications.cancel(id);
  }
  for (const request of requests) {
    if (signal?.aborted) return;
    // Replacing an unchanged weekly request could skip a delivery that Android is delaying.
    if (pendingFingerprints.get(request.id) !== request.fingerprint) await notifications.schedule(request);
  }

  const keys = requests.filter(({ trigger }) => trigger.type === 'date').map(({ id }) => id);
  if (keys.join() !== previousKeys.join()) await store.write((writer) => scheduledKeys.write(writer, keys));
}
