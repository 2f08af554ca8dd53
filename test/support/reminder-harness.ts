import type { Change } from '@roadtally/domain/sync/protocol';
import { createStore } from 'zustand/vanilla';

import { readCatalog } from '@/db/catalog';
import type { Store } from '@/db/store';
import { reconcileNotifications } from '@/features/reminders/data/reconciler';
import { createFormat } from '@/i18n/format';

import {
  createNotificationCenter,
  INITIAL_CENTER_STATE,
  type NotificationCenterState,
} from '../../dev/stand-ins/notification-center';
import type { TestAccount } from './api';
import { createTestPhone, insertChanges, openTestConnection, openTestStore, type TestPhone } from './test-phone';

const FORMAT = createFormat('en-US', { currency: 'USD', distanceUnit: 'mi' });

interface TestClock {
  now: Date;
}

function createCenterState() {
  return createStore<NotificationCenterState>(() => ({ ...INITIAL_CENTER_STATE, permission: 'granted' }));
}

/** Connects the real reconciler to `store` and a simulated scheduler. */
function createReminderHarness(store: Store, clock: TestClock, center = createCenterState()) {
  const notifications = createNotificationCenter(center, () => clock.now.getTime());
  const reconcile = async (signal?: AbortSignal) =>
    reconcileNotifications({ store, notifications, format: FORMAT, catalog: await readCatalog(store.db), signal });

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

export type ReminderPhone = ReminderHarness &
  Pick<TestPhone, 'api' | 'sync'> & { restart: () => Promise<ReminderPhone> };

/** A phone that reconciles at start and after each sync. A restart keeps only its database file and notifications. */
export async function signInReminderPhone(
  account: TestAccount,
  clock: TestClock,
  center = createCenterState(),
  databaseFile?: Uint8Array,
): Promise<ReminderPhone> {
  const connection = await openTestConnection(databaseFile);
  const { store, api, sync } = await createTestPhone(account, { connection, getNow: () => clock.now });
  const harness = createReminderHarness(store, clock, center);
  await harness.reconcile();

  async function restart() {
    const fileContent = connection.exportFile();
    await store.close();
    return signInReminderPhone(account, clock, center, fileContent);
  }

  return { ...harness, api, restart, sync: () => sync().then(() => harness.reconcile()) };
}
