import { useNavigation } from '@react-navigation/native';
import type { Report } from '@roadtally/domain/records/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

import { formatReportPeriod, formatScope } from '../data/report-labels';
import { useReportFormat } from '../hooks/use-report-format';
import { useUploadStatus } from '../hooks/use-upload-status';

export function ReportRow({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useReportFormat(report);
  const uploadStatus = useUploadStatus(report.id);
  const isUploaded = uploadStatus === null;
  const statusText = isUploaded
    ? t('reports.madeOn', { date: format.formatDate(report.generatedAt) })
    : t(`reports.upload.${uploadStatus}.title`);

  return (
    <ListRow
      leading={
        isUploaded ? <IconTile name="document-text-outline" /> : <IconTile name="cloud-upload-outline" tone="warning" />
      }
      title={formatReportPeriod(report, format)}
      subtitle={`${formatScope(report.scope)}\n${statusText}`}
      lineCount={4}
      value={format.formatMoney(report.snapshot.net)}
      valueColor={report.snapshot.net < 0 ? 'danger' : 'text'}
      valueCaption={t('terms.net')}
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
      testID="report-row"
    />
  );
}
