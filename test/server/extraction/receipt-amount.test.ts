import { isConfident } from '@roadtally/backend/extraction/parsers/confidence';
import { parseReceipt } from '@roadtally/backend/extraction/parsers/receipt';
import { expect, test } from 'vitest';

import { buildHints, buildRows } from './text-builders';

function parseAmount(layout: string, hints = buildHints()) {
  return parseReceipt(buildRows(layout), hints).amountMinor;
}

test.each([
  ['a subtotal and tax', 'Subtotal  18.00|Tax  1.44|Total  19.44', 1944],
  ['cash and change', 'Total  13.35|Cash  50.00|Change  36.65', 1335],
  ['a tendered total', 'Total  13.35|Total Paid  20.00|Change  6.65', 1335],
  ['a tip added after the total', 'Subtotal  20.00|Tax  1.60|Total  21.60|Tip  4.00|Total  25.60', 2560],
  ['a tip on a card slip', 'Amount  $31.20|Tip  $6.00|Total  $37.20', 3720],
  ['suggested tips', 'Total  40.00|Suggested gratuity|18%  7.20  Total 47.20|20%  8.00  Total 48.00', 4000],
  ['suggested tips without a heading', 'Subtotal  37.00|Tax  3.00|Total  40.00|20% $8.00 Total: $48.00', 4000],
  ['a discount after the total', 'Total  30.00|Coupon  -5.00|Amount due  25.00', 2500],
  ['cash rounding', 'Total  14.32|Rounding  -0.02|Total  14.30|Cash  20.00|Change  5.70', 1430],
  ['a rounded total labeled only as rounding', 'Total  14.32|Rounding adj  -0.02|Rounding  14.30', 1430],
  [
    'section totals',
    'Total excl. tax  10.00|Tax  1.00|Total incl. tax  11.00|Total exempt  30.00|Total payable  41.00',
    4100,
  ],
  ['an item named like a payment line', 'Oil change  39.99|Tax  3.20|Visa  43.19', 4319],
  ['unreadable change', 'Total  19.97|Cash  20.00', 1997],
  ['savings', 'TOTAL  8.12|VISA  8.12|TOTAL SAVINGS  22.40', 812],
  ['a tax total', 'Total  54.00|Total VAT  9.00', 5400],
  ['a tax table', 'Total  21.20|Tax summary|A  20.00  1.20|Total  20.00  1.20', 2120],
  ['a total that names its tax', 'Pens  21.20|Total with GST  21.20|GST included in total  1.20', 2120],
  ['a zero balance', 'Total  62.10|Visa  62.10|Balance due  0.00', 6210],
  ['a gift card balance', 'Total  6.45|Gift card  6.45|Card balance  43.55', 645],
  ['a split payment', 'Total  50.00|Visa  30.00|Cash  20.00', 5000],
  ['an amount below its label', 'Wiper blades  17.00|Bulb  6.80|AMOUNT DUE|$23.80', 2380],
  ['a misread label', 'Soup  4.00|Bread  2.35|T0TAI  6.35', 635],
  ['lost spaces', 'SUBTOTAL11.00|SALESTAX0.88|GRANDTOTAL11.88', 1188],
  ['a misread total', 'Subtotal  40.00|Tax  3.20|Total  48.20|Visa  43.20', 4320],
  ['a currency symbol read as a digit', 'Subtotal  31.00|VAT  6.20|Total  237.20', 3720],
  ['no total label', 'Wrap  6.00|Juice  2.50|Tax  0.68|TO GO  9.18|Cash  10.00|Change  0.82', 918],
  ['a subtotal only', 'Wrap  6.00|Juice  2.50|Subtotal  8.50|Thank you', 850],
  ['a thousands separator', 'Total  $1,204.50', 120450],
  ['a whole amount', 'Airport parking|Total  $12', 1200],
])('finds the amount paid with %s', (_, layout, expectedMinor) => {
  expect(parseAmount(layout)?.value).toBe(expectedMinor);
});

test.each([
  ['de-DE', 'EUR', 'SUMME EUR  1.047,30|Geg. Bar  1.050,00|Ruckgeld  2,70', 104730],
  ['fr-FR', 'EUR', 'Total HT  1 000,00|TVA 20%  200,00|Total TTC  1 200,00', 120000],
  ['fr-FR', 'EUR', 'CARTE BANCAIRE|MONTANT REEL|47,12 EUR', 4712],
  ['es-ES', 'EUR', 'Base imponible  10,00|IVA  2,10|TOTAL (IVA incluido)  12,10', 1210],
  ['it-IT', 'EUR', 'TOTALE COMPLESSIVO  24,40|di cui IVA  4,40', 2440],
  ['nl-NL', 'EUR', 'Subtotaal  9,00|Korting  1,00|Totaal  8,00', 800],
  ['pl-PL', 'PLN', 'SUMA PTU  18,70|SUMA PLN  100,00', 10000],
  ['en-IN', 'INR', 'Grand Total  Rs.1,23,400.00', 12340000],
  ['ja-JP', 'JPY', 'TOTAL  ¥4,380|CASH  ¥5,000|CHANGE  ¥620', 4380],
  ['id-ID', 'IDR', 'Total  45.000|Tunai  50.000', 4500000],
  ['en-KW', 'KWD', 'Total  KD 4.250', 4250],
])('reads the wording and number format of %s in %s', (locale, currency, layout, expectedMinor) => {
  expect(parseAmount(layout, buildHints({ locale, currency }))?.value).toBe(expectedMinor);
});

test('trusts a blurred total that the sum confirms', () => {
  const { amountMinor } = parseReceipt(buildRows('Subtotal  18.00|Tax  1.44|Total  19.44', 0.6), buildHints());
  expect(isConfident(amountMinor)).toBe(true);
});

test.each([
  ['is blurred and unconfirmed', buildRows('Total  19.44', 0.6)],
  ['contradicts the sum', buildRows('Subtotal  18.00|Tax  1.44|Total  79.44')],
  ['contradicts the payment', buildRows('Total  19.44|Visa  19.14')],
  ['has a rival', buildRows('Total  19.44|Total  12.00')],
])('highlights a total that %s', (_, rows) => {
  expect(parseReceipt(rows, buildHints()).amountMinor?.confidence).toBeLessThan(0.8);
});
