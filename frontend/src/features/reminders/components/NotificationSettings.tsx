import { REMINDER_KINDS, type ReminderKind } from '@roadtally/domain/reminders/reminder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { type IconName, IconTile } from '@/components/Icon';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useAction } from '@/hooks/use-action';
import { useLocalValue } from '@/hooks/use-local-value';
import { useAccount } from '@/session/account';

import { disabledReminderKinds, setReminderKindEnabled } from '../data/reminder-settings';
import { NotificationsOffBanner } from './NotificationsOffBanner';

const KIND_ICONS: Record<ReminderKind, IconName> = {
  limit: 'wallet-outline',
  goal: 'flag-outline',
  document: 'document-text-outline',
  shift: 'time-outline',
};

function KindSwitch({ kind, isEnabled }: { kind: ReminderKind; isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const update = useAction((value: boolean) => store.write((writer) => setReminderKindEnabled(writer, kind, value)));
  return (
    <SwitchRow
      title={t(`reminders.kinds.${kind}.title`)}
      subtitle={t(`reminders.kinds.${kind}.description`)}
      leading={<IconTile name={KIND_ICONS[kind]} />}
      value={isEnabled}
      onChange={update.run}
    />
  );
}

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const disabledKinds = useLocalValue(disabledReminderKinds);
  return (
    <Section title={t('reminders.settingsTitle')}>
      <NotificationsOffBanner />
      {disabledKinds && (
        <ListCard>
          {REMINDER_KINDS.map((kind) => (
            <KindSwitch key={kind} kind={kind} isEnabled={!disabledKinds.includes(kind)} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
