import './routes';

import type { ScreenMap } from '@/navigation/routes';

import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { CodeSignInScreen } from './screens/CodeSignInScreen';
import { ConfirmEmailScreen } from './screens/ConfirmEmailScreen';
import { SignInScreen } from './screens/SignInScreen';

export { ConfirmEmailBanner } from './components/ConfirmEmailBanner';
export { PasswordPromptGate } from './components/PasswordPromptGate';
export { useSignOut } from './hooks/use-sign-out';

export const signedOutScreens = { SignIn: SignInScreen, CodeSignIn: CodeSignInScreen } satisfies ScreenMap;

// The sign-in screens also renew an expired session without leaving the app.
export const accountScreens = {
  ...signedOutScreens,
  ConfirmEmail: ConfirmEmailScreen,
  ChangePassword: ChangePasswordScreen,
} satisfies ScreenMap;
