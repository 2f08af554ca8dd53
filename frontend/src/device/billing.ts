import type { ProStatus } from '@roadtally/domain/records/account';

/** App store billing. Each method returns the status that the server holds afterwards. */
export interface Billing {
  getStatus: () => Promise<ProStatus>;
  purchase: () => Promise<ProStatus>;
  restore: () => Promise<ProStatus>;
}
