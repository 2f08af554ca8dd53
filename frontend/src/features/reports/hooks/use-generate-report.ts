import type { Report } from '@roadtally/domain/records/reports';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync, randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';

import { useDevice } from '@/device/device';
import { type ActionState, useAction } from '@/hooks/use-action';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';
import { useUser } from '@/session/use-user';

import { generateReport, type ReportEnvironment } from '../data/generate-report';
import type { ReportSelection } from '../data/report-content';

export function useGenerateReport(onGenerated: (report: Report) => void): ActionState<ReportSelection> {
  const { store, directory } = useAccount();
  const { files, printer, haptics } = useDevice();
  const { email } = useUser();
  const format = useFormat();

  return useAction(async (selection: ReportSelection) => {
    const environment: ReportEnvironment = {
      store,
      directory,
      files,
      printer,
      format,
      accountEmail: email,
      timeZone: getCalendars()[0].timeZone ?? 'UTC',
      createId: randomUUID,
      getRandomBytes: getRandomBytesAsync,
      computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    };
    const report = await generateReport(environment, selection);
    haptics.playSuccess();
    onGenerated(report);
  }, 'inline');
}
