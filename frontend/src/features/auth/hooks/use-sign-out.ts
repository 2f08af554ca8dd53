import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ConfirmationHost';
import { type ActionState, useAction } from '@/hooks/use-action';
import { useAccount } from '@/session/account';
import { useServices } from '@/session/services';
import { signOut } from '@/session/sign-out';
import { countUnsynced } from '@/sync/unsynced';

const COUNT_NAMES = ['recordCount', 'fileCount', 'scanDraftCount', 'routeCount'] as const;

/** Says what is unsynced, asks for confirmation, then signs out. */
export function useSignOut(): ActionState<void> {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();

  return useAction(async () => {
    const counts = await countUnsynced(account.store.db);
    const items = COUNT_NAMES.filter((name) => counts[name] > 0).map((name) =>
      t(`auth.signOut.${name}`, { count: counts[name] }),
    );
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOut.title'),
      message:
        items.length === 0
          ? t('auth.signOut.syncedMessage')
          : t('auth.signOut.unsyncedMessage', { items: items.join(', ') }),
      confirmLabel: t('auth.signOut.action'),
    });
    if (isConfirmed) await signOut(services, account);
  });
}
