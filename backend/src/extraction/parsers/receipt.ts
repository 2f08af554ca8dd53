import type { ExtractedFields } from '@roadtally/domain/scan/extraction';

import type { ReadingHints } from '../photo-reader';
import type { TextRow } from '../text';
import { createAmountFormat } from './amounts';
import { CONFIDENCE } from './confidence';
import { resemblesOtherKind } from './document-kind';
import { findReceiptCategory, findReceiptSubcategory } from './receipt-category';
import { findReceiptDate } from './receipt-date';
import { listReceiptLines } from './receipt-lines';
import { findReceiptMerchant } from './receipt-merchant';
import { findReceiptTotal } from './receipt-total';
import { findReceiptVolume } from './receipt-volume';

export function parseReceipt(rows: TextRow[], hints: ReadingHints): ExtractedFields {
  if (resemblesOtherKind(rows, 'receipt', ['statement', 'odometer'])) return {};
  const format = createAmountFormat(hints);
  const lines = listReceiptLines(rows, format);
  const amountMinor = findReceiptTotal(lines);
  const { date, time } = findReceiptDate(rows, hints);
  // Any photo can contain a number, so an unlabeled one counts only beside a date.
  if (date === undefined && (amountMinor?.confidence ?? 0) <= CONFIDENCE.guessed) return {};

  const categoryKind = findReceiptCategory(rows);
  const lineAmounts = lines.flatMap((line) => line.amounts.map((amount) => amount.minor / 10 ** format.decimals));
  const volume =
    categoryKind?.value === 'fuel'
      ? findReceiptVolume(
          rows,
          lineAmounts.filter((amount) => amount > 0),
        )
      : undefined;
  return {
    amountMinor,
    date,
    time,
    merchant: findReceiptMerchant(rows),
    categoryKind,
    subcategory: findReceiptSubcategory(rows),
    volume,
  };
}
