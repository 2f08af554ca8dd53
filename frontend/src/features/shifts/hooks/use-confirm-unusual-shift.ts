import type { DistanceUnit } from '@roadtally/domain/records/fields';
import { getEnteredDistance, isLongDistance, isLongShift, LONG_SHIFT_HOURS } from '@roadtally/domain/shifts/rules';
import { sumDurationMs } from '@roadtally/domain/totals/shift-measures';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ConfirmationHost';
import { useFormat } from '@/i18n/use-format';

import type { ShiftFormOutput } from '../data/shift-form';

/** Returns a function that asks about each value that is valid but probably a mistake, and resolves to whether to save. */
export function useConfirmUnusualShift(): (shift: ShiftFormOutput, unit: DistanceUnit) => Promise<boolean> {
  const { t } = useTranslation();
  const format = useFormat();

  return async (shift, unit) => {
    if (shift.endAt === null) return true;
    const now = new Date();
    const distance = getEnteredDistance(shift);
    const questions = [
      isLongDistance(shift) && {
        title: t('shifts.longDistance.title', { distance: format.formatReading(distance, unit) }),
        message: t('shifts.longDistance.message'),
      },
      isLongShift(shift, now) && {
        title: t('shifts.long.confirmTitle', { duration: format.formatDuration(sumDurationMs([shift], now)) }),
        message: t('shifts.long.confirmMessage', { hours: String(LONG_SHIFT_HOURS) }),
      },
      shift.startOdometer !== null &&
        distance === null && {
          title: t('shifts.noEndReading.title'),
          message: t('shifts.noEndReading.message'),
          confirmLabel: t('shifts.noEndReading.confirm'),
        },
    ];
    for (const question of questions) {
      if (
        question &&
        !(await requestConfirmation({
          confirmLabel: t('shifts.confirmCorrect'),
          cancelLabel: t('shifts.confirmFix'),
          ...question,
        }))
      )
        return false;
    }
    return true;
  };
}
