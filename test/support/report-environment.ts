import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { Store } from '@/db/store';
import { createFormat } from '@/i18n/format';

import { createMemoryDirectory } from './test-phone';

/** The argument of generateReport(), with a printer that appends its input to `printedHtml`. */
export function createReportEnvironment(store: Store, directory = createMemoryDirectory()) {
  const printedHtml: string[] = [];
  return {
    store,
    directory,
    printedHtml,
    printer: {
      printToFile: async (html: string) => {
        printedHtml.push(html);
        return URL.createObjectURL(new Blob(['%PDF-1.4']));
      },
    },
    files: { removeTemporaryFile: async (uri: string) => URL.revokeObjectURL(uri) },
    format: createFormat('en-US', { currency: 'USD', distanceUnit: 'mi' }),
    accountEmail: 'pat@example.test',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    createId: randomUUID,
    getRandomBytes: async (byteCount: number) => randomBytes(byteCount),
    computeSha256: async (text: string) => createHash('sha256').update(text).digest('hex'),
  };
}
