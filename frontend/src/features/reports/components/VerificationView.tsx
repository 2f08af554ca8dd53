import type { SnapshotDifference } from '@roadtally/domain/reports/snapshot';
import type { Verification } from '@roadtally/domain/reports/verification';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { StatRow } from '@/components/Stat';
import { Text } from '@/components/Text';
import { useCatalog } from '@/hooks/use-catalog';
import type { Format } from '@/i18n/format';

import { formatDifference } from '../data/report-labels';
import { useReportFormat } from '../hooks/use-report-format';
import { ReportCard } from './ReportCard';

const RESULT_STYLES = {
  match: { icon: 'checkmark-circle-outline', tone: 'positive' },
  changed: { icon: 'warning-outline', tone: 'warning' },
  unknown: { icon: 'help-circle-outline', tone: 'neutral' },
} as const;

function DifferenceCard({ difference, format }: { difference: SnapshotDifference; format: Format }): ReactNode {
  const { t } = useTranslation();
  const { stored, current } = formatDifference(difference, format);
  return (
    <Card gap="xs" testID="difference">
      <Text variant="strong">{t(`reports.fields.${difference.field}`)}</Text>
      <StatRow
        stats={[
          { label: t('reports.verify.stored'), value: stored, color: 'secondary' },
          { label: t('reports.verify.current'), value: current },
        ]}
      />
    </Card>
  );
}

function DifferenceSection({ report, differences }: Verification): ReactNode {
  const { t } = useTranslation();
  const format = useReportFormat(report);
  const { vehicles } = useCatalog();
  const { scope } = report;
  const isVehicleDeleted = scope.kind === 'vehicle' && !vehicles.some(({ id }) => id === scope.id);
  return (
    <Section title={t('reports.verify.differences')}>
      {isVehicleDeleted && <Banner message={t('reports.verify.vehicleDeleted')} />}
      {differences.map((difference) => (
        <DifferenceCard key={difference.field} difference={difference} format={format} />
      ))}
    </Section>
  );
}

/** `verification` is null for an unknown report. */
export function VerificationView({ verification }: { verification: Verification | null }): ReactNode {
  const { t } = useTranslation();
  const result = verification?.result ?? 'unknown';
  return (
    <>
      <EmptyState
        {...RESULT_STYLES[result]}
        title={t(`reports.verify.${result}.title`)}
        message={t(`reports.verify.${result}.message`)}
      />
      {verification?.result === 'changed' && <DifferenceSection {...verification} />}
      {verification !== null && (
        <Section title={t('reports.verify.storedTotals')}>
          <ReportCard report={verification.report} />
        </Section>
      )}
    </>
  );
}
