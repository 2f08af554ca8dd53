import type { DistanceUnit } from '@roadtally/domain/records/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { getDistanceUnitOptions } from '@/components/catalog-options';
import { Field } from '@/components/Field';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { NotificationSettings } from '@/features/reminders';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';

import { CurrencySetting } from '../components/CurrencySetting';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { store, userId } = useAccount();
  const unitChange = useAction((distanceUnit: DistanceUnit) =>
    store.write((writer) => writer.update('profile', userId, { distanceUnit })),
  );

  return (
    <Screen title={t('settings.menu.Settings')}>
      <Section title={t('settings.units.title')}>
        <Card gap="lg">
          <CurrencySetting />
          <Field label={t('terms.distanceUnit')} hint={t('settings.units.distanceHint')}>
            <SegmentedControl
              label={t('terms.distanceUnit')}
              options={getDistanceUnitOptions()}
              value={format.distanceUnit}
              onChange={unitChange.run}
            />
          </Field>
        </Card>
      </Section>
      <NotificationSettings />
    </Screen>
  );
}
