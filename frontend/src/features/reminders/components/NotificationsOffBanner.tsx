import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useAction } from '@/hooks/use-action';

import { useNotificationPermission, useRequestPermission } from '../hooks/use-notification-permission';

/** Renders nothing while the permission is granted. */
export function NotificationsOffBanner(): ReactNode {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const request = useAction(useRequestPermission());
  if (permission === undefined || permission === 'granted') return null;

  const label = t(permission === 'blocked' ? 'common.openSettings' : 'reminders.permission.turnOn');
  return (
    <Banner
      tone="neutral"
      icon="notifications-off-outline"
      title={t('reminders.permission.offTitle')}
      message={t('reminders.permission.offMessage')}
      actions={[{ label, onPress: request.run }]}
    />
  );
}
