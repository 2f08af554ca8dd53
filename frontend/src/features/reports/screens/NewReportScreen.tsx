import type { ReportScope } from '@roadtally/domain/records/reports';
import { getPeriod } from '@roadtally/domain/time/periods';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChipField } from '@/components/ChipField';
import type { Option } from '@/components/option';
import { PeriodSwitcher } from '@/components/PeriodSwitcher';
import { Screen } from '@/components/Screen';
import type { Catalog } from '@/db/catalog';
import { SyncNotices } from '@/features/sync-status';
import { useCatalog } from '@/hooks/use-catalog';
import { useToday } from '@/hooks/use-clock';
import { useLocalValue } from '@/hooks/use-local-value';
import { i18n } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { hasCompletedFirstPull } from '@/sync/pull';

import { describeScope } from '../data/report-labels';
import { useGenerateReport } from '../hooks/use-generate-report';

/** Includes archived platforms, because a past period can contain their records. */
function getScopeOptions({ platforms, vehicles }: Catalog): Option<string | null>[] {
  return [
    { value: null, label: i18n.t('reports.scope.all') },
    ...platforms.map(({ id, name, color }) => ({ value: id, label: name, dotColor: color })),
    ...vehicles.map(({ id, name }) => ({ value: id, label: name, icon: 'car-outline' as const })),
  ];
}

/** `scopeId` is the id of a platform or a vehicle, or null for everything. */
function resolveScope({ platforms, vehicles }: Catalog, scopeId: string | null): ReportScope {
  const platform = platforms.find(({ id }) => id === scopeId);
  if (platform) return { kind: 'platform', id: platform.id, name: platform.name };
  const vehicle = vehicles.find(({ id }) => id === scopeId);
  if (vehicle) return { kind: 'vehicle', id: vehicle.id, name: vehicle.name };
  return { kind: 'all' };
}

export function NewReportScreen({ navigation }: ScreenProps<'NewReport'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const catalog = useCatalog();
  const isFirstSync = useLocalValue(hasCompletedFirstPull) === false;
  const [period, setPeriod] = useState(() => getPeriod('month', today));
  const [scopeId, setScopeId] = useState<string | null>(null);
  const scope = resolveScope(catalog, scopeId);
  const generation = useGenerateReport((report) => {
    // The user can go back while the PDF is printing.
    if (navigation.isFocused()) navigation.replace('ReportDetail', { reportId: report.id });
  });

  return (
    <Screen
      title={t('reports.create.title')}
      error={generation.errorMessage}
      footer={
        <Button
          icon="document-text-outline"
          label={t('reports.create.action')}
          isBusy={generation.isRunning}
          isDisabled={isFirstSync}
          onPress={() => generation.run({ period, scope })}
        />
      }
    >
      <SyncNotices />
      <PeriodSwitcher period={period} today={today} onChange={setPeriod} />
      <ChipField
        label={t('reports.scope.label')}
        hint={describeScope(scope)}
        options={getScopeOptions(catalog)}
        value={scope.kind === 'all' ? null : scope.id}
        onChange={setScopeId}
      />
      {period.end > today && <Banner tone="neutral" message={t('reports.create.ongoingPeriod')} />}
    </Screen>
  );
}
