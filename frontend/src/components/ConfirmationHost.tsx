import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({ pending: null }));

function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

/** Shows a confirmation sheet and resolves with the user's choice. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  settleConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ pending: { ...confirmation, resolve } }));
}

export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const pending = useConfirmationStore((state) => state.pending);
  if (pending === null) return null;
  return (
    <Sheet
      title={pending.title}
      message={pending.message}
      onClose={() => settleConfirmation(false)}
      footer={
        <>
          <Button
            variant={pending.isDestructive ? 'danger' : 'primary'}
            label={pending.confirmLabel}
            onPress={() => settleConfirmation(true)}
          />
          <Button
            variant="text"
            label={pending.cancelLabel ?? t('common.cancel')}
            onPress={() => settleConfirmation(false)}
          />
        </>
      }
    />
  );
}
