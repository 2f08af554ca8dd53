import { formatAmountInput } from '@roadtally/domain/input/amount';
import type { Shift } from '@roadtally/domain/records/shifts';
import { getUncertainty } from '@roadtally/domain/scan/confidence';
import type { ExtractedFields } from '@roadtally/domain/scan/extraction';
import { suggestCategoryId, suggestDate, suggestPlatformId } from '@roadtally/domain/scan/suggestions';

import type { Catalog } from '@/db/catalog';
import type { Database } from '@/db/database';
import { listShiftsBefore } from '@/db/shifts';
import type { TransactionFormValues } from '@/features/ledger';
import type { Format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import { describeUncertainty, type ReviewWarnings } from './review-warnings';
import type { ScanDraft } from './scan-drafts';

/** What Review shows before anything is extracted. */
export interface ReviewDefaults {
  values: TransactionFormValues;
  /** The shift that was open at capture. */
  shift: Shift | null;
}

/** A statement can cover many shifts, so it is linked to none. */
export async function findCaptureShift(db: Database, { kind, capturedAt }: ScanDraft): Promise<Shift | null> {
  if (kind === 'statement') return null;
  const [shift] = await listShiftsBefore(db, capturedAt, 1);
  return shift !== undefined && (shift.endAt === null || shift.endAt >= capturedAt) ? shift : null;
}

function formatNote({ merchant, volume }: ExtractedFields, format: Format): string {
  const volumeText = volume && i18n.t('scan.review.volume', { volume: format.formatNumber(volume.value) });
  return [merchant?.value, volumeText].filter(Boolean).join(' · ');
}

/** Maps the draft's extracted fields to form values, with a warning for each value that needs checking. */
export function suggestReviewValues(
  draft: ScanDraft,
  defaults: ReviewDefaults,
  catalog: Catalog,
  format: Format,
): { values: TransactionFormValues; warnings: ReviewWarnings } {
  const fields = draft.fields ?? {};
  const date = suggestDate(draft.kind, fields, draft.capturedAt);
  const category = suggestCategoryId(draft.kind, fields, catalog.categories);
  const platform = suggestPlatformId(fields, catalog.platforms);
  const isNoteUncertain = [fields.merchant, fields.volume].map(getUncertainty).includes('lowConfidence');

  const values = {
    ...defaults.values,
    amount: fields.amountMinor === undefined ? '' : formatAmountInput(fields.amountMinor.value, format),
    date: date.value,
    categoryId: category.value ?? defaults.values.categoryId,
    // A statement filed under the wrong platform would miss the income already logged for it.
    platformId: draft.kind === 'statement' ? platform.value : defaults.values.platformId,
    shiftId: defaults.shift !== null && date.value >= defaults.shift.startAt ? defaults.shift.id : null,
    note: formatNote(fields, format),
  };
  const warnings = {
    amount: describeUncertainty('amount', getUncertainty(fields.amountMinor)),
    date: describeUncertainty('date', date.uncertainty),
    categoryId: describeUncertainty('categoryId', category.uncertainty),
    platformId: describeUncertainty('platformId', platform.uncertainty),
    note: isNoteUncertain ? i18n.t('scan.review.lowConfidence') : undefined,
  };
  return { values, warnings: draft.fields === null ? {} : warnings };
}
