import { min } from 'date-fns/min';
import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/DateFields';
import { FormField } from '@/forms/FormField';

import type { ShiftFormOutput, ShiftFormValues } from '../data/shift-form';

interface ShiftTimeFieldsProps {
  form: UseFormReturn<ShiftFormValues, unknown, ShiftFormOutput>;
  isNewShift: boolean;
}

/** The end of a new shift follows its start until the user picks one, so the day is chosen only once. */
export function ShiftTimeFields({ form, isNewShift }: ShiftTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [startAt, endAt] = useWatch({ control, name: ['startAt', 'endAt'] });
  const [isEndChosen, setIsEndChosen] = useState(!isNewShift);

  function moveEndWithStart(nextStartAt: string): void {
    if (isEndChosen || endAt === null) return;
    const durationMs = Date.parse(endAt) - Date.parse(startAt);
    form.setValue('endAt', min([new Date(), Date.parse(nextStartAt) + durationMs]).toISOString());
  }

  return (
    <>
      <FormField control={control} name="startAt">
        {(field) => (
          <DateTimeField
            {...field}
            label={t('shifts.startedAt')}
            onChange={(instant) => {
              moveEndWithStart(instant);
              field.onChange(instant);
            }}
          />
        )}
      </FormField>
      {endAt !== null && (
        <FormField control={control} name="endAt">
          {(field) => (
            <DateTimeField
              {...field}
              value={endAt}
              label={t('shifts.endedAt')}
              onChange={(instant) => {
                setIsEndChosen(true);
                field.onChange(instant);
              }}
            />
          )}
        </FormField>
      )}
    </>
  );
}
