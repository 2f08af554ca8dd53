import { formatReadingInput, parseReading } from '@roadtally/domain/input/reading';
import type { DistanceUnit } from '@roadtally/domain/records/fields';
import type { Vehicle } from '@roadtally/domain/records/vehicles';
import { isBelowLastReading } from '@roadtally/domain/shifts/rules';
import { type ReactNode, useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findLatestReading, ODOMETER_TOPICS } from '@/db/odometer';
import { FormField } from '@/forms/FormField';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';

import type { ShiftFormOutput, ShiftFormValues } from '../data/shift-form';
import { ScannableReadingField } from './ScannableReadingField';

interface StartReadingFieldProps {
  form: UseFormReturn<ShiftFormValues, unknown, ShiftFormOutput>;
  vehicle: Vehicle | null;
  unit: DistanceUnit;
}

export function StartReadingField({ form, vehicle, unit }: StartReadingFieldProps): ReactNode {
  const { t } = useTranslation();
  const { locale, formatReading } = useFormat();
  const latest = useStoreQuery({
    key: ['latestReading', vehicle, unit],
    topics: ODOMETER_TOPICS,
    read: (db) => findLatestReading(db, vehicle, unit),
  }).data;
  const lastOdometer = latest?.reading ?? null;
  // Starting from an outdated reading would count the distance of the later shift twice.
  const offeredReading = latest?.isOutdated ? null : lastOdometer;
  const reading = formatReading(lastOdometer, unit);

  useEffect(() => {
    if (!form.getFieldState('startOdometer').isDirty)
      form.resetField('startOdometer', { defaultValue: formatReadingInput(offeredReading, locale) });
  }, [form, offeredReading, locale]);

  function getWarning(text: string): string | undefined {
    const typed = parseReading(text, locale);
    if (!typed.ok) return latest?.isOutdated ? t('shifts.outdatedReading', { reading }) : undefined;
    return isBelowLastReading(typed.value, lastOdometer) ? t('shifts.belowLastReading', { reading }) : undefined;
  }

  const hint = latest === null ? t('shifts.noOdometerHint') : latest && t('shifts.lastReadingHint', { reading });
  return (
    <FormField control={form.control} name="startOdometer">
      {(field) => (
        <ScannableReadingField
          {...field}
          label={t('shifts.startReading')}
          unit={unit}
          hint={hint}
          warning={getWarning(field.value)}
          lastOdometer={lastOdometer}
        />
      )}
    </FormField>
  );
}
