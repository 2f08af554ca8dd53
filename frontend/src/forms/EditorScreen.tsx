import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';

import type { Submission } from './use-submit-form';

interface EditorScreenProps {
  title: string;
  submission: Submission;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** A screen whose footer has the Save button and the reason for a failed save. */
export function EditorScreen({ submission, ...props }: EditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { submit, isSubmitting, errorMessage } = submission;
  return (
    <Screen
      error={errorMessage}
      footer={<Button label={t('common.save')} isBusy={isSubmitting} onPress={submit} />}
      {...props}
    />
  );
}
