import { useNavigation } from '@react-navigation/native';
import type { Shift } from '@roadtally/domain/records/shifts';
import { getDefaultShiftEnd, isLongShift } from '@roadtally/domain/shifts/rules';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/DateFields';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { findRecord } from '@/db/records';
import { recordingShiftId } from '@/db/route-recording';
import { FormField } from '@/forms/FormField';
import { useEditorData } from '@/forms/use-editor-data';
import { useEditorForm } from '@/forms/use-editor-form';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps, StackNavigation } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { EndDistanceFields } from '../components/EndDistanceFields';
import { EndReadingFields } from '../components/EndReadingFields';
import { createShiftFormSchema, getShiftFormValues } from '../data/shift-form';
import { endShift } from '../data/shift-writes';
import { useConfirmUnusualShift } from '../hooks/use-confirm-unusual-shift';

function EndShiftForm({ shift, isRecordedHere }: { shift: Shift; isRecordedHere: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation<StackNavigation>();
  const { store } = useAccount();
  const confirmUnusualShift = useConfirmUnusualShift();
  const [defaultEnd] = useState(() => getDefaultShiftEnd(shift, new Date()));
  const defaultEndAt = defaultEnd.toISOString();
  const isLong = isLongShift(shift, defaultEnd);

  const { control, submit, isSubmitting, errorMessage } = useEditorForm({
    schema: createShiftFormSchema(format, { requiresPlatform: false, storedShift: shift }),
    defaultValues: getShiftFormValues({ ...shift, endAt: defaultEndAt }, format.locale),
    onSubmit: async (values, close) => {
      if (!(await confirmUnusualShift(values, shift.odometerUnit))) return;
      const { startOdometer, endOdometer, manualDistance } = values;
      // An unedited time means now, so travel recorded while this screen was open still counts.
      const endAt = values.endAt === defaultEndAt ? null : values.endAt;
      await store.write((writer) => endShift(writer, shift, { startOdometer, endOdometer, manualDistance, endAt }));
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
        <EndDistanceFields control={control} shift={shift} isRecordedHere={isRecordedHere} />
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
  const formProps = useEditorData({ isExisting: true }, async (db) => {
    const shift = await findRecord(db, 'shift', shiftId);
    return shift && { shift, isRecordedHere: (await recordingShiftId.read(db)) === shiftId };
  });

  if (formProps.data?.shift.status === 'closed') {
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
    <QueryScreen title={t('shifts.end')} query={formProps}>
      {(props) => <EndShiftForm {...props} />}
    </QueryScreen>
  );
}
