import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { ConfirmEmailBanner, useSignOut } from '@/features/auth';

import { AccountCard } from '../components/AccountCard';

const MENU_SECTIONS = [
  {
    name: 'tools',
    items: [
      { route: 'LimitsAndGoals', icon: 'flag-outline' },
      { route: 'Reports', icon: 'document-text-outline' },
      { route: 'VerifyReport', icon: 'qr-code-outline' },
      { route: 'Assistant', icon: 'chatbubble-ellipses-outline' },
    ],
  },
  {
    name: 'setup',
    items: [
      { route: 'Platforms', icon: 'apps-outline' },
      { route: 'Categories', icon: 'pricetags-outline' },
      { route: 'Settings', icon: 'settings-outline' },
    ],
  },
  {
    name: 'account',
    items: [
      { route: 'Subscription', icon: 'star-outline' },
      { route: 'ChangePassword', icon: 'key-outline' },
      { route: 'SyncStatus', icon: 'cloud-outline' },
      { route: 'Export', icon: 'download-outline' },
      { route: 'About', icon: 'information-circle-outline' },
    ],
  },
] as const;

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  return (
    <Screen variant="tab" title={t('tabs.More')}>
      <AccountCard />
      <ConfirmEmailBanner />
      {MENU_SECTIONS.map(({ name, items }) => (
        <Section key={name} title={t(`settings.menu.${name}`)}>
          <ListCard>
            {items.map(({ route, icon }) => (
              <ListRow
                key={route}
                title={t(`settings.menu.${route}`)}
                leading={<IconTile name={icon} />}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      <Button variant="secondary" icon="log-out-outline" label={t('auth.signOut.action')} onPress={signOut.run} />
      <Button
        variant="dangerText"
        label={t('settings.menu.DeleteAccount')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
