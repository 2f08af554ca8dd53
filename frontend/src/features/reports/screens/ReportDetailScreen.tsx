import { useNavigation } from '@react-navigation/native';
import type { Report } from '@roadtally/domain/records/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { findRecord } from '@/db/records';
import { useStoreQuery } from '@/hooks/use-store-query';
import type { ScreenProps } from '@/navigation/routes';

import { QrCodeCard } from '../components/QrCodeCard';
import { ReportCard } from '../components/ReportCard';
import { useDeleteReport, useShareReport } from '../hooks/use-report-actions';
import { useUploadStatus } from '../hooks/use-upload-status';

function ReportDetail({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uploadStatus = useUploadStatus(report.id);
  const sharing = useShareReport(report);
  const deletion = useDeleteReport(report.id, () => navigation.goBack());

  return (
    <Screen
      title={t('reports.report')}
      headerActions={
        <IconButton icon="trash-outline" color="danger" label={t('reports.detail.delete')} onPress={deletion.run} />
      }
      footer={
        <Row gap="sm" align="stretch">
          <Button
            fill
            variant="secondary"
            icon="shield-checkmark-outline"
            label={t('reports.verify.action')}
            onPress={() => navigation.navigate('VerificationResult', { codeText: report.verifyCode })}
          />
          <Button
            fill
            icon="share-outline"
            label={t('reports.detail.share')}
            isBusy={sharing.isRunning}
            onPress={sharing.run}
          />
        </Row>
      }
    >
      {(uploadStatus === 'offline' || uploadStatus === 'rejected') && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t(`reports.upload.${uploadStatus}.title`)}
          message={t(`reports.upload.${uploadStatus}.message`)}
        />
      )}
      <ReportCard report={report} />
      <QrCodeCard verifyCode={report.verifyCode} />
    </Screen>
  );
}

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>): ReactNode {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const query = useStoreQuery({
    key: ['report', reportId],
    topics: ['report'],
    read: (db) => findRecord(db, 'report', reportId),
  });
  return (
    <QueryScreen title={t('reports.report')} query={query}>
      {(report) => <ReportDetail report={report} />}
    </QueryScreen>
  );
}
