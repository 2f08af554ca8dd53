import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { InitialTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useCatalog } from '@/hooks/use-catalog';
import type { ScreenProps } from '@/navigation/routes';

export function PlatformsScreen({ navigation }: ScreenProps<'Platforms'>): ReactNode {
  const { t } = useTranslation();
  const { platforms } = useCatalog();
  const sections = [
    { title: t('settings.platforms.active'), items: platforms.filter((platform) => !platform.archived) },
    { title: t('settings.platforms.archived'), items: platforms.filter((platform) => platform.archived) },
  ].filter(({ items }) => items.length > 0);

  return (
    <Screen
      title={t('settings.menu.Platforms')}
      footer={
        <Button icon="add" label={t('settings.platforms.add')} onPress={() => navigation.navigate('PlatformEditor')} />
      }
    >
      <Text color="secondary">{t('settings.platforms.intro')}</Text>
      {sections.map(({ title, items }) => (
        <Section key={title} title={title}>
          <ListCard>
            {items.map(({ id, name, color }) => (
              <ListRow
                key={id}
                testID="platform-row"
                title={name}
                leading={<InitialTile name={name} color={color} />}
                onPress={() => navigation.navigate('PlatformEditor', { platformId: id })}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
