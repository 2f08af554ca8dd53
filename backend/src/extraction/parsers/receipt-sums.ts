import type { ReceiptLine } from './receipt-lines';
import { isTotalRole, type LineRole } from './receipt-roles';

const MAX_ADJUSTMENT_COUNT = 6;

/** A subtotal or total that gives a later line's amount once the lines between them are applied. */
interface Derivation {
  base: ReceiptLine;
  result: ReceiptLine;
}

export function listValues(lines: ReceiptLine[], ...roles: LineRole[]): number[] {
  return lines.filter((line) => roles.includes(line.role)).map((line) => line.amount.minor);
}

/** Lists what a line can add to a running total. Zero covers a tax that the base already includes. */
function listEffects({ role, amount }: ReceiptLine): number[] {
  if (role === 'rounding') return [0, amount.minor, -amount.minor];
  if (role === 'discount') return [0, -amount.minor];
  if (role === 'tax' || role === 'surcharge' || role === 'item')
    return [0, amount.isNegative ? -amount.minor : amount.minor];
  return [0];
}

export function listDerivations(lines: ReceiptLine[]): Derivation[] {
  return lines.flatMap((base, index) => {
    if (base.role !== 'subtotal' && base.role !== 'payment' && !isTotalRole(base.role)) return [];
    const derivations: Derivation[] = [];
    let sums = [base.amount.minor];
    for (const line of lines.slice(index + 1, index + 2 + MAX_ADJUSTMENT_COUNT)) {
      const canBeResult = listEffects(line).length === 1 || line.role === 'item';
      if (
        canBeResult &&
        line.role !== 'change' &&
        line.amount.minor !== base.amount.minor &&
        sums.includes(line.amount.minor)
      ) {
        derivations.push({ base, result: line });
      }
      sums = sums.flatMap((sum) => listEffects(line).map((effect) => sum + effect));
    }
    return base.amount.minor > 0 ? derivations : [];
  });
}

/** Lists each tendered amount minus the change. */
export function listNetPayments(lines: ReceiptLine[]): number[] {
  const change = listValues(lines, 'change').findLast((value) => value > 0);
  return change === undefined ? [] : listValues(lines, 'cash', 'payment', 'finalTotal').map((value) => value - change);
}

/** Lists net plus tax, whether they are on separate lines or side by side in a tax table. */
function listGrossAmounts(lines: ReceiptLine[]): number[] {
  const taxes = listValues(lines, 'tax').filter((tax) => tax > 0);
  const tableSums = lines.flatMap(({ amounts }) =>
    amounts.flatMap((net, index) => {
      const tax = amounts[index + 1]?.minor ?? 0;
      return tax > 0 && tax < net.minor / 3 ? [net.minor + tax] : [];
    }),
  );
  return [...listValues(lines, 'subtotal').flatMap((net) => taxes.map((tax) => net + tax)), ...tableSums];
}

/** Lists the amounts that equal the sum of two or more items and charges above them. */
function listItemSums(lines: ReceiptLine[]): number[] {
  const sums: number[] = [];
  let [sum, termCount] = [0, 0];
  for (const line of lines) {
    const effect = listEffects(line)[1] ?? 0;
    if (termCount > 1 && line.amount.minor === sum) {
      if (line.role !== 'subtotal') sums.push(sum);
    } else if (effect !== 0) [sum, termCount] = [sum + effect, termCount + 1];
  }
  return sums;
}

/** Lists every total that the receipt's other amounts add up to. */
export function listSums(lines: ReceiptLine[]): number[] {
  const derived = listDerivations(lines).map(({ result }) => result.amount.minor);
  return [...derived, ...listGrossAmounts(lines), ...listItemSums(lines)];
}
