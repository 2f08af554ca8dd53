import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@roadtally/domain/input/credentials';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requestEmailCode } from '@/api/auth-api';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/ToastHost';
import { FormField } from '@/forms/FormField';
import { useSubmitForm } from '@/forms/use-submit-form';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/session/services';

import { codeFieldSchema } from '../data/credential-schemas';

const schema = z.object({ code: codeFieldSchema });

export function CodeForm({ email, onSubmit }: { email: string; onSubmit: (code: string) => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const { publicApi } = useServices();
  const { control, submit, isSubmitting, errorMessage } = useSubmitForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
  });
  const resend = useAction(async () => {
    await requestEmailCode(publicApi, email);
    showToast(t('auth.code.resent'));
  });

  return (
    <Screen
      title={t('auth.code.title')}
      error={errorMessage}
      footer={<Button label={t('common.continue')} isBusy={isSubmitting} onPress={submit} />}
    >
      <Text color="secondary">
        {t('auth.code.message', {
          email,
          length: String(EMAIL_CODE_LENGTH),
          minutes: String(EMAIL_CODE_LIFETIME_MINUTES),
        })}
      </Text>
      <FormField control={control} name="code">
        {(field) => (
          <TextField
            {...field}
            label={t('auth.code.label')}
            size="large"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={submit}
          />
        )}
      </FormField>
      <Button variant="text" label={t('auth.code.resend')} isBusy={resend.isRunning} onPress={resend.run} />
    </Screen>
  );
}
