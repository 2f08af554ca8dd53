import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/device/device';
import { useCatalog } from '@/hooks/use-catalog';
import { useToday } from '@/hooks/use-clock';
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
  const format = useFormat();
  const catalog = useCatalog();
  const permission = useNotificationPermission();
  const todayTime = useToday().getTime();
  const taskRef = useRef<RetryingTask>(null);
  const hasReconciledRef = useRef(false);

  const reconcile = useEffectEvent(async (signal: AbortSignal) => {
    const options = { store, notifications, catalog, format, signal, reschedulesAll: !hasReconciledRef.current };
    await reconcileNotifications(options).catch((error: unknown) => {
      // Sign-out closes the store during a run, which is not a fault.
      if (!signal.aborted) console.error(error);
      throw error;
    });
    hasReconciledRef.current = true;
  });

  useEffect(() => {
    const task = createRetryingTask((signal) => reconcile(signal));
    taskRef.current = task;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(({ topics }) => {
      if (!RECONCILER_TOPICS.some((topic) => topics.has(topic))) return;
      clearTimeout(timer);
      timer = setTimeout(task.trigger, RECONCILE_DELAY_MS);
    });
    // Timers pause in the background, so leaving the app right after a save also starts a run.
    const appStateSubscription = AppState.addEventListener('change', task.trigger);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      clearTimeout(timer);
      void task.stop();
    };
  }, [store]);

  useEffect(() => {
    if (permission !== undefined) taskRef.current?.trigger();
  }, [permission, todayTime, format.locale, format.currency]);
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
