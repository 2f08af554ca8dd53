import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryScreen';
import { useStoreQuery } from '@/hooks/use-store-query';
import type { ScreenProps } from '@/navigation/routes';

import { OdometerReview } from '../components/OdometerReview';
import { ReadingView } from '../components/ReadingView';
import { TransactionReview } from '../components/TransactionReview';
import { findDraft, getDraftState, type ScanDraft } from '../data/scan-drafts';

function DraftReview({ draftId, odometerRequest }: ScreenProps<'ScanReview'>['route']['params']): ReactNode {
  const { t } = useTranslation();
  const [isTypingRequested, setIsTypingRequested] = useState(false);
  const draftQuery = useStoreQuery({
    key: ['scanDraft', draftId],
    topics: ['scanDraft'],
    read: (db) => findDraft(db, draftId),
  });

  // Confirm and Discard delete the row before the screen closes, so its last version stays on screen.
  const [draft, setDraft] = useState<ScanDraft | null>(null);
  if (draftQuery.data && draftQuery.data !== draft) setDraft(draftQuery.data);

  if (draft === null) {
    return (
      <QueryScreen title={t('scan.review.title')} query={draftQuery}>
        {() => null}
      </QueryScreen>
    );
  }
  if (getDraftState(draft) === 'reading' && draft.edits === null && !isTypingRequested) {
    return <ReadingView draft={draft} onTypeInstead={() => setIsTypingRequested(true)} />;
  }
  return draft.kind === 'odometer' ? (
    <OdometerReview draft={draft} request={odometerRequest} autoFocus={isTypingRequested} />
  ) : (
    <TransactionReview draft={draft} autoFocus={isTypingRequested} />
  );
}

export function ScanReviewScreen({ route: { params } }: ScreenProps<'ScanReview'>): ReactNode {
  // A retake returns here with a new draft.
  return <DraftReview key={params.draftId} {...params} />;
}
