import type { SavingsGoal } from '@roadtally/domain/records/planning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/NumberFields';
import { QueryScreen } from '@/components/QueryScreen';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/ToastHost';
import { findGoalProgress } from '@/db/goals';
import { useNotificationPrompt } from '@/features/reminders';
import { EditorScreen } from '@/forms/EditorScreen';
import { FormField } from '@/forms/FormField';
import { useEditorData } from '@/forms/use-editor-data';
import { useEditorForm, useRecordId } from '@/forms/use-editor-form';
import { useToday } from '@/hooks/use-clock';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { DueDateField, ReminderFields } from '../components/GoalScheduleFields';
import { createGoalFormSchema, getGoalFormValues } from '../data/goal-form';
import { saveGoal } from '../data/goal-writes';

interface GoalEditorProps {
  goal?: SavingsGoal;
  savedMinor: number;
}

function GoalEditor({ goal, savedMinor }: GoalEditorProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { store } = useAccount();
  const id = useRecordId(goal?.id);
  const showNotificationPrompt = useNotificationPrompt();
  const isNew = goal === undefined;

  const { control, ...submission } = useEditorForm({
    schema: createGoalFormSchema(format, today, goal),
    defaultValues: getGoalFormValues(goal, format),
    onSubmit: async (fields, close) => {
      await store.write((writer) => saveGoal(writer, id, fields));
      showToast(t('goals.editor.saved'));
      close();
      // A reached goal has no reminders, and iOS cannot show the prompt together with its celebration.
      const isReached = savedMinor + (fields.openingMinor ?? 0) >= fields.targetMinor;
      if (!isReached) void showNotificationPrompt();
    },
  });

  return (
    <EditorScreen title={t(isNew ? 'goals.add' : 'goals.edit')} submission={submission}>
      <FormField control={control} name="target">
        {(field) => <AmountField {...field} label={t('goals.editor.target')} size="large" autoFocus={isNew} />}
      </FormField>
      <FormField control={control} name="name">
        {(field) => (
          <TextField {...field} label={t('goals.editor.name')} placeholder={t('goals.editor.namePlaceholder')} />
        )}
      </FormField>
      {isNew && (
        <FormField control={control} name="opening">
          {(field) => <AmountField {...field} label={t('goals.editor.opening')} />}
        </FormField>
      )}
      <DueDateField control={control} savedMinor={savedMinor} today={today} />
      <ReminderFields control={control} />
    </EditorScreen>
  );
}

export function GoalEditorScreen({ route: { params } }: ScreenProps<'GoalEditor'>): ReactNode {
  const editorProps = useEditorData(
    { isExisting: params !== undefined },
    async (db): Promise<GoalEditorProps | null> =>
      params === undefined ? { savedMinor: 0 } : findGoalProgress(db, params.goalId, new Date()),
  );
  return (
    <QueryScreen title="" query={editorProps}>
      {({ goal, savedMinor }) => <GoalEditor goal={goal} savedMinor={savedMinor} />}
    </QueryScreen>
  );
}
