import { defineLocalValue } from '@/db/local-values';
import { recordSentAlert } from '@/db/sent-alerts';
import type { Store } from '@/db/store';
import type { Writer } from '@/db/writer';
import type { NotificationRequest, PendingNotification } from '@/device/notifications';

const firstRunAt = defineLocalValue<string | null>('firstReminderRunAt', null);
/** The dated notifications that the last run left pending on this phone. */
const scheduledAlerts = defineLocalValue<{ key: string; at: string }[]>('scheduledAlerts', []);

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
