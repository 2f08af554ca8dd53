import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { type Account, AccountContext, openAccount } from '@/session/account';
import { useServices } from '@/session/services';

import { startAccountListeners } from './account-listeners';
import { createQueryClient } from './query-client';

/** Opens the account's store and sync engine. Its query cache is discarded with it. */
export function AccountProvider({ userId, children }: { userId: string; children: ReactNode }): ReactNode {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [queryClient] = useState(createQueryClient);
  const [account, setAccount] = useState<Account | null>(null);

  useEffect(() => {
    const opening = openAccount(services, userId).then((openedAccount) => {
      setAccount(openedAccount);
      return startAccountListeners(services, openedAccount, queryClient);
    }, showBoundary);
    return () => void opening.then((stopListeners) => stopListeners?.());
  }, [services, userId, queryClient, showBoundary]);

  if (account === null) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
