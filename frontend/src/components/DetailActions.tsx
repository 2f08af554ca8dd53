import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { type Deletion, useDeletion } from '@/hooks/use-deletion';

import { IconButton } from './IconButton';

interface DetailActionsProps extends Deletion {
  editLabel: string;
  deleteLabel: string;
  onEdit: () => void;
}

/** The header buttons of a detail screen. A confirmed deletion leaves the screen. */
export function DetailActions({ editLabel, deleteLabel, onEdit, ...deletion }: DetailActionsProps): ReactNode {
  const navigation = useNavigation();
  const deleteAction = useDeletion(() => deletion, navigation.goBack);

  return (
    <>
      <IconButton icon="create-outline" color="accent" label={editLabel} onPress={onEdit} />
      <IconButton icon="trash-outline" color="danger" label={deleteLabel} onPress={deleteAction.run} />
    </>
  );
}
