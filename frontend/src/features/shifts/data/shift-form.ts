import { formatReadingInput } from '@roadtally/domain/input/reading';
import type { Shift } from '@roadtally/domain/records/shifts';
import { isEndBelowStart, isFutureShiftTime, type ShiftReadings } from '@roadtally/domain/shifts/rules';
import { z } from 'zod';

import { allowBlank, createReadingSchema } from '@/forms/field-schemas';
import type { Format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

type SharedFields = Pick<Shift, 'platformIds' | 'vehicleId' | 'startAt' | 'endAt'>;
export type ShiftFormOutput = SharedFields & ShiftReadings;
export type ShiftFormValues = SharedFields & Record<keyof ShiftReadings, string>;

/** One set of rules for the start, end and edit forms; each shows a subset of the fields. */
export function createShiftFormSchema(
  format: Format,
  { requiresPlatform, storedShift }: { requiresPlatform: boolean; storedShift?: Shift },
): z.ZodType<ShiftFormOutput, ShiftFormValues> {
  const reading = allowBlank(createReadingSchema(format.locale));
  const shiftTime = z
    .string()
    .refine((instant) => !isFutureShiftTime(instant, storedShift, new Date()), i18n.t('shifts.futureTime'));
  return z
    .object({
      platformIds: z.array(z.string()).min(requiresPlatform ? 1 : 0, i18n.t('shifts.platformRequired')),
      vehicleId: z.string().nullable(),
      startAt: shiftTime,
      endAt: shiftTime.nullable(),
      startOdometer: reading,
      endOdometer: reading,
      manualDistance: reading,
    })
    .transform((shift, context) => {
      const addIssue = (field: keyof ShiftFormValues, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (isEndBelowStart(shift))
        addIssue(
          'endOdometer',
          i18n.t('shifts.endBelowStart', { reading: format.formatNumber(shift.startOdometer ?? 0) }),
        );
      if (shift.startOdometer === null && shift.endOdometer !== null)
        addIssue('startOdometer', i18n.t('shifts.startReadingRequired'));
      if (shift.endAt !== null && shift.endAt < shift.startAt) addIssue('endAt', i18n.t('shifts.endBeforeStart'));
      return { ...shift, manualDistance: shift.endOdometer === null ? shift.manualDistance : null };
    });
}

export function getShiftFormValues(shift: SharedFields & Partial<ShiftReadings>, locale: string): ShiftFormValues {
  const {
    platformIds,
    vehicleId,
    startAt,
    endAt,
    startOdometer = null,
    endOdometer = null,
    manualDistance = null,
  } = shift;
  return {
    platformIds,
    vehicleId,
    startAt,
    endAt,
    startOdometer: formatReadingInput(startOdometer, locale),
    endOdometer: formatReadingInput(endOdometer, locale),
    manualDistance: formatReadingInput(manualDistance, locale),
  };
}
