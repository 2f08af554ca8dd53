import type { ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { PasswordForm } from '../components/PasswordForm';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  return <PasswordForm onClose={() => navigation.isFocused() && navigation.goBack()} />;
}
