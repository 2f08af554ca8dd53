import { getCurrencyDecimals } from '@roadtally/domain/money/currencies';
import type { ExtractedFields } from '@roadtally/domain/scan/extraction';
import { isExists } from 'date-fns/isExists';

import type { ReadingHints } from '../photo-reader';
import type { TextRow } from '../text';

export function parseReceipt(rows: TextRow[], hints: ReadingHints): ExtractedFields {
  const text = rows.map((row) => row.text).join('\n');
  const fields: ExtractedFields = {};
  const total = Number(/(?<!sub ?)total\D{0,20}(\d{1,6}[.,]\d\d)/i.exec(text)?.[1]?.replace(',', '.'));
  const amountMinor = Math.round(total * 10 ** getCurrencyDecimals(hints.currency ?? 'USD'));
  if (amountMinor > 0) fields.amountMinor = { value: amountMinor, confidence: 0.85 };
  const [, first = '', second = '', year = ''] = /(\d\d?)[/.-](\d\d?)[/.-](?:20)?(\d\d)/.exec(text) ?? [];
  const [month, day] = hints.locale.endsWith('US') ? [first, second] : [second, first];
  if (year !== '' && isExists(2000 + Number(year), Number(month) - 1, Number(day))) {
    fields.date = { value: `20${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`, confidence: 0.85 };
  }
  return fields;
}
