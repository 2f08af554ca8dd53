import type { ScanKind } from '@roadtally/domain/scan/extraction';

import { defineLocalValue } from '@/db/local-values';

/** Written before the picker opens, and read when its photo is recovered after a restart. */
export const pendingPhotoKind = defineLocalValue<ScanKind>('pendingPhotoKind', 'receipt');
