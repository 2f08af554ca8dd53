import type { ScanKind } from '@roadtally/domain/scan/extraction';

import type { IconName } from '@/components/Icon';
import { i18n } from '@/i18n/i18n';

import type { ScanDraft } from '../data/scan-drafts';

export const SCAN_KIND_ICONS: Record<ScanKind, IconName> = {
  receipt: 'receipt-outline',
  statement: 'cash-outline',
  fuel: 'water-outline',
  odometer: 'speedometer-outline',
};

export function getDraftTitle({ kind, fields }: ScanDraft): string {
  return fields?.merchant?.value ?? fields?.platform?.value ?? i18n.t(`scan.kinds.${kind}.name`);
}
