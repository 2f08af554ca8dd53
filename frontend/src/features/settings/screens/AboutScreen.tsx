import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { BrandMark } from '@/components/BrandMark';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

const STORAGE_LOCATIONS = [
  { name: 'phone', icon: 'phone-portrait-outline' },
  { name: 'server', icon: 'cloud-outline' },
  { name: 'others', icon: 'map-outline' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version ?? t('common.unknownValue');
  return (
    <Screen title={t('settings.menu.About')}>
      <Row>
        <BrandMark size={56} />
        <Stack gap="none" fill>
          <Text variant="figure">{t('common.appName')}</Text>
          <Text color="secondary">{t('settings.about.version', { version })}</Text>
        </Stack>
      </Row>
      <Banner message={t('common.disclaimer')} />
      <Section title={t('settings.about.storageTitle')}>
        {STORAGE_LOCATIONS.map(({ name, icon }) => (
          <Card key={name} gap="sm">
            <Row>
              <IconTile name={icon} />
              <Text variant="strong" fill>
                {t(`settings.about.${name}.title`)}
              </Text>
            </Row>
            <Text color="secondary">{t(`settings.about.${name}.message`)}</Text>
          </Card>
        ))}
      </Section>
    </Screen>
  );
}
