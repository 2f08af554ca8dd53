import type { ExtractedField } from '@roadtally/domain/scan/extraction';

import type { TextRow } from '../text';
import { CONFIDENCE } from './confidence';
import { matchesSaleAmount } from './fuel-sale';

const DECIMAL = /(?<![\d.,])(\d{1,3})[.,] ?(\d{1,3})(?![.,]?\d| ?%)/g;
// A lone "l" is often read as "1".
const UNIT_AFTER = /^ ?(?:l|1|lt|ltrs?|[l1]it(?:er|re|ro|r)[sy]?|g|gals?|gallons?)(?![a-z\d.,])|^ ?@/i;
const UNIT_BEFORE = /(?<!\/ ?|per )\b(?:gallons|gals?|lit(?:er|re|ro)s?|volume|menge|quantite|qty)\W{0,4}$/i;
const UNIT_HEADING = /^(?:gallons|lit(?:er|re|ro)s?|volume)$/i;
const PRICE_BEFORE = /(?:[$£@]|price|prix|preis|ppg|\/ ?\w{1,6})\W{0,3}$/i;
const PRICE_AFTER = /^ ?\S{0,3} ?\//;
const MAX_VOLUME = 500;
const MAX_NUMBER_COUNT = 60;

interface Quantity {
  value: number;
  decimals: number;
  hasUnit: boolean;
  isPrice: boolean;
}

function listQuantities({ text, spans }: TextRow, rowAbove?: TextRow): Quantity[] {
  const heading = rowAbove?.spans.find((span) => UNIT_HEADING.test(span.text));
  const columnText = spans.find(
    (span) => heading && Math.abs(span.centerX - heading.centerX) < heading.width / 2,
  )?.text;
  return [...text.matchAll(DECIMAL)].map((match) => {
    const [matchedText, integer, fraction = ''] = match;
    const [before, after] = [text.slice(0, match.index), text.slice(match.index + matchedText.length)];
    return {
      value: Number(`${integer}.${fraction}`),
      decimals: fraction.length,
      hasUnit: UNIT_AFTER.test(after) || UNIT_BEFORE.test(before) || columnText === matchedText,
      isPrice: PRICE_BEFORE.test(before) || PRICE_AFTER.test(after),
    };
  });
}

/** Finds the volume on a fuel receipt, in the printed unit. `lineAmounts` are in major units. */
export function findReceiptVolume(rows: TextRow[], lineAmounts: number[]): ExtractedField<number> | undefined {
  const quantities = rows.flatMap((row, index) => listQuantities(row, rows[index - 1])).slice(0, MAX_NUMBER_COUNT);
  const volumes = quantities
    .filter(({ value, decimals, isPrice }) => !isPrice && decimals > 1 && value > 0 && value <= MAX_VOLUME)
    // Without a unit, the larger factor is taken as the volume.
    .sort((a, b) => Number(b.hasUnit) - Number(a.hasUnit) || b.value - a.value);
  const confirmed = volumes.find((volume) =>
    quantities.some((price) => {
      // One decimal means a price in pence or cents, such as 142.9.
      const unitPrice = price.decimals === 1 ? price.value / 100 : price.value;
      const isTrivial = price === volume || unitPrice === 1 || (Number.isInteger(volume.value) && !volume.hasUnit);
      return !isTrivial && lineAmounts.some((amount) => matchesSaleAmount(amount, volume, unitPrice));
    }),
  );
  if (confirmed !== undefined) {
    return { value: confirmed.value, confidence: confirmed.hasUnit ? CONFIDENCE.confirmed : CONFIDENCE.likely };
  }
  const labeled = volumes.find((volume) => volume.hasUnit);
  return labeled && { value: labeled.value, confidence: CONFIDENCE.likely };
}
