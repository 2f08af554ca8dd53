import { computePerWeekMinor } from '@roadtally/domain/goals/progress';
import { parseAmount } from '@roadtally/domain/input/amount';
import { formatCalendarDate } from '@roadtally/domain/time/dates';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CalendarDateField } from '@/components/DateFields';
import { Section } from '@/components/Section';
import { SelectField } from '@/components/SelectField';
import { Row, Stack } from '@/components/Stack';
import { FormField } from '@/forms/FormField';
import { useFormat } from '@/i18n/use-format';
import { useLayout } from '@/theme/use-theme';

import type { GoalFormValues } from '../data/goal-form';
import type { GoalFields } from '../data/goal-writes';
import { formatHour, formatWeekday } from '../data/reminder-time';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const HOURS = Array.from({ length: 24 }, (_item, hour) => hour);

type GoalControl = Control<GoalFormValues, unknown, GoalFields>;

interface DueDateFieldProps {
  control: GoalControl;
  /** The stored balance of an existing goal. */
  savedMinor: number;
  today: Date;
}

export function DueDateField({ control, savedMinor, today }: DueDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [target, opening] = useWatch({ control, name: ['target', 'opening'] });

  function parseOrZero(text: string): number {
    const result = parseAmount(text, format);
    return result.ok ? result.value : 0;
  }

  function getHint(dueDate: string | null): string | undefined {
    if (dueDate === null) return t('common.optional');
    const remainingMinor = parseOrZero(target) - parseOrZero(opening) - savedMinor;
    if (remainingMinor <= 0 || dueDate < formatCalendarDate(today)) return undefined;
    return t('goals.editor.perWeekHint', {
      amount: format.formatMoney(computePerWeekMinor(remainingMinor, dueDate, today)),
    });
  }

  return (
    <FormField control={control} name="dueDate">
      {(field) => (
        <Stack gap="none">
          <CalendarDateField {...field} label={t('goals.editor.dueDate')} hint={getHint(field.value)} />
          {field.value !== null && (
            <Button
              variant="text"
              size="small"
              label={t('goals.editor.removeDueDate')}
              onPress={() => field.onChange(null)}
            />
          )}
        </Stack>
      )}
    </FormField>
  );
}

export function ReminderFields({ control }: { control: GoalControl }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = useLayout();
  const Layout = isCompact ? Stack : Row;
  const weekdayOptions = ISO_WEEKDAYS.map((value) => ({ value, label: formatWeekday(format, value) }));
  const hourOptions = HOURS.map((value) => ({ value, label: formatHour(format, value) }));
  return (
    <Section title={t('goals.detail.reminder')}>
      <Layout align="stretch">
        <Stack fill={!isCompact}>
          <FormField control={control} name="reminderWeekday">
            {(field) => <SelectField {...field} label={t('goals.editor.reminderDay')} options={weekdayOptions} />}
          </FormField>
        </Stack>
        <Stack fill={!isCompact}>
          <FormField control={control} name="reminderHour">
            {(field) => <SelectField {...field} label={t('goals.editor.reminderHour')} options={hourOptions} />}
          </FormField>
        </Stack>
      </Layout>
    </Section>
  );
}
