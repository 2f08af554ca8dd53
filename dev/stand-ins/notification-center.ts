import type { ReminderTarget, ReminderTrigger } from '@roadtally/domain/reminders/reminder';
import { addWeeks } from 'date-fns/addWeeks';
import { setHours } from 'date-fns/setHours';
import { setISODay } from 'date-fns/setISODay';
import { startOfDay } from 'date-fns/startOfDay';
import type { StoreApi } from 'zustand/vanilla';

import type { NotificationPermission, NotificationRequest, Notifications } from '@/device/notifications';

const IOS_PENDING_CAP = 64;

export interface StoredNotification extends NotificationRequest {
  /** The next delivery while pending, and the actual one once delivered, in epoch milliseconds. */
  deliveryTime: number;
}

export interface NotificationCenterState {
  permission: NotificationPermission;
  pending: StoredNotification[];
  /** Oldest first. */
  delivered: StoredNotification[];
  /** A tap that the app has not handled yet. */
  tappedTarget: ReminderTarget | null;
}

export const INITIAL_CENTER_STATE: NotificationCenterState = {
  permission: 'requestable',
  pending: [],
  delivered: [],
  tappedTarget: null,
};

interface NotificationCenter extends Notifications {
  /** Delivers every pending notification whose time has come. */
  deliverDue: () => void;
}

function getNextDeliveryTime(trigger: ReminderTrigger, afterTime: number): number {
  if (trigger.type === 'immediate') return afterTime;
  if (trigger.type === 'date') return Date.parse(trigger.at);
  const day = setISODay(startOfDay(afterTime), trigger.isoWeekday);
  const timeThisWeek = setHours(day, trigger.hour).getTime();
  return timeThisWeek > afterTime ? timeThisWeek : setHours(addWeeks(day, 1), trigger.hour).getTime();
}

/** Simulates the operating system's scheduler, including iOS's refusal of past dates and its pending cap. */
export function createNotificationCenter(
  { getState, setState, subscribe }: StoreApi<NotificationCenterState>,
  getTime: () => number,
): NotificationCenter {
  const listOtherPending = (id: string): StoredNotification[] => getState().pending.filter((item) => item.id !== id);

  function deliverDue(): void {
    const { pending, delivered, permission } = getState();
    const [next] = [...pending].sort((left, right) => left.deliveryTime - right.deliveryTime);
    if (next === undefined || next.deliveryTime > getTime()) return;
    const repeat = { ...next, deliveryTime: getNextDeliveryTime(next.trigger, next.deliveryTime) };
    setState({
      pending: [...listOtherPending(next.id), ...(next.trigger.type === 'weekly' ? [repeat] : [])],
      delivered: permission === 'granted' ? [...delivered, next] : delivered,
    });
    deliverDue();
  }

  return {
    deliverDue,
    getPermission: async () => getState().permission,
    requestPermission: async () => {
      if (getState().permission === 'requestable') setState({ permission: 'granted' });
    },
    // Acts as a user who turns notifications on in the phone's settings.
    openSettings: async () => void setState({ permission: 'granted' }),
    listPending: async () => {
      deliverDue();
      return getState().pending;
    },
    schedule: async (request) => {
      const time = getTime();
      const deliveryTime = getNextDeliveryTime(request.trigger, time);
      const otherPending = listOtherPending(request.id);
      if (deliveryTime < time) throw new Error(`The trigger of ${request.id} is in the past`);
      if (otherPending.length >= IOS_PENDING_CAP) throw new Error(`More than ${IOS_PENDING_CAP} pending notifications`);
      setState({ pending: [...otherPending, { ...request, deliveryTime }] });
      deliverDue();
    },
    cancel: async (id) => void setState({ pending: listOtherPending(id) }),
    cancelAll: async () => void setState({ pending: [], delivered: [] }),
    subscribeToTaps: (listener) => {
      function reportTap({ tappedTarget }: NotificationCenterState): void {
        if (tappedTarget === null) return;
        setState({ tappedTarget: null });
        listener(tappedTarget);
      }
      reportTap(getState());
      return subscribe(reportTap);
    },
  };
}
