import { REMINDER_KINDS } from '@roadtally/domain/reminders/reminder';
import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import { i18n } from '@/i18n/i18n';

import type { NotificationRequest, Notifications } from './notifications';

const targetSchema = z.object({ kind: z.enum(REMINDER_KINDS), itemId: z.string() });

// Without a handler, notifications are hidden in the foreground. Android shows no banner without sound.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Idempotent. Android 13 shows the permission dialog only after a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const kind of REMINDER_KINDS) {
    await ExpoNotifications.setNotificationChannelAsync(kind, {
      name: i18n.t(`reminders.kinds.${kind}.title`),
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
}

function convertTrigger({ trigger, target }: NotificationRequest): ExpoNotifications.NotificationTriggerInput {
  const { DATE, WEEKLY } = ExpoNotifications.SchedulableTriggerInputTypes;
  const channelId = target.kind;
  switch (trigger.type) {
    case 'immediate':
      // A trigger without a type fires at once; unlike null, it keeps the Android channel.
      return { channelId };
    case 'date':
      return { type: DATE, channelId, date: new Date(trigger.at) };
    case 'weekly':
      // Expo's weekday 1 is Sunday.
      return { type: WEEKLY, channelId, weekday: (trigger.isoWeekday % 7) + 1, hour: trigger.hour, minute: 0 };
  }
}

export const expoNotifications: Notifications = {
  getPermission: async () => {
    // Android 13 reports the status 'denied' before the first request, so only `canAskAgain` is reliable.
    const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'requestable' : 'blocked';
  },

  requestPermission: async () => {
    await createChannels();
    await ExpoNotifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  listPending: async () =>
    (await ExpoNotifications.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
      id: identifier,
      fingerprint: String(content.data?.fingerprint),
    })),

  schedule: async (request) => {
    const { id, title, body, target, fingerprint } = request;
    await createChannels();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { ...target, fingerprint } },
      trigger: convertTrigger(request),
    });
  },

  cancel: ExpoNotifications.cancelScheduledNotificationAsync,

  cancelAll: async () => {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    await ExpoNotifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps: (listener) => {
    function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
      const target = targetSchema.safeParse(response?.notification.request.content.data);
      if (!target.success) return;
      ExpoNotifications.clearLastNotificationResponse();
      listener(target.data);
    }
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
