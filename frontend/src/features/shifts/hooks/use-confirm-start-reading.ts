import type { DistanceUnit } from '@roadtally/domain/records/fields';
import type { Vehicle } from '@roadtally/domain/records/vehicles';
import { isBelowLastReading } from '@roadtally/domain/shifts/rules';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ConfirmationHost';
import { getCurrentOdometer } from '@/db/odometer';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';

type ConfirmStartReading = (reading: number | null, vehicle: Vehicle | null, unit: DistanceUnit) => Promise<boolean>;

/** Returns a function that asks about a reading below the vehicle's last one, and resolves to whether to start. */
export function useConfirmStartReading(): ConfirmStartReading {
  const { t } = useTranslation();
  const { formatReading } = useFormat();
  const { store } = useAccount();
  return async (reading, vehicle, unit) => {
    const lastReading = await getCurrentOdometer(store.db, vehicle, unit);
    if (!isBelowLastReading(reading, lastReading)) return true;
    return requestConfirmation({
      title: t('shifts.confirmStartReading', { reading: formatReading(reading, unit) }),
      message: t('shifts.belowLastReading', { reading: formatReading(lastReading, unit) }),
      confirmLabel: t('shifts.confirmCorrect'),
      cancelLabel: t('shifts.confirmFix'),
    });
  };
}
