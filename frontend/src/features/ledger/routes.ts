import type { TransactionType } from '@roadtally/domain/records/ledger';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      TransactionEditor: { transactionId: string } | { type: TransactionType; shiftId?: string };
    }
  }
}
