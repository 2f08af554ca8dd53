import type { PurchaseChecker } from '@roadtally/backend/services/subscription';
import { addMonths } from 'date-fns/addMonths';

/** The receipt "active" grants a month of Pro; any other receipt ends it. */
export const localPurchaseChecker: PurchaseChecker = {
  checkReceipt: async (_userId, receipt) =>
    receipt === 'active'
      ? { isPro: true, proExpiresAt: addMonths(new Date(), 1).toISOString() }
      : { isPro: false, proExpiresAt: null },
};
