import type { ExtractedFields } from '@roadtally/domain/scan/extraction';

import type { ReadingHints } from '../photo-reader';
import type { TextRow } from '../text';
import { createAmountFormat } from './amounts';
import { CONFIDENCE } from './confidence';
import { countKindTerms, resemblesOtherKind } from './document-kind';
import { normalizeLabel } from './labels';
import { findEarnings } from './statement-earnings';
import { findStatementPeriod } from './statement-period';
import { findPlatform } from './statement-platform';

export function parseStatement(rows: TextRow[], hints: ReadingHints): ExtractedFields {
  if (resemblesOtherKind(rows, 'statement', ['receipt', 'fuel', 'odometer'])) return {};
  const amountMinor = findEarnings(rows, createAmountFormat(hints));
  if (amountMinor === undefined) return {};

  const period = findStatementPeriod(rows, hints);
  const platform = findPlatform(rows.map((row) => normalizeLabel(row.text)));
  const hasContext = period.date !== undefined || platform !== undefined;
  const isPlausible =
    countKindTerms(rows, 'statement') > 0 ||
    amountMinor.confidence >= (hasContext ? CONFIDENCE.likely : CONFIDENCE.clear);
  return isPlausible ? { amountMinor, ...period, platform } : {};
}
