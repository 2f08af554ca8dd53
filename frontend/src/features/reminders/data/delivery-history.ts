import type { Database } from '@/db/database';
import { defineLocalValue } from '@/db/local-values';
import { readSentKeys, recordSentAlert } from '@/db/sent-alerts';
import type { Store } from '@/db/store';
import type { Writer } from '@/db/writer';
import type { NotificationRequest, PendingNotification } from '@/device/notifications';

const firstRunAt = defineLocalValue<string | null>('firstReminderRunAt', null);
/** The dated notifications that the last run left pending on this phone. */
const scheduledAlerts = defineLocalValue<{ key: string; at: string }[]>('scheduledAlerts', []);
/** The keys of alerts that are recorded as sent, but that the operating system has not accepted yet. */
const unshownAlertKeys = defineLocalValue<string[]>('unshownAlertKeys', []);

export async function getOrSetFirstRunAt(writer: Writer): Promise<Date> {
  const storedInstant = await firstRunAt.read(writer.tx);
  if (storedInstant !== null) return new Date(storedInstant);
  await firstRunAt.write(writer, writer.now.toISOString());
  return writer.now;
}

/** The system reports no deliveries, so a scheduled alert that is due and no longer pending counts as sent. */
export async function recordDeliveredAlerts(writer: Writer, pending: PendingNotification[]): Promise<void> {
  for (const { key, at } of await scheduledAlerts.read(writer.tx)) {
    if (new Date(at) <= writer.now && !pending.some(({ id }) => id === key)) await recordSentAlert(writer, key);
  }
}

export async function saveScheduledAlerts(store: Store, requests: NotificationRequest[]): Promise<void> {
  const alerts = requests.flatMap(({ id, trigger }) => (trigger.type === 'date' ? [{ key: id, at: trigger.at }] : []));
  const isUnchanged = JSON.stringify(alerts) === JSON.stringify(await scheduledAlerts.read(store.db));
  if (!isUnchanged) await store.write((writer) => scheduledAlerts.write(writer, alerts));
}

/** Omits the alerts that a crash or a failed `schedule` call kept from showing, so that they are planned again. */
export async function readCompletedKeys(db: Database): Promise<Set<string>> {
  const keys = await readSentKeys(db);
  for (const key of await unshownAlertKeys.read(db)) keys.delete(key);
  return keys;
}

export async function saveUnshownKeys(writer: Writer, keys: string[]): Promise<void> {
  const storedKeys = await unshownAlertKeys.read(writer.tx);
  if (keys.length > 0 || storedKeys.length > 0) await unshownAlertKeys.write(writer, keys);
}

export async function markAlertShown(writer: Writer, shownKey: string): Promise<void> {
  const remainingKeys = (await unshownAlertKeys.read(writer.tx)).filter((key) => key !== shownKey);
  await unshownAlertKeys.write(writer, remainingKeys);
}
