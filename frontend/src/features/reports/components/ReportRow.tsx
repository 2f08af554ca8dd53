import { useNavigation } from '@react-navigation/native';
import type { Report } from '@roadtally/domain/records/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/i18n/use-format';

import { formatReportPeriod, formatScope } from '../data/report-labels';
import { useUploadStatus } from '../hooks/use-upload-status';

export function ReportRow({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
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
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
      testID="report-row"
    />
  );
}
