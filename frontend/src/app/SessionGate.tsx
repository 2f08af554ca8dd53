import { useQuery } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { ICON_FONT } from '@/components/Icon';
import { signedOutScreens } from '@/features/auth';
import { type Services, useServices } from '@/session/services';
import { revokeTokens } from '@/session/sign-out';
import { UserContext } from '@/session/use-user';
import { FONT_ASSETS } from '@/theme/typography';

import { AccountProvider } from './AccountProvider';
import { AccountShell } from './AccountShell';
import { StackNavigator } from './StackNavigator';
import { StartupErrorScreen } from './StartupErrorScreen';

async function prepareApp(services: Services): Promise<true> {
  // The system font is an acceptable substitute, so a font failure does not block the start.
  const fontLoading = loadFonts({ ...FONT_ASSETS, ...ICON_FONT }).catch(console.error);
  const session = await services.sessions.loadSession();
  if (session !== null) await services.stores.getStore(session.user.id);
  revokeTokens(services).catch(console.error);
  await fontLoading;
  return true;
}

export function SessionGate(): ReactNode {
  const services = useServices();
  const startup = useQuery({ queryKey: ['startup'], queryFn: () => prepareApp(services) });
  const user = useStore(services.sessions.state, (state) => state.session?.user);

  useEffect(() => {
    if (!startup.isPending) hideSplashScreen();
  }, [startup.isPending]);

  if (startup.isPending) return null;
  if (startup.isError) return <StartupErrorScreen onRetry={() => void startup.refetch()} />;
  if (user === undefined) return <StackNavigator screens={signedOutScreens} />;
  return (
    <UserContext value={user}>
      <AccountProvider key={user.id} userId={user.id}>
        <AccountShell />
      </AccountProvider>
    </UserContext>
  );
}
