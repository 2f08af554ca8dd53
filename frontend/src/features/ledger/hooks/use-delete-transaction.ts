import type { Transaction } from '@roadtally/domain/records/ledger';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ConfirmationHost';
import { showToast } from '@/components/ToastHost';
import { deleteTransaction, listLinkedMaintenance } from '@/db/transactions';
import { type ActionState, useAction } from '@/hooks/use-action';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';

/** Asks for confirmation, then deletes. */
export function useDeleteTransaction(onDeleted?: () => void): ActionState<Transaction> {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useAccount();

  return useAction(async ({ id, type, amountMinor, date }: Transaction) => {
    const isServiceCost = (await listLinkedMaintenance(store.db, id)).length > 0;
    const isConfirmed = await requestConfirmation({
      title: t(`ledger.editor.${type}.deleteTitle`),
      message: t(isServiceCost ? 'ledger.editor.deleteServiceCostMessage' : 'ledger.editor.deleteMessage', {
        amount: format.formatMoney(amountMinor),
        date: format.formatDate(date),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.write((writer) => deleteTransaction(writer, id));
    showToast(t('ledger.editor.deleted'));
    onDeleted?.();
  });
}
