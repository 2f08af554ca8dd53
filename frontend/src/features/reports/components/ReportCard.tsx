import type { Report } from '@roadtally/domain/records/reports';
import { SNAPSHOT_FIELDS } from '@roadtally/domain/reports/snapshot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { DetailRow } from '@/components/Stat';
import { Text } from '@/components/Text';

import { formatReportPeriod, formatScope, formatSnapshotValue } from '../data/report-labels';
import { useReportFormat } from '../hooks/use-report-format';

/** The period, scope and stored totals of a report, as its PDF prints them. */
export function ReportCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const format = useReportFormat(report);
  return (
    <Card testID="report-card">
      <Stack gap="none">
        <Text variant="heading">{formatReportPeriod(report, format)}</Text>
        <Text variant="caption" color="secondary">
          {formatScope(report.scope)} · {t('reports.madeOn', { date: format.formatDateTime(report.generatedAt) })}
        </Text>
      </Stack>
      <Divider />
      {SNAPSHOT_FIELDS.map((field) => (
        <DetailRow
          key={field}
          label={t(`reports.fields.${field}`)}
          value={formatSnapshotValue(field, report.snapshot[field], format)}
          testID={`snapshot-${field}`}
        />
      ))}
    </Card>
  );
}
