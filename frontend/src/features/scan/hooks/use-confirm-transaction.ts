import { useNavigation } from '@react-navigation/native';
import { getAmountToAdd } from '@roadtally/domain/scan/reconciliation';
import { useTranslation } from 'react-i18next';

import { getPlatformOptions } from '@/components/catalog-options';
import { showToast } from '@/components/ToastHost';
import { useDevice } from '@/device/device';
import { rememberChoices, type TransactionFormOutput } from '@/features/ledger';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';

import { confirmDraft } from '../data/confirm-draft';
import { sumLoggedIncome } from '../data/ledger-matches';
import { discardDraft } from '../data/scan-drafts';
import type { StatementReview } from '../data/statement-review';

/** Returns Review's submit handler. `statement` is null unless the scan is an income statement. */
export function useConfirmTransaction(
  draftId: string,
  statement: StatementReview | null,
): (values: TransactionFormOutput) => Promise<void> {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { haptics } = useDevice();
  const navigation = useNavigation();
  const account = useAccount();
  const hasPlatforms = getPlatformOptions(useCatalog()).length > 0;

  function closeReview(message: string): void {
    showToast(message);
    haptics.playSuccess();
    navigation.goBack();
  }

  async function saveAndClose({ photo, ...fields }: TransactionFormOutput): Promise<void> {
    await account.store.write(async (writer) => {
      await confirmDraft(writer, draftId, fields);
      await rememberChoices(writer, fields);
    });
    closeReview(t(`ledger.editor.${fields.type}.saved`, { amount: formatMoney(fields.amountMinor) }));
  }

  return async (values) => {
    // The screen stays interactive during its exit animation.
    if (!navigation.isFocused()) return;
    if (statement === null) return saveAndClose(values);
    if (values.platformId === null && hasPlatforms) return showToast(t('scan.statement.platformRequired'), 'error');
    if (statement.periodError !== undefined) return showToast(statement.periodError, 'error');

    // Read again, because the figure on screen can lag behind an edit or a sync.
    const loggedMinor = await sumLoggedIncome(account.store.db, values.platformId, statement.range);
    if (loggedMinor === 0) return saveAndClose(values);
    if (statement.choice === null) return showToast(t('scan.statement.choiceRequired'), 'error');

    const amountMinor = getAmountToAdd(values.amountMinor, loggedMinor, statement.choice);
    if (amountMinor > 0) return saveAndClose({ ...values, amountMinor });
    await discardDraft(account, draftId);
    closeReview(t('scan.statement.nothingAdded'));
  };
}
