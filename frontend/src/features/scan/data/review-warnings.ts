import type { TransactionType } from '@roadtally/domain/records/ledger';
import type { Uncertainty } from '@roadtally/domain/scan/confidence';

import type { DraftEdits } from '@/db/schema/scan';
import type { scan } from '@/i18n/en/scan';
import { i18n } from '@/i18n/i18n';

// In the order of the form.
const HIGHLIGHTABLE_FIELDS = [
  { name: 'amount', labelKey: 'terms.amount' },
  { name: 'platformId', labelKey: 'terms.platform' },
  { name: 'categoryId', labelKey: 'terms.category' },
  { name: 'date', labelKey: 'terms.dateTime' },
  { name: 'note', labelKey: 'terms.note' },
] as const;

export type ReviewWarnings = Partial<Record<(typeof HIGHLIGHTABLE_FIELDS)[number]['name'], string>>;

export function describeUncertainty(
  name: keyof typeof scan.review.notFound,
  uncertainty: Uncertainty | null,
): string | undefined {
  if (uncertainty === null) return undefined;
  return i18n.t(uncertainty === 'notFound' ? `scan.review.notFound.${name}` : 'scan.review.lowConfidence');
}

/** Drops the warnings of edited fields and of the field that `type` hides. */
export function selectActiveWarnings(
  warnings: ReviewWarnings,
  edits: DraftEdits,
  type: TransactionType,
): ReviewWarnings {
  const hiddenName = type === 'income' ? 'categoryId' : 'platformId';
  return Object.fromEntries(Object.entries(warnings).filter(([name]) => name !== hiddenName && !(name in edits)));
}

export function listUncertainLabels(warnings: ReviewWarnings): string[] {
  return HIGHLIGHTABLE_FIELDS.filter(({ name }) => warnings[name] !== undefined).map(({ labelKey }) =>
    i18n.t(labelKey),
  );
}
