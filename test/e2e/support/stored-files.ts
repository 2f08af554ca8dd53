import type { TestAccount } from '../../support/api';
import type { Phone } from './phone';

/** Counts the files in the account's directory, which the preview keeps in Cache Storage. */
export function countStoredFiles(phone: Phone, account: TestAccount) {
  return phone.page.evaluate(
    async (cacheName) => (await (await caches.open(cacheName)).keys()).length,
    `account-${account.user.id}`,
  );
}

/** Blocks writes to the account's directory until the returned function is called. */
export async function pauseFileWrites({ page }: Phone) {
  await page.evaluate(() => {
    const { put } = Cache.prototype;
    const resumed = new Promise((resolve) => window.addEventListener('resume-file-writes', resolve));
    Cache.prototype.put = function (request, response) {
      return resumed.then(() => put.call(this, request, response));
    };
  });
  return () => page.evaluate(() => window.dispatchEvent(new Event('resume-file-writes')));
}
