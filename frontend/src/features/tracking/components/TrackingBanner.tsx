import type { Shift } from '@roadtally/domain/records/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useDevice } from '@/device/device';

import { useLiveRoute } from '../hooks/use-live-route';
import { useLocationAccess } from '../hooks/use-location-access';
import { useSignalStatus } from '../hooks/use-signal-status';

interface TrackingBannerProps {
  /** An open GPS shift. */
  shift: Shift;
  onUseOdometer: () => void;
}

/** Says why this phone is not measuring the shift. Renders nothing while it is. */
export function TrackingBanner({ shift, onUseOdometer }: TrackingBannerProps): ReactNode {
  const { t } = useTranslation();
  const { location } = useDevice();
  const liveRoute = useLiveRoute(shift.id);
  const access = useLocationAccess();
  const signalStatus = useSignalStatus(shift);

  if (liveRoute === undefined || access === undefined) return null;
  if (liveRoute === null) {
    return (
      <Banner
        icon="phone-portrait-outline"
        title={t('tracking.otherPhone.title')}
        message={t('tracking.otherPhone.message')}
      />
    );
  }
  if (access === 'granted' && signalStatus !== 'lost') return null;

  const problem = access === 'granted' ? 'noSignal' : access;
  const settingsAction = { label: t('common.openSettings'), onPress: () => void location.openSettings() };
  const odometerAction = { label: t('tracking.useOdometer'), onPress: onUseOdometer };
  return (
    <Banner
      tone="warning"
      title={t(`tracking.problems.${problem}.title`)}
      message={t(`tracking.problems.${problem}.message`)}
      actions={problem === 'noSignal' ? [odometerAction] : [settingsAction, odometerAction]}
    />
  );
}
