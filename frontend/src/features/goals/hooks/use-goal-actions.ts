import { useNavigation } from '@react-navigation/native';
import type { SavingsGoal } from '@roadtally/domain/records/planning';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ToastHost';
import { type ActionState, useAction } from '@/hooks/use-action';
import { useDeletion } from '@/hooks/use-deletion';
import { useAccount } from '@/session/account';

import { deleteGoal } from '../data/goal-writes';

/** Archives or restores a goal. */
export function useSetGoalStatus(goalId: string): ActionState<SavingsGoal['status']> {
  const { t } = useTranslation();
  const { store } = useAccount();
  return useAction(async (status: SavingsGoal['status']) => {
    await store.write((writer) => writer.update('savingsGoal', goalId, { status }));
    showToast(t(status === 'archived' ? 'goals.detail.archived' : 'goals.detail.restored'));
  });
}

/** Asks for confirmation, deletes and goes back. */
export function useDeleteGoal({ id, name }: SavingsGoal): ActionState<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useDeletion(
    () => ({
      confirmation: { title: t('goals.detail.deleteTitle'), message: t('goals.detail.deleteMessage', { name }) },
      deleteRecord: (writer) => deleteGoal(writer, id),
      deletedMessage: t('goals.detail.deleted'),
    }),
    navigation.goBack,
  );
}
