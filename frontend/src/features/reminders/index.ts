export function ReminderRunner(): null {
  return null;
}

export function AttentionList(): null {
  return null;
}

export function NotificationSettings(): null {
  return null;
}

/** Call the returned function after saving a limit, goal or document. */
export function useNotificationPrompt(): () => Promise<void> {
  return async () => undefined;
}
