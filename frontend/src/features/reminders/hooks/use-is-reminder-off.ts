import type { ReminderKind } from '@roadtally/domain/reminders/reminder';

import { useLocalValue } from '@/hooks/use-local-value';

import { disabledReminderKinds } from '../data/reminder-settings';
import { useNotificationPermission } from './use-notification-permission';

/** True when this phone lacks the permission or has `kind` switched off. */
export function useIsReminderOff(kind: ReminderKind): boolean {
  const permission = useNotificationPermission();
  const disabledKinds = useLocalValue(disabledReminderKinds) ?? [];
  return (permission !== undefined && permission !== 'granted') || disabledKinds.includes(kind);
}
