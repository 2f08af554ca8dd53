import { useEffect, useEffectEvent, useRef } from 'react';

import { useDevice } from '@/device/device';
import { useOnForeground, useToday } from '@/hooks/use-clock';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';
import { createRetryingTask, type RetryingTask } from '@/sync/retrying-task';

import { reconcileNotifications, RECONCILER_TOPICS } from '../data/reconciler';
import { useNotificationPermission } from '../hooks/use-notification-permission';
import { useOpenTarget } from '../hooks/use-open-target';

// Longer than a screen's refresh and shorter than the sync delay, so an expense and its alert are pushed together.
const RECONCILE_DELAY_MS = 150;

function useReconciler(): void {
  const { store } = useAccount();
  const { notifications } = useDevice();
  const { locale } = useFormat();
  const permission = useNotificationPermission();
  const todayTime = useToday().getTime();
  const taskRef = useRef<RetryingTask>(null);

  useEffect(() => {
    const task = createRetryingTask((signal) => reconcileNotifications({ store, notifications, locale, signal }));
    taskRef.current = task;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(({ topics }) => {
      if (!RECONCILER_TOPICS.some((topic) => topics.has(topic))) return;
      clearTimeout(timer);
      timer = setTimeout(task.trigger, RECONCILE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      void task.stop();
    };
  }, [store, notifications, locale]);

  useEffect(() => {
    if (permission !== undefined) taskRef.current?.trigger();
  }, [permission, todayTime, locale]);
  useOnForeground(() => taskRef.current?.trigger());
}

function useNotificationTaps(): void {
  const { notifications } = useDevice();
  const openTarget = useEffectEvent(useOpenTarget());
  useEffect(() => notifications.subscribeToTaps((target) => openTarget(target)), [notifications]);
}

/** Keeps notifications current and opens the record of a tapped one, while an account is signed in. */
export function ReminderRunner(): null {
  useReconciler();
  useNotificationTaps();
  return null;
}
