import { cancelAllScheduledNotificationsAsync } from 'expo-notifications';

import type { Notifications } from './notifications';

export const expoNotifications: Notifications = { cancelAll: cancelAllScheduledNotificationsAsync };
