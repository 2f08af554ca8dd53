import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useSignOut } from '@/features/auth';
import { useSyncStatus } from '@/features/sync-status';
import { useCatalog } from '@/hooks/use-catalog';
import { useLocalValue } from '@/hooks/use-local-value';
import { useAccount } from '@/session/account';
import { hasCompletedFirstPull } from '@/sync/pull';

import { OnboardingScreen } from '../screens/OnboardingScreen';

function ConnectingScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const hasFailed = useSyncStatus('failure') !== null;
  const signOut = useSignOut();
  if (!hasFailed)
    return (
      <Screen variant="root">
        <LoadingState />
      </Screen>
    );
  return (
    <Screen
      variant="root"
      title={t('common.appName')}
      footer={<Button variant="text" label={t('auth.signOut.action')} onPress={signOut.run} />}
    >
      <EmptyState
        icon="cloud-offline-outline"
        title={t('onboarding.connectingTitle')}
        message={t('onboarding.connectingMessage')}
        action={{ label: t('common.retry'), onPress: sync.requestSync }}
      />
    </Screen>
  );
}

/** Shows onboarding only once the server has confirmed that no other phone completed it. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const { profile } = useCatalog();
  const isOnboardedOnServer = useSyncStatus('isOnboardedOnServer');
  const hasPulled = useLocalValue(hasCompletedFirstPull);
  if (profile !== null || isOnboardedOnServer) return children;
  return hasPulled ? <OnboardingScreen /> : <ConnectingScreen />;
}
