import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmEmail } from '@/api/auth-api';
import { showToast } from '@/components/ToastHost';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';
import { useServices } from '@/session/services';
import { useUser } from '@/session/use-user';

import { CodeForm } from '../components/CodeForm';

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>): ReactNode {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const { api } = useAccount();
  const { email } = useUser();

  async function submitCode(code: string): Promise<void> {
    await sessions.updateUser(await confirmEmail(api, code));
    showToast(t('auth.confirmEmail.done'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return <CodeForm email={email} onSubmit={submitCode} />;
}
