import { exitOnStartupError } from '@roadtally/backend/config';

import { exportPreview } from '../../../dev/scripts/expo-cli';
import { localPurchaseChecker } from '../../../dev/server/local-purchase-checker';
import { startTestServer } from '../../support/test-server';

/** Set PREVIEW_DIRECTORY=dev/dist to reuse the last export when only tests have changed. */
export default async function startPreviewServer() {
  const previewDirectory = process.env.PREVIEW_DIRECTORY ?? (await exportPreview());
  const server = await startTestServer({ previewDirectory, adapters: { purchaseChecker: localPurchaseChecker } }).catch(
    exitOnStartupError,
  );
  // Workers inherit both, so dates built in a test are in the browser's time zone.
  process.env.TEST_SERVER_URL = server.url;
  process.env.TZ = 'America/New_York';
  return server.close;
}
