import type { CategoryKind } from '@roadtally/domain/records/ledger';
import { type ExtractedField, SUBCATEGORIES, type Subcategory } from '@roadtally/domain/scan/extraction';

import type { TextRow } from '../text';
import { CONFIDENCE } from './confidence';
import { createLabelPattern, normalizeLabel } from './labels';

/** Such as "3.499/G" or "1,789 EUR/l": only fuel is priced to three decimals. */
const FUEL_UNIT_PRICE = /\d[.,] ?\d{3} ?[a-z$]{0,3} ?\/ ?[gl1]/i;

const SUBCATEGORY_TERMS: Record<Subcategory, string> = {
  charging: 'kwh, supercharg, charging',
  parking: 'parking, car park, parkhaus, parkschein, parkzeit, parkentgelt, stationnement, estacionamiento',
  tolls: 'toll, tolls, turnpike, peage, peaje, maut',
};

/** On a tie, the earlier kind wins. Fuel brands are absent because stations also sell food and washes. */
const CATEGORY_TERMS: [CategoryKind, RegExp][] = [
  [
    'fuel',
    createLabelPattern(`pump, unleaded, unld, unl, diesel, gasoline, gas total, fuel total, fuel sale, fuelsave, ^fuel$, petrol, gal, gals, gallons, per gallon,
    litre, liter, litro, ltr, ppg, ron, super e, zp, saule, benzin, kraftstoff, gazole, gasoil, sans plomb, carburant, pompe, essence,
    gasolina, gasoleo, benzyna, ${SUBCATEGORY_TERMS.charging}`),
  ],
  [
    'maintenance',
    createLabelPattern(`wash, carwash, oil change, motor oil, engine oil, lube, tire, tires, tyre, tyres, brake, wiper, coolant, alignment,
    parts, autozone, halfords, repair, labor, labour, detailing, interior detail, werkstatt, wasche, reifen, lavage, vidange, pneu`),
  ],
  ['fees', createLabelPattern(`${SUBCATEGORY_TERMS.parking}, ${SUBCATEGORY_TERMS.tolls}, permit`)],
  [
    'phone',
    createLabelPattern(
      'wireless, verizon, vodafone, t mobile, telekom, airtime, data plan, sim card, top up, phone bill',
    ),
  ],
  ['insurance', createLabelPattern('insurance, policy number, versicherung, assurance, seguro')],
  [
    'food',
    createLabelPattern(`restaurant, restoran, ristorante, cafe, coffee, kaffee, latte, tea, bakery, backerei, bistro, diner, grill, tavern, kitchen,
    pizza, burger, sandwich, taco, chicken, fries, chips, rice, salad, combo, meal, lunch, breakfast, coke, soda, juice, food, grocer,
    dine in, eat in, take out, take away, drive thru, server, guest, ^table, gratuity, mcdonald, starbucks`),
  ],
];

export function findReceiptCategory(rows: TextRow[]): ExtractedField<CategoryKind> | undefined {
  const labels = rows.map((row) => normalizeLabel(row.text));
  const fuelPriceCount = rows.filter((row) => FUEL_UNIT_PRICE.test(row.text)).length;
  const [best, secondBest] = CATEGORY_TERMS.map(([kind, pattern]) => ({
    kind,
    rowCount: labels.filter((label) => pattern.test(label)).length + (kind === 'fuel' ? 2 * fuelPriceCount : 0),
  })).sort((a, b) => b.rowCount - a.rowCount);
  if (best === undefined || best.rowCount === 0) return undefined;
  const isClear = best.rowCount - (secondBest?.rowCount ?? 0) >= 2;
  return { value: best.kind, confidence: isClear ? CONFIDENCE.clear : CONFIDENCE.likely };
}

/** Distinguishes the default categories that share a kind. Undefined unless exactly one matches. */
export function findReceiptSubcategory(rows: TextRow[]): ExtractedField<Subcategory> | undefined {
  const labels = rows.map((row) => normalizeLabel(row.text));
  const [value, ...others] = SUBCATEGORIES.filter((name) => {
    const pattern = createLabelPattern(SUBCATEGORY_TERMS[name]);
    return labels.some((label) => pattern.test(label));
  });
  return value === undefined || others.length > 0 ? undefined : { value, confidence: CONFIDENCE.clear };
}
