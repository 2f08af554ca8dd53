import { hasSameScope } from '@roadtally/domain/limits/history';
import type { Budget } from '@roadtally/domain/records/planning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryScreen';
import { showToast } from '@/components/ToastHost';
import { listRecords } from '@/db/records';
import { useNotificationPrompt } from '@/features/reminders';
import { EditorScreen } from '@/forms/EditorScreen';
import { useEditorData } from '@/forms/use-editor-data';
import { useEditorForm, useRecordId } from '@/forms/use-editor-form';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { LimitFormFields } from '../components/LimitFormFields';
import { createLimitFormSchema, getLimitFormValues } from '../data/limit-form';
import { saveLimit } from '../data/limit-writes';

interface LimitEditorProps {
  budget?: Budget;
  otherBudgets: Budget[];
}

function LimitEditor({ budget, otherBudgets }: LimitEditorProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useAccount();
  const id = useRecordId(budget?.id);
  const showNotificationPrompt = useNotificationPrompt();

  const { control, ...submission } = useEditorForm({
    schema: createLimitFormSchema(format, otherBudgets),
    defaultValues: getLimitFormValues(budget, format),
    onSubmit: async (fields, close) => {
      await store.write((writer) => saveLimit(writer, id, fields));
      showToast(t('limits.editor.saved'));
      close();
      void showNotificationPrompt();
    },
  });

  return (
    <EditorScreen title={t(budget ? 'limits.edit' : 'limits.add')} submission={submission}>
      <LimitFormFields control={control} budget={budget} />
    </EditorScreen>
  );
}

export function LimitEditorScreen({ route: { params } }: ScreenProps<'LimitEditor'>): ReactNode {
  const editorProps = useEditorData(
    { isExisting: params !== undefined },
    async (db): Promise<LimitEditorProps | null> => {
      const budgets = await listRecords(db, 'budget');
      if (params === undefined) return { otherBudgets: budgets };
      const budget = budgets.find(({ id }) => id === params.budgetId);
      // Two offline phones can create the same scope, and both limits must stay editable.
      return budget ? { budget, otherBudgets: budgets.filter((other) => !hasSameScope(other, budget)) } : null;
    },
  );
  return (
    <QueryScreen title="" query={editorProps}>
      {(props) => <LimitEditor {...props} />}
    </QueryScreen>
  );
}
