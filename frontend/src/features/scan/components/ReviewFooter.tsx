import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/ConfirmationHost';
import { Row } from '@/components/Stack';
import { showToast } from '@/components/ToastHost';
import { useAction } from '@/hooks/use-action';
import { useAccount } from '@/session/account';

import { discardDraft } from '../data/scan-drafts';

/** Discard, beside the confirming button given as `children`. */
export function ReviewFooter({ draftId, children }: { draftId: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const discard = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('scan.review.discardTitle'),
      message: t('scan.review.discardMessage'),
      confirmLabel: t('scan.review.discardConfirm'),
      cancelLabel: t('scan.review.discardCancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardDraft(account, draftId);
    showToast(t('scan.review.discarded'));
    navigation.goBack();
  });

  return (
    <Row gap="sm" align="stretch">
      <Button variant="dangerText" label={t('scan.review.discard')} onPress={discard.run} />
      {children}
    </Row>
  );
}
