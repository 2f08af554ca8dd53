import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { requestEmailCode } from '@/api/auth-api';
import { Banner } from '@/components/Banner';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/session/services';
import { useUser } from '@/session/use-user';

export function ConfirmEmailBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { publicApi } = useServices();
  const { email, isEmailConfirmed } = useUser();
  const sendCode = useAction(async () => {
    await requestEmailCode(publicApi, email);
    navigation.navigate('ConfirmEmail');
  });

  if (isEmailConfirmed) return null;
  return (
    <Banner
      icon="mail-outline"
      title={t('auth.confirmEmail.title')}
      message={t('auth.confirmEmail.message', { email })}
      actions={[{ label: t('auth.confirmEmail.action'), onPress: sendCode.run }]}
    />
  );
}
