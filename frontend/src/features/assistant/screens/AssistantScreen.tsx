import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryScreen';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { listRecords } from '@/db/records';
import { useInitialData, useStoreQuery } from '@/hooks/use-store-query';

import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';
import { Suggestions } from '../components/Suggestions';
import { questionDraft } from '../data/draft';
import { useComposer } from '../hooks/use-composer';

function Conversation({ initialDraft }: { initialDraft: string }): ReactNode {
  const { t } = useTranslation();
  const composer = useComposer(initialDraft);
  const thread = useStoreQuery({
    key: ['chatMessages'],
    topics: ['chatMessage'],
    read: (db) => listRecords(db, 'chatMessage'),
  });
  const isEmpty = thread.data?.length === 0;

  return (
    <Screen title={t('assistant.title')} isScrollable={isEmpty} footer={<Composer {...composer} />}>
      <QueryView query={thread}>
        {(messages) =>
          isEmpty ? <Suggestions onSelect={composer.sendQuestion} /> : <MessageList messages={messages} />
        }
      </QueryView>
    </Screen>
  );
}

export function AssistantScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('assistant.title')} query={useInitialData(questionDraft.read)}>
      {(draft) => <Conversation initialDraft={draft} />}
    </QueryScreen>
  );
}
