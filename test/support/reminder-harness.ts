import type { Change } from '@roadtally/domain/sync/protocol';
import { createStore } from 'zustand/vanilla';

import type { Store } from '@/db/store';
import { reconcileNotifications } from '@/features/reminders/data/reconciler';

import {
  createNotificationCenter,
  INITIAL_CENTER_STATE,
  type NotificationCenterState,
} from '../../dev/stand-ins/notification-center';
import { insertChanges, openTestStore } from './test-phone';

export interface TestClock {
  now: Date;
}

export function createCenterState() {
  return createStore<NotificationCenterState>(() => ({ ...INITIAL_CENTER_STATE, permission: 'granted' }));
}

/** Connects the real reconciler to `store` and a simulated scheduler. Reuse `center` to model a restart. */
export function createReminderHarness(store: Store, clock: TestClock, center = createCenterState()) {
  const notifications = createNotificationCenter(center, () => clock.now.getTime());
  const reconcile = (signal?: AbortSignal) => reconcileNotifications({ store, notifications, locale: 'en-US', signal });

  function listDelivered() {
    notifications.deliverDue();
    return center.getState().delivered;
  }

  /** Saves `changes` at the clock's time and reconciles, as the app does. */
  async function saveChanges(...changes: Change[]) {
    const timestamps = { createdAt: clock.now.toISOString(), updatedAt: clock.now.toISOString() };
    await insertChanges(
      store,
      changes.map(({ entity, record }) => ({ entity, record: { ...record, ...timestamps } }) as Change),
    );
    await reconcile();
  }

  return {
    store,
    clock,
    center,
    notifications,
    reconcile,
    saveChanges,
    listDelivered,
    listTitles: () => listDelivered().map(({ title }) => title),
  };
}

export type ReminderHarness = ReturnType<typeof createReminderHarness>;

/** A phone without a server, whose clock starts at the local time `now`. */
export async function openReminderHarness(now: string) {
  const clock = { now: new Date(now) };
  const harness = createReminderHarness(await openTestStore({ getNow: () => clock.now }), clock);
  await harness.reconcile();
  return harness;
}
