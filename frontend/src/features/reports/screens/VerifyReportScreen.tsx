import { normalizeVerifyCode, VERIFY_CODE_LENGTH } from '@roadtally/domain/reports/verify-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { FormField } from '@/forms/FormField';
import { useSubmitForm } from '@/forms/use-submit-form';
import { i18n } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';

const schema = z.object({
  codeText: z
    .string()
    .refine(
      (text) => normalizeVerifyCode(text) !== null,
      i18n.t('reports.verify.codeInvalid', { length: String(VERIFY_CODE_LENGTH) }),
    ),
});

export function VerifyReportScreen({ navigation }: ScreenProps<'VerifyReport'>): ReactNode {
  const { t } = useTranslation();
  const { control, submit } = useSubmitForm({
    schema,
    defaultValues: { codeText: '' },
    onSubmit: async ({ codeText }) => {
      Keyboard.dismiss();
      navigation.navigate('VerificationResult', { codeText });
    },
  });

  return (
    <Screen title={t('reports.verify.title')} footer={<Button label={t('reports.verify.action')} onPress={submit} />}>
      <Text color="secondary">{t('reports.verify.intro')}</Text>
      <ListCard>
        <ListRow
          leading={<IconTile name="qr-code-outline" />}
          title={t('reports.scanner.title')}
          onPress={() => navigation.navigate('ScanReportCode')}
        />
      </ListCard>
      <FormField control={control} name="codeText">
        {(field) => (
          <TextField
            {...field}
            label={t('reports.verify.codeLabel')}
            hint={t('reports.verify.codeHint', { length: String(VERIFY_CODE_LENGTH) })}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            keyboardType="ascii-capable"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
        )}
      </FormField>
    </Screen>
  );
}
