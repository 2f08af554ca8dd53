import type { NotificationPermission } from '@/device/notifications';

import { INITIAL_CENTER_STATE, type NotificationCenterState } from '../../../dev/stand-ins/notification-center';
import type { Phone } from './phone';

const STORAGE_KEY = 'notification-center';

async function readCenterState(phone: Phone): Promise<NotificationCenterState> {
  const storedJson = await phone.page.evaluate((key) => localStorage.getItem(key), STORAGE_KEY);
  return storedJson === null ? INITIAL_CENTER_STATE : JSON.parse(storedJson);
}

/** Oldest first. The list survives a reload. Nothing is delivered until the permission is granted. */
export async function listDeliveredNotifications(phone: Phone) {
  return (await readCenterState(phone)).delivered.map(({ title, body }) => ({ title, body }));
}

export async function listPendingNotifications(phone: Phone) {
  return (await readCenterState(phone)).pending.map(({ title, body, trigger }) => ({ title, body, trigger }));
}

/** Changes the permission as the phone's settings would. Unless it is 'requestable', the app shows no prompt. */
export function setNotificationPermission(phone: Phone, permission: NotificationPermission) {
  return phone.useDevPanel((panel) => panel.getByLabel('Notification permission').selectOption(permission));
}

/** Accepts the prompt that follows the first saved limit, goal or document. */
export function acceptNotificationPrompt(phone: Phone) {
  return phone.tapSheetButton('Turn on notifications');
}

export function tapNotification(phone: Phone, title: string) {
  return phone.useDevPanel((panel) => panel.getByRole('button', { name: title }).first().click());
}

/** Kills the app and launches it by a tap on the newest delivered notification. */
export async function launchFromNotification(phone: Phone) {
  const state = await readCenterState(phone);
  const stateJson = JSON.stringify({ ...state, tappedTarget: state.delivered.at(-1)?.target });
  await phone.page.evaluate(([key, value]) => localStorage.setItem(key, value), [STORAGE_KEY, stateJson] as const);
  await phone.page.reload();
}
