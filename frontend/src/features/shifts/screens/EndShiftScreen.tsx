import { useNavigation } from '@react-navigation/native';
import type { Shift } from '@roadtally/domain/records/shifts';
import { isLongShift } from '@roadtally/domain/shifts/rules';
import { max as getLatestDate } from 'date-fns/max';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/DateFields';
import { EmptyState } from '@/components/EmptyState';
import { ReadingField } from '@/components/NumberFields';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { findRecord } from '@/db/records';
import { FormField } from '@/forms/FormField';
import { useEditorForm } from '@/forms/use-editor-form';
import { useInitialData } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps, StackNavigation } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { EndReadingFields } from '../components/EndReadingFields';
import { createShiftFormSchema, getShiftFormValues } from '../data/shift-form';
import { endShift } from '../data/shift-writes';
import { useConfirmUnusualShift } from '../hooks/use-confirm-unusual-shift';

function EndShiftForm({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation<StackNavigation>();
  const { store } = useAccount();
  const confirmUnusualShift = useConfirmUnusualShift();
  // The start can lie ahead when the shift was opened on a phone whose clock is fast.
  const [defaultEnd] = useState(() => getLatestDate([new Date(), shift.startAt]));
  const defaultEndAt = defaultEnd.toISOString();
  const isLong = isLongShift(shift, defaultEnd);

  const { control, submit, isSubmitting, errorMessage } = useEditorForm({
    schema: createShiftFormSchema(format, { requiresPlatform: false }),
    defaultValues: getShiftFormValues({ ...shift, endAt: defaultEndAt }, format.locale),
    onSubmit: async (values, close) => {
      if (!(await confirmUnusualShift(values, shift.odometerUnit))) return;
      const { startOdometer, endOdometer, manualDistance, endAt } = values;
      await store.write((writer) =>
        endShift(writer, shift.id, { startOdometer, endOdometer, manualDistance, endAt: endAt ?? defaultEndAt }),
      );
      close(() => navigation.replace('ShiftSummary', { shiftId: shift.id }));
    },
  });

  const endTimeField = (
    <FormField control={control} name="endAt">
      {(field) => (
        <DateTimeField
          {...field}
          value={field.value ?? defaultEndAt}
          label={t(isLong ? 'shifts.long.question' : 'shifts.endedAt')}
          warning={isLong && field.value === defaultEndAt ? t('shifts.long.hint') : undefined}
        />
      )}
    </FormField>
  );

  return (
    <Screen
      title={t('shifts.end')}
      error={errorMessage}
      footer={<Button icon="stop" label={t('shifts.end')} isBusy={isSubmitting} onPress={submit} />}
    >
      {isLong && endTimeField}
      {shift.startOdometer === null ? (
        <FormField control={control} name="manualDistance">
          {(field) => (
            <ReadingField
              {...field}
              label={t('shifts.distance')}
              hint={t('shifts.distanceHint')}
              unit={shift.odometerUnit}
              size="large"
            />
          )}
        </FormField>
      ) : (
        <EndReadingFields control={control} shift={shift} autoFocus={!isLong} />
      )}
      {!isLong && endTimeField}
    </Screen>
  );
}

export function EndShiftScreen({ route, navigation }: ScreenProps<'EndShift'>): ReactNode {
  const { t } = useTranslation();
  const { shiftId } = route.params;
  const shiftQuery = useInitialData((db) => findRecord(db, 'shift', shiftId));

  if (shiftQuery.data?.status === 'closed') {
    return (
      <Screen title={t('shifts.end')}>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="positive"
          title={t('shifts.alreadyEndedTitle')}
          message={t('shifts.alreadyEndedMessage')}
          action={{ label: t('shifts.viewShift'), onPress: () => navigation.replace('ShiftDetail', { shiftId }) }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title={t('shifts.end')} query={shiftQuery}>
      {(shift) => <EndShiftForm shift={shift} />}
    </QueryScreen>
  );
}
