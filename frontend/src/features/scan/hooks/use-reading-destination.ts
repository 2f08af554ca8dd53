import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { useOpenShifts } from '@/hooks/use-open-shifts';
import type { StackNavigation } from '@/navigation/routes';

import type { OdometerRequest } from '../routes';

interface ReadingDestination {
  label: string;
  icon: IconName;
  sendReading: (scannedReading: number) => void;
}

/** The shift form that receives a scanned reading. Null when the open shift has no odometer readings. */
export function useReadingDestination(request: OdometerRequest | undefined): ReadingDestination | null {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const openShift = useOpenShifts()?.[0];

  if (request !== undefined) {
    return {
      label: t('scan.review.confirm'),
      icon: 'checkmark',
      sendReading: (scannedReading) =>
        navigation.dispatch(StackActions.popTo(request.returnTo, { scannedReading }, { merge: true })),
    };
  }
  if (openShift === undefined) {
    return {
      label: t('scan.odometer.startShift'),
      icon: 'play',
      sendReading: (scannedReading) => navigation.replace('StartShift', { scannedReading }),
    };
  }
  if (openShift.startOdometer === null) return null;
  return {
    label: t('scan.odometer.endShift'),
    icon: 'stop',
    sendReading: (scannedReading) => navigation.replace('EndShift', { shiftId: openShift.id, scannedReading }),
  };
}
