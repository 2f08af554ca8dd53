import { useNavigation } from '@react-navigation/native';
import type { DuplicateCriteria } from '@roadtally/domain/scan/duplicates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { showToast } from '@/components/ToastHost';
import { useAction } from '@/hooks/use-action';
import { useCatalog } from '@/hooks/use-catalog';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';

import { attachDraft } from '../data/confirm-draft';
import { findDuplicateTransaction } from '../data/ledger-matches';

export function DuplicateBanner({ draftId, scanned }: { draftId: string; scanned: DuplicateCriteria }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { store } = useAccount();
  const { categoriesById, platformsById } = useCatalog();
  const duplicate = useStoreQuery({
    key: ['duplicateTransaction', scanned],
    topics: ['transaction'],
    read: (db) => findDuplicateTransaction(db, scanned),
  }).data;
  const attachPhoto = useAction(async (transactionId: string) => {
    await store.write((writer) => attachDraft(writer, draftId, transactionId));
    showToast(t('scan.duplicate.attached'));
    if (navigation.isFocused()) navigation.goBack();
  });
  if (!duplicate) return null;

  const { id, type, amountMinor, date, categoryId, platformId, attachmentId } = duplicate;
  const name = (categoriesById[categoryId ?? ''] ?? platformsById[platformId ?? ''])?.name ?? t(`terms.${type}`);
  const viewAction = {
    label: t('scan.duplicate.view'),
    onPress: () => navigation.navigate('TransactionEditor', { transactionId: id }),
  };
  const attachAction = { label: t('scan.duplicate.attach'), onPress: () => attachPhoto.run(id) };
  return (
    <Banner
      testID="scan-duplicate"
      tone="warning"
      icon="copy-outline"
      title={t('scan.duplicate.title')}
      message={t('scan.duplicate.message', {
        name,
        amount: format.formatMoney(amountMinor),
        date: format.formatDateTime(date),
      })}
      actions={attachmentId === null ? [viewAction, attachAction] : [viewAction]}
    />
  );
}
