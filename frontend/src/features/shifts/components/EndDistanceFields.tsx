import type { Shift } from '@roadtally/domain/records/shifts';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ReadingField } from '@/components/NumberFields';
import { LiveDistance, useLiveRoute } from '@/features/tracking';
import { FormField } from '@/forms/FormField';

import type { ShiftFormOutput, ShiftFormValues } from '../data/shift-form';

interface EndDistanceFieldsProps {
  control: Control<ShiftFormValues, unknown, ShiftFormOutput>;
  shift: Shift;
  isRecordedHere: boolean;
}

/** The distance of a shift without a start reading: measured by GPS, typed, or both. */
export function EndDistanceFields({ control, shift, isRecordedHere }: EndDistanceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const liveRoute = useLiveRoute(shift.id);
  const isGps = shift.mode === 'gps';
  return (
    <>
      {liveRoute && (
        <Card>
          <LiveDistance shift={shift} />
        </Card>
      )}
      {isGps && !isRecordedHere && <Banner icon="phone-portrait-outline" message={t('tracking.otherPhone.message')} />}
      <FormField control={control} name="manualDistance">
        {(field) => (
          <ReadingField
            {...field}
            label={t('shifts.distance')}
            hint={t(isGps ? 'shifts.distanceOverGpsHint' : 'shifts.distanceHint')}
            placeholder={isGps ? t('common.optional') : undefined}
            unit={shift.odometerUnit}
            size={isGps ? undefined : 'large'}
          />
        )}
      </FormField>
    </>
  );
}
