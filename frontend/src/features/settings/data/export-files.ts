import { ENTITIES } from '@roadtally/domain/records/entities';
import { formatCalendarDate } from '@roadtally/domain/time/dates';

import type { Database } from '@/db/database';
import { listRecords } from '@/db/records';
import type { SharedFile } from '@/device/sharing';
import type { Account } from '@/session/account';

import type { ExportSettings } from './csv';
import { buildShiftsCsv } from './shifts-csv';
import { buildTransactionsCsv } from './transactions-csv';

const JSON_FORMAT_VERSION = 1;

async function buildRecordsJson(db: Database, _settings: ExportSettings, now: Date): Promise<string> {
  const entries = await Promise.all(ENTITIES.map(async (entity) => [entity, await listRecords(db, entity)] as const));
  return JSON.stringify({
    version: JSON_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    records: Object.fromEntries(entries),
  });
}

const EXPORT_FORMATS = {
  transactions: { extension: 'csv', mime: 'text/csv', buildContent: buildTransactionsCsv },
  shifts: { extension: 'csv', mime: 'text/csv', buildContent: buildShiftsCsv },
  records: { extension: 'json', mime: 'application/json', buildContent: buildRecordsJson },
} as const;

export type ExportKind = keyof typeof EXPORT_FORMATS;

/**
 * Writes an export into the account's directory. The receiving app may read the file after the share
 * sheet closes, so it stays until the next export of the same `kind` replaces it.
 */
export async function writeExportFile(
  { store, directory }: Pick<Account, 'store' | 'directory'>,
  kind: ExportKind,
  settings: ExportSettings,
): Promise<SharedFile> {
  const { extension, mime, buildContent } = EXPORT_FORMATS[kind];
  const prefix = `roadtally-${kind}-`;
  // The transaction keeps a sync from changing records between the reads.
  const { fileName, content } = await store.write(async ({ tx, now }) => ({
    fileName: `${prefix}${formatCalendarDate(now)}.${extension}`,
    content: await buildContent(tx, settings, now),
  }));

  const previousFileNames = (await directory.listFileNames()).filter((name) => name.startsWith(prefix));
  for (const previousFileName of previousFileNames) await directory.removeFile(previousFileName);
  await directory.writeFile(fileName, content);
  const uri = await directory.getFileUri(fileName);
  if (uri === null) throw new Error(`${fileName} does not exist after writeFile()`);
  return { uri, fileName, mime };
}
