import type { DistanceUnit } from '@roadtally/domain/records/fields';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ConfirmationHost';
import { useFormat } from '@/i18n/use-format';

import type { ShiftFormOutput } from '../data/shift-form';
import { getUnusualShiftQuestion } from '../data/unusual-shift';

/** Returns a function that asks about probable mistakes, and resolves to whether to save. */
export function useConfirmUnusualShift(): (shift: ShiftFormOutput, odometerUnit: DistanceUnit) => Promise<boolean> {
  const { t } = useTranslation();
  const format = useFormat();
  return async (shift, odometerUnit) => {
    const question = getUnusualShiftQuestion({ ...shift, odometerUnit }, format, new Date());
    if (question === null) return true;
    return requestConfirmation({
      confirmLabel: t('shifts.confirmCorrect'),
      cancelLabel: t('shifts.confirmFix'),
      ...question,
    });
  };
}
