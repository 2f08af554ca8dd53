import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ConfirmationHost';
import { showToast } from '@/components/ToastHost';
import type { Writer } from '@/db/writer';
import { useAccount } from '@/session/account';

import { type ActionState, useAction } from './use-action';

export interface Deletion {
  confirmation: { title: string; message: string };
  deleteRecord: (writer: Writer) => Promise<void>;
  deletedMessage: string;
}

/** Asks for confirmation, deletes, shows `deletedMessage` and calls `onDeleted`. */
export function useDeletion<Input = void>(
  getDeletion: (input: Input) => Deletion | Promise<Deletion>,
  onDeleted?: () => void,
): ActionState<Input> {
  const { t } = useTranslation();
  const { store } = useAccount();

  return useAction(async (input: Input) => {
    const { confirmation, deleteRecord, deletedMessage } = await getDeletion(input);
    const isConfirmed = await requestConfirmation({
      ...confirmation,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.write(deleteRecord);
    showToast(deletedMessage);
    onDeleted?.();
  });
}
