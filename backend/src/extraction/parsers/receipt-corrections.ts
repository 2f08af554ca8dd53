import { removeMisreadSymbol } from './amounts';
import type { ReceiptLine } from './receipt-lines';
import { isTotalRole } from './receipt-roles';
import { listNetPayments, listSums, listValues } from './receipt-sums';

/** Drops a first digit that was a currency symbol, where only the shorter value agrees with the other lines. */
function removeMisreadSymbols(lines: ReceiptLine[]): ReceiptLine[] {
  const computedValues = [...listSums(lines), ...listNetPayments(lines)];
  const statedValues = listValues(lines, 'total', 'finalTotal', 'subtotal', 'payment');
  return lines.map((line) => {
    const minor = removeMisreadSymbol(line.amount);
    const isCorrectable = isTotalRole(line.role) || line.role === 'payment';
    if (!isCorrectable || minor === undefined || computedValues.includes(line.amount.minor)) return line;
    const isOnlyLargerAmount = lines.every((other) => other === line || other.amount.minor <= minor);
    const isSupported = computedValues.includes(minor) || (statedValues.includes(minor) && isOnlyLargerAmount);
    return isSupported ? { ...line, amount: { ...line.amount, minor } } : line;
  });
}

/** Reclassifies totals that cover one section of the receipt, and a "total paid" that includes the change. */
function reclassifyTotals(lines: ReceiptLine[]): ReceiptLine[] {
  const finalTotals = listValues(lines, 'finalTotal');
  const totals = listValues(lines, 'total', 'finalTotal');
  const change = listValues(lines, 'change').at(-1) ?? 0;
  return lines.map((line) => {
    const { minor } = line.amount;
    if (line.role === 'finalTotal' && change > 0 && totals.includes(minor - change)) return { ...line, role: 'cash' };
    const isSectionTotal =
      line.role === 'total' &&
      totals.some((other) => other > 0 && other !== minor && finalTotals.includes(minor + other));
    return isSectionTotal ? { ...line, role: 'item' } : line;
  });
}

export function correctReceiptLines(lines: ReceiptLine[]): ReceiptLine[] {
  return reclassifyTotals(removeMisreadSymbols(lines));
}
