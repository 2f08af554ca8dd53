import './routes';

import type { ScreenMap } from '@/navigation/routes';

import { TransactionEditorScreen } from './screens/TransactionEditorScreen';

export { TransactionFields } from './components/TransactionFields';
export { getNewTransactionValues, rememberChoices } from './data/transaction-defaults';
export {
  createTransactionFormSchema,
  type TransactionFormOutput,
  type TransactionFormValues,
} from './data/transaction-form';
export { LedgerScreen } from './screens/LedgerScreen';

export const ledgerScreens = { TransactionEditor: TransactionEditorScreen } satisfies ScreenMap;
