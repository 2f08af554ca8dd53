import { parseReading } from '@roadtally/domain/input/reading';
import type { Shift } from '@roadtally/domain/records/shifts';
import { getEnteredDistance, isEndBelowStart, isLongDistance } from '@roadtally/domain/shifts/rules';
import { type ReactNode, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ReadingField } from '@/components/NumberFields';
import { FormField } from '@/forms/FormField';
import { useFormat } from '@/i18n/use-format';

import type { ShiftFormOutput, ShiftFormValues } from '../data/shift-form';
import { ScannableReadingField } from './ScannableReadingField';

interface EndReadingFieldsProps {
  control: Control<ShiftFormValues, unknown, ShiftFormOutput>;
  shift: Shift;
  autoFocus: boolean;
}

export function EndReadingFields({ control, shift, autoFocus }: EndReadingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { locale, formatReading } = useFormat();
  const [isFixingStart, setIsFixingStart] = useState(false);
  const unit = shift.odometerUnit;
  const [startOdometer = null, endOdometer = null] = useWatch({ control, name: ['startOdometer', 'endOdometer'] })
    .map((text) => parseReading(text, locale))
    .map((result) => (result.ok ? result.value : null));
  const readings = { startOdometer, endOdometer, manualDistance: null };
  const distance = getEnteredDistance(readings);
  const isLong = isLongDistance(readings);

  return (
    <>
      {isFixingStart && (
        <FormField control={control} name="startOdometer">
          {(field) => <ReadingField {...field} label={t('shifts.startReading')} unit={unit} autoFocus />}
        </FormField>
      )}
      <FormField control={control} name="endOdometer">
        {(field) => (
          <ScannableReadingField
            {...field}
            label={t('shifts.endReading')}
            unit={unit}
            hint={t('shifts.startReadingHint', { reading: formatReading(startOdometer, unit) })}
            lastOdometer={startOdometer}
            autoFocus={autoFocus}
          >
            {distance !== null && distance >= 0 && (
              <Banner
                tone={isLong ? 'warning' : 'positive'}
                icon="speedometer-outline"
                message={t('shifts.distanceSoFar', { distance: formatReading(distance, unit) })}
              />
            )}
            {(isLong || (isEndBelowStart(readings) && field.error !== undefined)) && !isFixingStart && (
              <Button
                variant="secondary"
                size="small"
                icon="create-outline"
                label={t('shifts.fixStart')}
                onPress={() => setIsFixingStart(true)}
              />
            )}
          </ScannableReadingField>
        )}
      </FormField>
    </>
  );
}
