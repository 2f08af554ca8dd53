import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { postQuestion } from '@/api/assistant-api';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';

import { questionDraft } from '../data/draft';

export interface ComposerState {
  draft: string;
  changeDraft: (text: string) => void;
  sendQuestion: (text: string) => void;
  isSending: boolean;
  errorMessage: string | null;
}

export function useComposer(initialDraft: string): ComposerState {
  const { api, store, sync } = useAccount();
  const { locale } = useFormat();
  const [draft, setDraft] = useState(initialDraft);
  const draftRef = useRef(initialDraft);
  const attemptRef = useRef<{ question: string; questionId: string } | null>(null);

  function changeDraft(text: string): void {
    draftRef.current = text;
    setDraft(text);
    store.write((writer) => questionDraft.write(writer, text)).catch(console.error);
  }

  const action = useAction(async (question: string) => {
    // A retry reuses the id, so a lost response neither repeats the question nor counts it twice.
    const attempt =
      attemptRef.current?.question === question ? attemptRef.current : { question, questionId: randomUUID() };
    attemptRef.current = attempt;
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

    // The first sync pushes the records that the answer needs; the second pulls both messages.
    await sync.syncNow();
    const { answer } = await postQuestion(api, { ...attempt, timeZone, locale });
    await sync.syncNow();

    attemptRef.current = null;
    if (draftRef.current.trim() === question) changeDraft('');
    AccessibilityInfo.announceForAccessibility(answer);
  }, 'inline');

  function sendQuestion(text: string): void {
    if (text.trim() !== '') action.run(text.trim());
  }

  return { draft, changeDraft, sendQuestion, isSending: action.isRunning, errorMessage: action.errorMessage };
}
