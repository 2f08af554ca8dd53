import { formatReadingInput } from '@roadtally/domain/input/reading';
import type { DistanceUnit } from '@roadtally/domain/records/fields';
import type { Vehicle } from '@roadtally/domain/records/vehicles';
import { type ReactNode, useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getCurrentOdometer, ODOMETER_TOPICS } from '@/db/odometer';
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
  const lastOdometer =
    useStoreQuery({
      key: ['currentOdometer', vehicle, unit],
      topics: ODOMETER_TOPICS,
      read: (db) => getCurrentOdometer(db, vehicle, unit),
    }).data ?? null;

  // Offers the vehicle's last reading, unless the user has typed or scanned one.
  useEffect(() => {
    if (!form.getFieldState('startOdometer').isDirty)
      form.resetField('startOdometer', { defaultValue: formatReadingInput(lastOdometer, locale) });
  }, [form, lastOdometer, locale]);

  const hint =
    lastOdometer === null
      ? t('shifts.noOdometerHint')
      : t('shifts.lastReadingHint', { reading: formatReading(lastOdometer, unit) });
  return (
    <FormField control={form.control} name="startOdometer">
      {(field) => (
        <ScannableReadingField
          {...field}
          label={t('shifts.startReading')}
          unit={unit}
          hint={hint}
          lastOdometer={lastOdometer}
        />
      )}
    </FormField>
  );
}
