import { defineLocalValue } from '@/db/local-values';

/** The unsent question, kept when the screen or the app closes. */
export const questionDraft = defineLocalValue('assistantDraft', '');
