import type { ReminderTarget, ReminderTrigger } from '@roadtally/domain/reminders/reminder';

/** 'blocked' can be changed only in the phone's settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface PendingNotification {
  id: string;
  /** Equal fingerprints mean equal text and trigger. */
  fingerprint: string;
}

export interface NotificationRequest extends PendingNotification {
  title: string;
  body: string;
  target: ReminderTarget;
  trigger: ReminderTrigger;
}

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
  listPending: () => Promise<PendingNotification[]>;
  /** Replaces a pending notification with the same id. */
  schedule: (request: NotificationRequest) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. */
  cancelAll: () => Promise<void>;
  /** Also reports the tap that launched the app, once. Returns the function that unsubscribes. */
  subscribeToTaps: (listener: (target: ReminderTarget) => void) => () => void;
}
