import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { setPassword } from '@/api/auth-api';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/ToastHost';
import { FormField } from '@/forms/FormField';
import { useSubmitForm } from '@/forms/use-submit-form';
import { useAccount } from '@/session/account';
import { useServices } from '@/session/services';
import type { PasswordPrompt } from '@/session/session-manager';
import { useUser } from '@/session/use-user';

import { currentPasswordFieldSchema, newPasswordFieldSchema } from '../data/credential-schemas';
import { PasswordField } from './PasswordField';

/** With a `prompt`, the user has just signed in by code and needs no current password. */
export function PasswordForm({ prompt, onClose }: { prompt?: PasswordPrompt; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const { api } = useAccount();
  const needsCurrentPassword = useUser().hasPassword && prompt === undefined;

  const { control, submit, isSubmitting, errorMessage } = useSubmitForm({
    schema: z.object({
      currentPassword: needsCurrentPassword ? currentPasswordFieldSchema : z.string(),
      password: newPasswordFieldSchema,
    }),
    defaultValues: { currentPassword: '', password: '' },
    onSubmit: async (passwords) => {
      await sessions.updateUser(await setPassword(api, passwords));
      showToast(t('auth.setPassword.saved'));
      onClose();
    },
  });

  return (
    <Screen
      variant={prompt ? 'root' : 'stack'}
      title={t(needsCurrentPassword ? 'auth.setPassword.changeTitle' : 'auth.setPassword.title')}
      error={errorMessage}
      footer={
        <>
          <Button label={t('auth.setPassword.submit')} isBusy={isSubmitting} onPress={submit} />
          {prompt && <Button variant="text" label={t('common.notNow')} onPress={onClose} />}
        </>
      }
    >
      {prompt && <Banner message={t(`auth.setPassword.${prompt}`)} />}
      {needsCurrentPassword && (
        <>
          <Text color="secondary">{t('auth.setPassword.changeMessage')}</Text>
          <FormField control={control} name="currentPassword">
            {(field) => <PasswordField {...field} label={t('auth.setPassword.current')} />}
          </FormField>
        </>
      )}
      <FormField control={control} name="password">
        {(field) => <PasswordField {...field} isNew label={t('auth.setPassword.new')} onSubmitEditing={submit} />}
      </FormField>
    </Screen>
  );
}
