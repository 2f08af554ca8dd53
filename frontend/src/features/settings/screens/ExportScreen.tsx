import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/Card';
import { Icon, type IconName, IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDevice } from '@/device/device';
import { useAction } from '@/hooks/use-action';
import { useLocalValue } from '@/hooks/use-local-value';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';
import { hasCompletedFirstPull } from '@/sync/pull';
import { useColors } from '@/theme/use-theme';

import { type ExportKind, writeExportFile } from '../data/export-files';

const EXPORT_ITEMS: { kind: ExportKind; icon: IconName }[] = [
  { kind: 'transactions', icon: 'receipt-outline' },
  { kind: 'shifts', icon: 'speedometer-outline' },
  { kind: 'records', icon: 'archive-outline' },
];

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const account = useAccount();
  const { sharing } = useDevice();
  const hasAllRecords = useLocalValue(hasCompletedFirstPull);
  const [lastKind, setLastKind] = useState<ExportKind | null>(null);
  const exportAction = useAction(async (kind: ExportKind) => {
    setLastKind(kind);
    await sharing.shareFile(await writeExportFile(account, kind, format));
  }, 'inline');

  return (
    <Screen title={t('settings.menu.Export')} error={exportAction.errorMessage}>
      <Text color="secondary">{t('settings.export.intro')}</Text>
      {hasAllRecords === false && <Banner tone="warning" message={t('settings.export.incomplete')} />}
      <ListCard>
        {EXPORT_ITEMS.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            title={t(`settings.export.${kind}.title`)}
            subtitle={t(`settings.export.${kind}.description`)}
            leading={<IconTile name={icon} />}
            trailing={
              exportAction.isRunning && kind === lastKind ? (
                <ActivityIndicator aria-label={t('settings.export.preparing')} color={colors.accent} />
              ) : (
                <Icon name="share-outline" color="accent" />
              )
            }
            onPress={() => exportAction.run(kind)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
