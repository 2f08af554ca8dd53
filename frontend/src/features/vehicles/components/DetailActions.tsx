import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ConfirmationHost';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/ToastHost';
import type { Writer } from '@/db/writer';
import { useAction } from '@/hooks/use-action';
import { useAccount } from '@/session/account';

interface DetailActionsProps {
  /** The group of strings that holds the button labels and the toast. */
  keyPrefix: 'vehicles' | 'maintenance' | 'documents';
  onEdit: () => void;
  deleteConfirmation: { title: string; message: string };
  deleteRecord: (writer: Writer) => Promise<void>;
}

/** The header buttons of a detail screen. A confirmed deletion leaves the screen. */
export function DetailActions({ keyPrefix, onEdit, deleteConfirmation, deleteRecord }: DetailActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useAccount();
  const deletion = useAction(async () => {
    const confirmation = { ...deleteConfirmation, confirmLabel: t('common.delete'), isDestructive: true };
    if (!(await requestConfirmation(confirmation))) return;
    await store.write(deleteRecord);
    showToast(t(`${keyPrefix}.deleted`));
    navigation.goBack();
  });

  return (
    <>
      <IconButton icon="create-outline" color="accent" label={t(`${keyPrefix}.edit`)} onPress={onEdit} />
      <IconButton icon="trash-outline" color="danger" label={t(`${keyPrefix}.delete`)} onPress={deletion.run} />
    </>
  );
}
