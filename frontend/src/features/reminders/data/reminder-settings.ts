import type { ReminderKind } from '@roadtally/domain/reminders/reminder';

import { defineLocalValue } from '@/db/local-values';
import type { Writer } from '@/db/writer';

export const disabledReminderKinds = defineLocalValue<ReminderKind[]>('disabledReminderKinds', []);
export const hasShownPermissionPrompt = defineLocalValue('hasShownNotificationPrompt', false);

export async function setReminderKindEnabled(writer: Writer, kind: ReminderKind, isEnabled: boolean): Promise<void> {
  const otherKinds = (await disabledReminderKinds.read(writer.tx)).filter((disabledKind) => disabledKind !== kind);
  await disabledReminderKinds.write(writer, isEnabled ? otherKinds : [...otherKinds, kind]);
}
