import { getStatementRange, type StatementChoice } from '@roadtally/domain/scan/reconciliation';
import { suggestPeriodStart } from '@roadtally/domain/scan/suggestions';
import type { TimeRange } from '@roadtally/domain/time/periods';

import type { DraftEdits } from '@/db/schema/scan';
import { i18n } from '@/i18n/i18n';

import { describeUncertainty, type ReviewWarnings } from './review-warnings';
import type { ScanDraft } from './scan-drafts';

export interface StatementReview {
  periodStart: string;
  periodWarning: string | undefined;
  periodError: string | undefined;
  range: TimeRange;
  /** Null when the user must choose before confirming. */
  choice: StatementChoice | null;
}

/** `endAt` is the transaction's date. `warnings` must exclude the fields that the user edited. */
export function getStatementReview(
  draft: ScanDraft,
  edits: DraftEdits,
  endAt: string,
  warnings: ReviewWarnings,
): StatementReview {
  const suggestion = suggestPeriodStart(draft.fields ?? {}, endAt);
  const periodStart = edits.periodStart ?? suggestion.value;
  const periodWarning =
    edits.periodStart === undefined ? describeUncertainty('periodStart', suggestion.uncertainty) : undefined;
  const range = getStatementRange(periodStart, endAt);
  // Against a guessed period or platform, either choice could be wrong, so neither is preselected.
  const isScopeUncertain = Boolean(periodWarning ?? warnings.date ?? warnings.platformId);

  return {
    periodStart,
    periodWarning,
    periodError: range.startAt < range.endAt ? undefined : i18n.t('scan.statement.startAfterEnd'),
    range,
    choice: edits.statementChoice ?? (isScopeUncertain ? null : 'difference'),
  };
}
