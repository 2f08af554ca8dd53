import type { ReactNode } from 'react';

import { verifyEmailCode } from '@/api/auth-api';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/session/services';

import { CodeForm } from '../components/CodeForm';
import { useCompleteSignIn } from '../hooks/use-complete-sign-in';

export function CodeSignInScreen({ route }: ScreenProps<'CodeSignIn'>): ReactNode {
  const { email, isPasswordForgotten } = route.params;
  const { publicApi } = useServices();
  const completeSignIn = useCompleteSignIn();

  async function submitCode(code: string): Promise<void> {
    await completeSignIn(
      await verifyEmailCode(publicApi, { email, code }),
      isPasswordForgotten ? 'forgotten' : undefined,
    );
  }

  return <CodeForm email={email} onSubmit={submitCode} />;
}
