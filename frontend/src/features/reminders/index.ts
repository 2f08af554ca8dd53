export { AttentionList } from './components/AttentionList';
export { NotificationSettings } from './components/NotificationSettings';
export { NotificationsOffBanner } from './components/NotificationsOffBanner';
export { ReminderRunner } from './components/ReminderRunner';
export { useIsReminderOff } from './hooks/use-is-reminder-off';
export { useNotificationPrompt } from './hooks/use-notification-permission';
