import type { TestAccount } from '../../support/api';
import type { Phone } from './phone';

/** Counts the files in the account's directory, which the preview keeps in Cache Storage. */
export function countStoredFiles(phone: Phone, account: TestAccount) {
  return phone.page.evaluate(
    async (cacheName) => (await (await caches.open(cacheName)).keys()).length,
    `account-${account.user.id}`,
  );
}
