import type { Report } from '@roadtally/domain/records/reports';
import { getReportDates } from '@roadtally/domain/reports/coverage';
import { createSnapshot, serializeSnapshot } from '@roadtally/domain/reports/snapshot';
import { createVerifyCode, VERIFY_CODE_LENGTH } from '@roadtally/domain/reports/verify-code';
import { getTimeRange } from '@roadtally/domain/time/periods';

import { enqueueUpload, importRecordFile } from '@/db/record-files';
import type { Store } from '@/db/store';
import type { FileDirectory, Files } from '@/device/files';
import type { Printer } from '@/device/printer';
import type { Format } from '@/i18n/format';

import { renderReportHtml } from '../pdf/report-html';
import { readReportContent, type ReportSelection } from './report-content';

export interface ReportEnvironment {
  store: Store;
  directory: FileDirectory;
  files: Pick<Files, 'removeTemporaryFile'>;
  printer: Printer;
  format: Format;
  accountEmail: string;
  timeZone: string;
  createId: () => string;
  getRandomBytes: (byteCount: number) => Promise<Uint8Array>;
  computeSha256: (text: string) => Promise<string>;
}

/** Prints the PDF, saves the report and queues its upload, all offline. A failure leaves no record and no file. */
export async function generateReport(environment: ReportEnvironment, selection: ReportSelection): Promise<Report> {
  const { store, directory, files, printer, format, accountEmail, timeZone } = environment;
  const content = await readReportContent(store, selection);
  const snapshot = createSnapshot(content.totals);
  const verifyCode = createVerifyCode(await environment.getRandomBytes(VERIFY_CODE_LENGTH));
  const fields = {
    ...getReportDates(selection.period),
    ...getTimeRange(selection.period),
    scope: selection.scope,
    timeZone,
    generatedAt: content.generatedAt.toISOString(),
    verifyCode,
    snapshot,
    snapshotHash: await environment.computeSha256(serializeSnapshot(snapshot)),
    currency: format.currency,
    distanceUnit: format.distanceUnit,
  };

  const id = environment.createId();
  const temporaryUri = await printer.printToFile(
    renderReportHtml({ ...content, verifyCode, accountEmail, timeZone }, format),
  );
  const saveReport = (): Promise<Report> =>
    store.write(async (writer) => {
      await enqueueUpload(writer, 'report', id);
      return writer.save('report', id, fields);
    });
  return importRecordFile(directory, temporaryUri, 'report', id, saveReport).finally(() =>
    files.removeTemporaryFile(temporaryUri),
  );
}
