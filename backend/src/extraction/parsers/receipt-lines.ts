import type { TextRow } from '../text';
import { type Amount, type AmountFormat, findAmounts } from './amounts';
import { createLabelPattern, normalizeLabel } from './labels';
import { classifyLabel, isTotalRole, type LineRole } from './receipt-roles';

/** A row that has at least one amount. */
export interface ReceiptLine {
  role: LineRole;
  /** The rightmost of `amounts`. */
  amount: Amount;
  amounts: Amount[];
}

const TAX_TABLE_HEADING = createLabelPattern('summary, analysis, breakdown, tax code, vat rate');
const TIP_TABLE_HEADING = createLabelPattern('suggest, tip guide, gratuity guide, gratuity example, your convenience');
const TABLE_ROW_COUNT = 6;
const MAX_ROUNDING_MINOR = 99;
/** An amount whose decimal point was lost or misread, such as "12 50" or "12:50". */
const DAMAGED_AMOUNT = /^(\D*\d{1,4})[ :;-](\d\d)$/;

function findRowAmounts(row: TextRow, role: LineRole, format: AmountFormat, allowsWhole: boolean): Amount[] {
  const isLabeled = role !== 'item' && role !== 'ignored';
  const amounts = row.spans.flatMap((span) => findAmounts(span, format));
  const fractional = amounts.filter((amount) => amount.hasFraction);
  if (fractional.length > 0) return fractional;
  if (allowsWhole) return isLabeled || row.spans.length > 1 ? amounts.slice(-1) : [];

  const lastSpan = row.spans.at(-1);
  if (!isLabeled || role === 'payment' || lastSpan === undefined) return [];
  const repaired = findAmounts({ ...lastSpan, text: lastSpan.text.replace(DAMAGED_AMOUNT, '$1.$2') }, format);
  return repaired.filter((amount) => amount.hasFraction).map((amount) => ({ ...amount, probability: 0 }));
}

export function listReceiptLines(rows: TextRow[], format: AmountFormat): ReceiptLine[] {
  const labeledRows = rows.map((row) => {
    const label = normalizeLabel(row.text);
    return { row, label, role: classifyLabel(label) };
  });
  // Whole numbers are quantities and codes, except where prices are printed without a fraction.
  const fractionalRows = rows.filter((row) => findRowAmounts(row, 'item', format, false).length > 0);
  const allowsWhole = format.decimals === 0 || fractionalRows.length === 0;
  const parsedRows = labeledRows.map((entry) => ({
    ...entry,
    amounts: findRowAmounts(entry.row, entry.role, format, allowsWhole),
  }));

  return parsedRows.flatMap(({ row, label, role, amounts }, index): ReceiptLine[] => {
    const amount = amounts.at(-1);
    if (amount === undefined) return [];
    const isBelow = (heading: RegExp): boolean =>
      parsedRows.slice(Math.max(index - TABLE_ROW_COUNT, 0), index).some((above) => heading.test(above.label));
    if (row.text.includes('%') && (isBelow(TIP_TABLE_HEADING) || (role === 'surcharge' && amounts.length > 1)))
      return [];
    if (isTotalRole(role) && amounts.length > 1 && isBelow(TAX_TABLE_HEADING))
      return [{ role: 'tax', amount, amounts }];

    // Some tills label the rounded total itself as rounding.
    if (role === 'rounding' && amount.minor > MAX_ROUNDING_MINOR) return [{ role: 'total', amount, amounts }];

    // An amount on a row of its own belongs to the label above it.
    const previous = parsedRows[index - 1];
    const inheritsRole = !/[a-z]{4}/.test(label) && role === 'item' && previous?.amounts.length === 0;
    const lineRole = inheritsRole ? previous.role : role;
    return lineRole === 'ignored' ? [] : [{ role: lineRole, amount, amounts }];
  });
}
