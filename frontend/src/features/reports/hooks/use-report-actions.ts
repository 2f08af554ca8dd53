import type { Report } from '@roadtally/domain/records/reports';
import { useTranslation } from 'react-i18next';

import { ApiError, ConnectionError } from '@/api/client';
import { showToast } from '@/components/ToastHost';
import { useDevice } from '@/device/device';
import { type ActionState, useAction } from '@/hooks/use-action';
import { useDeletion } from '@/hooks/use-deletion';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';
import { resolveRecordFile } from '@/sync/downloads';

import { getSharedFileName } from '../data/report-labels';

/** The server responds with 404 until the phone that generated the PDF has uploaded it. */
function isDownloadUnavailable(error: unknown): boolean {
  return error instanceof ConnectionError || (error instanceof ApiError && error.status === 404);
}

export function useShareReport(report: Report): ActionState<void> {
  const { t } = useTranslation();
  const { api, directory } = useAccount();
  const { sharing } = useDevice();
  const fileName = getSharedFileName(report, useFormat());

  return useAction(async () => {
    try {
      const uri = await resolveRecordFile(api, directory, 'report', report.id);
      await sharing.shareFile({ uri, fileName, mime: 'application/pdf' });
    } catch (error) {
      if (!isDownloadUnavailable(error)) throw error;
      showToast(t('reports.detail.notDownloaded'), 'error');
    }
  });
}

export function useDeleteReport(reportId: string, onDeleted: () => void): ActionState<void> {
  const { t } = useTranslation();
  return useDeletion(
    () => ({
      confirmation: { title: t('reports.detail.deleteTitle'), message: t('reports.detail.deleteMessage') },
      deleteRecord: (writer) => writer.delete('report', reportId),
      deletedMessage: t('reports.detail.deleted'),
    }),
    onDeleted,
  );
}
