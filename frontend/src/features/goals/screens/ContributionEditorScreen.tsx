import type { GoalProgress } from '@roadtally/domain/goals/progress';
import { formatAmountInput } from '@roadtally/domain/input/amount';
import type { GoalContribution } from '@roadtally/domain/records/planning';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ConfirmationHost';
import { IconButton } from '@/components/IconButton';
import { QueryScreen } from '@/components/QueryScreen';
import { showToast } from '@/components/ToastHost';
import { findGoalProgress } from '@/db/goals';
import { findRecord } from '@/db/records';
import { EditorScreen } from '@/forms/EditorScreen';
import { useEditorData } from '@/forms/use-editor-data';
import { useEditorForm, useRecordId } from '@/forms/use-editor-form';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { ContributionFormFields } from '../components/ContributionFormFields';
import {
  type ContributionFormValues,
  createContributionFormSchema,
  describeOverdraft,
  getDirection,
} from '../data/contribution-form';
import { deleteContribution, saveContribution } from '../data/goal-writes';

interface ContributionEditorProps {
  progress: GoalProgress;
  contribution?: GoalContribution;
  defaultValues: ContributionFormValues;
}

function ContributionEditor({ progress, contribution, defaultValues }: ContributionEditorProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useAccount();
  const id = useRecordId(contribution?.id);
  const goalId = progress.goal.id;

  const { form, control, close, ...submission } = useEditorForm({
    schema: createContributionFormSchema(format),
    defaultValues,
    onSubmit: async (fields, closeEditor): Promise<void> => {
      const overdraft = await store.write((writer) => saveContribution(writer, goalId, id, fields));
      if (overdraft) return form.setError('amount', { message: describeOverdraft(overdraft, format) });
      const amount = format.formatMoney(Math.abs(fields.amountMinor));
      const savedMessage = t(`goals.contribution.${getDirection(fields.amountMinor)}.saved`, { amount });
      showToast(contribution ? t('goals.contribution.updated') : savedMessage);
      closeEditor();
    },
  });
  const direction = useWatch({ control, name: 'direction' });

  const deletion = useAction(async ({ amountMinor, date }: GoalContribution) => {
    const isConfirmed = await requestConfirmation({
      title: t('goals.contribution.deleteTitle'),
      message: t('goals.contribution.deleteMessage', {
        amount: format.formatMoney(Math.abs(amountMinor)),
        date: format.formatDate(date),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const overdraft = await store.write((writer) => deleteContribution(writer, goalId, id));
    if (overdraft) return showToast(describeOverdraft(overdraft, format), 'error');
    showToast(t('goals.contribution.deleted'));
    close();
  });

  return (
    <EditorScreen
      title={contribution ? t('goals.contribution.editTitle') : t(`goals.contribution.${direction}.action`)}
      headerActions={
        contribution && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('common.delete')}
            onPress={() => deletion.run(contribution)}
          />
        )
      }
      submission={submission}
    >
      <ContributionFormFields control={control} progress={progress} contribution={contribution} />
    </EditorScreen>
  );
}

export function ContributionEditorScreen({ route: { params } }: ScreenProps<'ContributionEditor'>): ReactNode {
  const format = useFormat();
  const editorProps = useEditorData(
    { isExisting: 'contributionId' in params },
    async (db): Promise<ContributionEditorProps | null> => {
      const now = new Date();
      const progress = await findGoalProgress(db, params.goalId, now);
      if (progress === null) return null;
      if ('direction' in params)
        return { progress, defaultValues: { direction: params.direction, amount: '', date: now.toISOString() } };

      const contribution = await findRecord(db, 'goalContribution', params.contributionId);
      if (contribution === null) return null;
      const { amountMinor, date } = contribution;
      const amount = formatAmountInput(Math.abs(amountMinor), format);
      return { progress, contribution, defaultValues: { direction: getDirection(amountMinor), amount, date } };
    },
  );
  return (
    <QueryScreen title="" query={editorProps}>
      {(props) => <ContributionEditor {...props} />}
    </QueryScreen>
  );
}
