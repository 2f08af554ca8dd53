import { useTranslation } from 'react-i18next';

import { deleteAccount } from '@/api/auth-api';
import { ApiError } from '@/api/client';
import { requestConfirmation } from '@/components/ConfirmationHost';
import { showToast } from '@/components/ToastHost';
import { type ActionState, useAction } from '@/hooks/use-action';
import { useAccount } from '@/session/account';
import { useServices } from '@/session/services';
import { signOut } from '@/session/sign-out';
import { useUser } from '@/session/use-user';

/** Asks for confirmation, then deletes the account on the server and its data on this phone. */
export function useDeleteAccount(): ActionState<void> {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const { email } = useUser();

  /** A retry after a lost response looks like an expired session, so the user decides about the local copy. */
  async function offerLocalRemoval(error: unknown): Promise<void> {
    if (!(error instanceof ApiError && error.code === 'unauthorized')) throw error;
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteAccount.signedOut.title'),
      message: t('settings.deleteAccount.signedOut.message'),
      confirmLabel: t('settings.deleteAccount.signedOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut(services, account, { discardUnsynced: true });
  }

  async function completeDeletion(): Promise<void> {
    await signOut(services, account, { discardUnsynced: true });
    showToast(t('settings.deleteAccount.deleted'));
  }

  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteAccount.confirmTitle'),
      message: t('settings.deleteAccount.confirmMessage', { email }),
      confirmLabel: t('settings.deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount(account.api).then(completeDeletion, offerLocalRemoval);
  }, 'inline');
}
