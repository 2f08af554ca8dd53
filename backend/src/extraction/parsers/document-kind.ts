import type { ScanKind } from '@roadtally/domain/scan/extraction';

import { createLabelPattern, normalizeLabel } from './labels';

/** Terms that are common on one kind of photo and rare on the others. */
const TERMS_BY_KIND: Record<ScanKind, RegExp> = {
  receipt:
    createLabelPattern(`subtotal, receipt, invoice, cashier, ^change, thank, ^server, approved, auth, tel, ^tax$, amount due, sales tax, qty,
    beleg, quittung, mwst, sous total`),
  statement:
    createLabelPattern(`earnings, ^earned$, you earned, income, payout, cash out, ^tips$, ^trips$, deliveries, base pay, net fare, promotions, weekly summary,
    zarobki, przychod, napiw, einnahmen, verdienst, fahrten, abrechnung, ^quests$, hours online, revenus, gains, ganancias, ganhos, guadagni`),
  fuel: createLabelPattern(
    'gallons, litres, liters, liter, litros, this sale, volume, octane, diesel, unleaded, per gallon, du litre',
  ),
  odometer: createLabelPattern('odo, mph, km h, rpm, r min, ^trip$'),
};
const MIN_TERM_LEAD = 2;

export function countKindTerms(lines: { text: string }[], kind: ScanKind): number {
  const terms = lines.flatMap(({ text }) => TERMS_BY_KIND[kind].exec(normalizeLabel(text))?.[0] ?? []);
  return new Set(terms).size;
}

/** True when the wording points clearly to one of `otherKinds` rather than to `kind`. */
export function resemblesOtherKind(lines: { text: string }[], kind: ScanKind, otherKinds: ScanKind[]): boolean {
  const termCount = countKindTerms(lines, kind);
  return otherKinds.some((otherKind) => countKindTerms(lines, otherKind) - termCount >= MIN_TERM_LEAD);
}
