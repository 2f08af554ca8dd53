import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { combineDateAndTime } from '@roadtally/domain/time/dates';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';

import type { DateTimePickerProps } from './date-time-picker';

/** Android has no combined mode, so a date dialog is followed by a time dialog. */
function AndroidPickerDialogs({ mode, value, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const openDialogs = useEffectEvent(() => {
    function openTimeDialog(day: Date): void {
      DateTimePickerAndroid.open({
        mode: 'time',
        value,
        onDismiss: onCancel,
        onValueChange: (_event, time) => onConfirm(combineDateAndTime(day, time)),
      });
    }
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onDismiss: onCancel,
      onValueChange: (_event, day) => (mode === 'date' ? onConfirm(day) : openTimeDialog(day)),
    });
  });
  useEffect(() => openDialogs(), []);
  return null;
}

function IosPickerSheet({ title, mode, value, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(selectedDate)} />}
    >
      <NativePicker
        mode={mode}
        display="spinner"
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </Sheet>
  );
}

export const ExpoDateTimePicker = Platform.OS === 'android' ? AndroidPickerDialogs : IosPickerSheet;
