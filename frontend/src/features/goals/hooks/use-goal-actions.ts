import { useNavigation } from '@react-navigation/native';
import type { SavingsGoal } from '@roadtally/domain/records/planning';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ConfirmationHost';
import { showToast } from '@/components/ToastHost';
import { type ActionState, useAction } from '@/hooks/use-action';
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
  const { store } = useAccount();
  const navigation = useNavigation();
  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('goals.detail.deleteTitle'),
      message: t('goals.detail.deleteMessage', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.write((writer) => deleteGoal(writer, id));
    showToast(t('goals.detail.deleted'));
    navigation.goBack();
  });
}
