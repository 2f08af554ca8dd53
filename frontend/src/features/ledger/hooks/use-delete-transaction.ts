import type { Transaction } from '@roadtally/domain/records/ledger';
import { useTranslation } from 'react-i18next';

import { deleteTransaction, listLinkedMaintenance } from '@/db/transactions';
import type { ActionState } from '@/hooks/use-action';
import { useDeletion } from '@/hooks/use-deletion';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';

/** Asks for confirmation, then deletes. */
export function useDeleteTransaction(onDeleted?: () => void): ActionState<Transaction> {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useAccount();

  return useDeletion(async ({ id, type, amountMinor, date }: Transaction) => {
    const isServiceCost = (await listLinkedMaintenance(store.db, id)).length > 0;
    return {
      confirmation: {
        title: t(`ledger.editor.${type}.deleteTitle`),
        message: t(isServiceCost ? 'ledger.editor.deleteServiceCostMessage' : 'ledger.editor.deleteMessage', {
          amount: format.formatMoney(amountMinor),
          date: format.formatDate(date),
        }),
      },
      deleteRecord: (writer) => deleteTransaction(writer, id),
      deletedMessage: t('ledger.editor.deleted'),
    };
  }, onDeleted);
}
