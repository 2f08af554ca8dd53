import { formatCalendarDate, parseCalendarDate } from '@roadtally/domain/time/dates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device/device';
import { useFormat } from '@/i18n/use-format';

import { type FieldProps, PickerField } from './Field';

interface DatePickerFieldProps extends FieldProps {
  mode: 'date' | 'datetime';
  text: string;
  date: Date | null;
  onPick: (date: Date) => void;
}

function DatePickerField({ mode, date, onPick, ...field }: DatePickerFieldProps): ReactNode {
  const { DateTimePicker } = useDevice();
  // The picker is open while this is set.
  const [initialDate, setInitialDate] = useState<Date | null>(null);

  function confirmDate(pickedDate: Date): void {
    setInitialDate(null);
    onPick(pickedDate);
  }

  return (
    <>
      <PickerField {...field} icon="calendar-outline" onPress={() => setInitialDate(date ?? new Date())} />
      {initialDate && (
        <DateTimePicker
          title={field.label}
          mode={mode}
          value={initialDate}
          onConfirm={confirmDate}
          onCancel={() => setInitialDate(null)}
        />
      )}
    </>
  );
}

/** Edits an instant, held as a UTC ISO string. */
export function DateTimeField({
  value,
  onChange,
  ...field
}: FieldProps & { value: string; onChange: (instant: string) => void }): ReactNode {
  const format = useFormat();
  return (
    <DatePickerField
      {...field}
      mode="datetime"
      text={format.formatDateTime(value)}
      date={new Date(value)}
      onPick={(date) => onChange(date.toISOString())}
    />
  );
}

/** Edits a calendar date, held as YYYY-MM-DD. */
export function CalendarDateField({
  value,
  onChange,
  ...field
}: FieldProps & { value: string | null; onChange: (calendarDate: string) => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const date = value === null ? null : parseCalendarDate(value);
  return (
    <DatePickerField
      {...field}
      mode="date"
      text={date === null ? t('common.chooseDate') : format.formatDate(date)}
      date={date}
      onPick={(pickedDate) => onChange(formatCalendarDate(pickedDate))}
    />
  );
}
