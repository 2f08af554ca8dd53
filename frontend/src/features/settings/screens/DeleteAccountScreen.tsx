import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsPro } from '@/features/subscription';
import type { ScreenProps } from '@/navigation/routes';
import { useUser } from '@/session/use-user';

import { useDeleteAccount } from '../hooks/use-delete-account';

const REMOVED_ITEMS = [
  { name: 'ledger', icon: 'receipt-outline' },
  { name: 'vehicles', icon: 'car-outline' },
  { name: 'planning', icon: 'flag-outline' },
  { name: 'files', icon: 'images-outline' },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const isPro = useIsPro();
  const deletion = useDeleteAccount();

  return (
    <Screen
      title={t('settings.menu.DeleteAccount')}
      error={deletion.errorMessage}
      footer={
        <Button
          variant="danger"
          label={t('settings.deleteAccount.action')}
          isBusy={deletion.isRunning}
          onPress={deletion.run}
        />
      }
    >
      <Banner
        tone="warning"
        title={t('settings.deleteAccount.warningTitle')}
        message={t('settings.deleteAccount.warning', { email })}
      />
      {isPro && <Banner icon="star-outline" message={t('settings.deleteAccount.subscription')} />}
      <Section title={t('settings.deleteAccount.removedTitle')}>
        <Card>
          {REMOVED_ITEMS.map(({ name, icon }) => (
            <Row key={name} align="flex-start">
              <Icon name={icon} />
              <Text fill>{t(`settings.deleteAccount.removed.${name}`)}</Text>
            </Row>
          ))}
        </Card>
      </Section>
      <Text color="secondary">{t('settings.deleteAccount.otherPhones')}</Text>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('settings.deleteAccount.exportFirst')}
        onPress={() => navigation.navigate('Export')}
      />
    </Screen>
  );
}
