import type { ReminderTarget } from '@roadtally/domain/reminders/reminder';
import type { ReactNode } from 'react';

import type { NotificationPermission } from '@/device/notifications';

import { useNotificationCenter } from '../stand-ins/browser-notifications';
import type { StoredNotification } from '../stand-ins/notification-center';

function setPermission(permission: NotificationPermission): void {
  useNotificationCenter.setState({ permission });
  // On a phone, the app returns to the foreground after its permission is changed.
  document.dispatchEvent(new Event('visibilitychange'));
}

function tapNotification(tappedTarget: ReminderTarget): void {
  useNotificationCenter.setState({ tappedTarget });
}

function NotificationText({ title, body, deliveryTime, trigger }: StoredNotification): ReactNode {
  return (
    <>
      <b>{title}</b>
      <br />
      {body}
      <br />
      <small>
        {new Date(deliveryTime).toLocaleString()}
        {trigger.type === 'weekly' && ', weekly'}
      </small>
    </>
  );
}

export function NotificationsSection(): ReactNode {
  const { permission, delivered, pending } = useNotificationCenter();
  return (
    <section>
      <h3>Notifications</h3>
      <select
        aria-label="Notification permission"
        value={permission}
        onChange={(event) => setPermission(event.target.value as NotificationPermission)}
      >
        <option value="requestable">Permission not asked yet</option>
        <option value="granted">Permission granted</option>
        <option value="blocked">Permission refused</option>
      </select>
      <h4>Delivered ({delivered.length})</h4>
      {delivered.toReversed().map((notification, index) => (
        <button
          key={index}
          style={{ width: '100%', marginBottom: 6, textAlign: 'left' }}
          onClick={() => tapNotification(notification.target)}
        >
          <NotificationText {...notification} />
        </button>
      ))}
      <details>
        <summary>Scheduled ({pending.length})</summary>
        {pending.map((notification) => (
          <p key={notification.id}>
            <NotificationText {...notification} />
          </p>
        ))}
      </details>
    </section>
  );
}
