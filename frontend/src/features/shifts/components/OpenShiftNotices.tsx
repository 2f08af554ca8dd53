import { useNavigation } from '@react-navigation/native';
import type { Shift } from '@roadtally/domain/records/shifts';
import { isLongShift, LONG_SHIFT_HOURS } from '@roadtally/domain/shifts/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { TrackingBanner } from '@/features/tracking';

export function OpenShiftNotices({ shift, now }: { shift: Shift; now: Date }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shiftId = shift.id;
  return (
    <>
      {isLongShift(shift, now) && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t('shifts.long.title')}
          message={t('shifts.long.message', { hours: String(LONG_SHIFT_HOURS) })}
          actions={[{ label: t('shifts.long.question'), onPress: () => navigation.navigate('EndShift', { shiftId }) }]}
        />
      )}
      {shift.mode === 'gps' && (
        <TrackingBanner shift={shift} onUseOdometer={() => navigation.navigate('SwitchToOdometer', { shiftId })} />
      )}
    </>
  );
}
