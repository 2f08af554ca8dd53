import { useState } from 'react';

import { showToast } from '@/components/ToastHost';
import type { DraftEdits } from '@/db/schema/scan';
import { describeError } from '@/i18n/describe-error';
import { useAccount } from '@/session/account';

import { mergeDraftEdits, type ScanDraft } from '../data/scan-drafts';

export interface DraftEditor {
  edits: DraftEdits;
  saveEdits: (changes: DraftEdits) => void;
}

/** Stores each edit on the draft, so leaving Review or closing the app loses nothing. */
export function useDraftEdits(draft: ScanDraft): DraftEditor {
  const { store } = useAccount();
  const [edits, setEdits] = useState<DraftEdits>(draft.edits ?? {});

  function saveEdits(changes: DraftEdits): void {
    setEdits((previous) => ({ ...previous, ...changes }));
    store
      .write((writer) => mergeDraftEdits(writer, draft.id, changes))
      .catch((error: unknown) => showToast(describeError(error), 'error'));
  }

  return { edits, saveEdits };
}
