import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requestEmailCode, signIn, signUp } from '@/api/auth-api';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { FormField } from '@/forms/FormField';
import { useSubmitForm } from '@/forms/use-submit-form';
import { useAction } from '@/hooks/use-action';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/session/services';
import { UserContext } from '@/session/use-user';
import { SPACING } from '@/theme/metrics';
import { useLayout } from '@/theme/use-theme';

import { PasswordField } from '../components/PasswordField';
import { currentPasswordFieldSchema, emailFieldSchema, newPasswordFieldSchema } from '../data/credential-schemas';
import { useCompleteSignIn } from '../hooks/use-complete-sign-in';

const MODES = ['signIn', 'signUp'] as const;

function WelcomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  return (
    <Stack align="center" gap="sm" style={{ paddingTop: isCompact ? SPACING.md : 56, paddingBottom: SPACING.sm }}>
      <BrandMark size={isCompact ? 48 : 72} />
      <Text variant="title" role="heading">
        {t('common.appName')}
      </Text>
      <Text color="secondary" align="center" style={{ maxWidth: 270 }}>
        {t('auth.tagline')}
      </Text>
    </Stack>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { publicApi } = useServices();
  const completeSignIn = useCompleteSignIn();
  const expiredUser = use(UserContext);
  const [mode, setMode] = useState<(typeof MODES)[number]>('signIn');
  const isSignUp = mode === 'signUp';

  const { form, control, submit, isSubmitting, errorMessage } = useSubmitForm({
    schema: z.object({
      email: emailFieldSchema,
      password: isSignUp ? newPasswordFieldSchema : currentPasswordFieldSchema,
    }),
    defaultValues: { email: expiredUser?.email ?? '', password: '' },
    onSubmit: async (credentials) => completeSignIn(await (isSignUp ? signUp : signIn)(publicApi, credentials)),
  });
  const sendCode = useAction(async ({ isPasswordForgotten }: { isPasswordForgotten: boolean }) => {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = emailFieldSchema.parse(form.getValues('email'));
    await requestEmailCode(publicApi, email);
    navigation.navigate('CodeSignIn', { email, isPasswordForgotten });
  });

  return (
    <Screen
      variant={expiredUser ? 'stack' : 'root'}
      title={expiredUser ? t('sync.signInAgain') : undefined}
      error={errorMessage}
      footer={<Button label={t(`auth.${mode}.submit`)} isBusy={isSubmitting} onPress={submit} />}
    >
      {expiredUser === null && (
        <>
          <WelcomeHeader />
          <SegmentedControl
            label={t('auth.mode')}
            options={MODES.map((value) => ({ value, label: t(`auth.${value}.tab`) }))}
            value={mode}
            onChange={setMode}
          />
        </>
      )}
      <FormField control={control} name="email">
        {(field) => (
          <TextField
            {...field}
            label={t('auth.email')}
            readOnly={expiredUser !== null}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={() => form.setFocus('password')}
          />
        )}
      </FormField>
      <FormField control={control} name="password">
        {(field) => <PasswordField {...field} isNew={isSignUp} label={t('auth.password')} onSubmitEditing={submit} />}
      </FormField>
      <Stack gap="xs">
        <Button
          variant="secondary"
          icon="mail-outline"
          label={t('auth.emailCode')}
          isBusy={sendCode.isRunning}
          onPress={() => sendCode.run({ isPasswordForgotten: false })}
        />
        {!isSignUp && (
          <Button
            variant="text"
            size="small"
            label={t('auth.forgotPassword')}
            onPress={() => sendCode.run({ isPasswordForgotten: true })}
          />
        )}
      </Stack>
      <Text variant="caption" color="secondary" align="center">
        {t('auth.privacy')}
      </Text>
    </Screen>
  );
}
