import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from './haptics';

export const expoHaptics: Haptics = {
  // A device without a vibration motor must not fail a save.
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
};
