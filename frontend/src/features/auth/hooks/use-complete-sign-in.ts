import { useNavigation } from '@react-navigation/native';

import type { SignInResult } from '@/api/auth-api';
import type { StackNavigation } from '@/navigation/routes';
import { useServices } from '@/session/services';
import type { PasswordPrompt } from '@/session/session-manager';

export function useCompleteSignIn(): (result: SignInResult, passwordPrompt?: PasswordPrompt) => Promise<void> {
  const { sessions } = useServices();
  const navigation = useNavigation<StackNavigation>();

  return async (result, passwordPrompt) => {
    // Renewing an expired session keeps the navigator mounted; a new session replaces it.
    if (sessions.state.getState().session?.user.id === result.user.id) navigation.popTo('Tabs');
    await sessions.startSession(result, result.wasPasswordRevoked ? 'revoked' : passwordPrompt);
  };
}
