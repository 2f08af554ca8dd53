import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ConfirmationHost';
import { useDevice } from '@/device/device';
import type { NotificationPermission } from '@/device/notifications';
import { useOnForeground } from '@/hooks/use-clock';
import { useAccount } from '@/session/account';

import { hasShownPermissionPrompt } from '../data/reminder-settings';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Undefined until read. It is read again in the foreground, since the phone's settings can change it. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useDevice();
  const { data, refetch } = useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: () => notifications.getPermission() });
  useOnForeground(() => void refetch());
  return data;
}

/** The returned function shows the system dialog or, when that is no longer possible, the phone's settings. */
export function useRequestPermission(): () => Promise<void> {
  const { notifications } = useDevice();
  const queryClient = useQueryClient();
  return async () => {
    if ((await notifications.getPermission()) === 'blocked') await notifications.openSettings();
    else await notifications.requestPermission();
    await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
  };
}

/** Call the returned function after saving a limit, goal or document. It explains and asks once per phone. */
export function useNotificationPrompt(): () => Promise<void> {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { notifications } = useDevice();
  const requestPermission = useRequestPermission();

  async function showPromptOnce(): Promise<void> {
    if ((await notifications.getPermission()) !== 'requestable') return;
    if (await hasShownPermissionPrompt.read(store.db)) return;
    await store.write((writer) => hasShownPermissionPrompt.write(writer, true));
    const isAccepted = await requestConfirmation({
      title: t('reminders.permission.promptTitle'),
      message: t('reminders.permission.promptMessage'),
      confirmLabel: t('reminders.permission.turnOn'),
      cancelLabel: t('common.notNow'),
    });
    if (isAccepted) await requestPermission();
  }

  // The record is already saved, so a failure here must not be reported as a failed save.
  return () => showPromptOnce().catch(console.error);
}
