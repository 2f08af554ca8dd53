import type { DocumentExpiry } from '@roadtally/domain/documents/expiry';
import type { DocumentKind } from '@roadtally/domain/records/vehicles';

import type { IconName } from '@/components/Icon';
import { i18n } from '@/i18n/i18n';
import type { Tone } from '@/theme/colors';

export const DOCUMENT_KIND_ICONS: Record<DocumentKind, IconName> = {
  registration: 'document-text-outline',
  insurance: 'shield-checkmark-outline',
  license: 'id-card-outline',
  inspection: 'clipboard-outline',
  permit: 'ribbon-outline',
  other: 'document-outline',
};

export const EXPIRY_TONES: Record<DocumentExpiry['status'], Tone> = {
  valid: 'positive',
  dueSoon: 'warning',
  pastDue: 'danger',
};

export function describeDaysLeft(daysLeft: number): string {
  return daysLeft < 0
    ? i18n.t('documents.daysPast', { count: -daysLeft })
    : i18n.t('documents.daysLeft', { count: daysLeft });
}
