import { DAILY_QUESTION_LIMIT, EXAMPLE_QUESTIONS } from '@roadtally/domain/records/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';

import { Disclaimer } from './Disclaimer';

export function Suggestions({ onSelect }: { onSelect: (question: string) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title={t('assistant.emptyTitle')}
        message={t('assistant.emptyMessage', { limit: DAILY_QUESTION_LIMIT })}
      />
      <ListCard>
        {EXAMPLE_QUESTIONS.map((question) => (
          <ListRow key={question} title={question} lineCount={4} onPress={() => onSelect(question)} />
        ))}
      </ListCard>
      <Disclaimer />
    </>
  );
}
