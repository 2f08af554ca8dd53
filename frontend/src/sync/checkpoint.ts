import { defineLocalValue } from '@/db/local-values';

/** The newest server state that this phone has pushed to or pulled from. */
export const serverCheckpoint = defineLocalValue<string | null>('serverCheckpoint', null);
