import { parseStatement } from '@roadtally/backend/extraction/parsers/statement';
import { expect, test } from 'vitest';

import { buildHints, buildRows } from './text-builders';

function parseLayout(layout: string, hints = buildHints()) {
  return parseStatement(buildRows(layout), hints);
}

test.each([
  ['a larger balance', 'Balance|^$910.00|Cash out|Total earnings  $412.30', 41230],
  ['what customers paid', 'Total customer fare  $700.00|Service fee  -$180.00|Your earnings  $520.00', 52000],
  ['a gross figure', 'Gross earnings  500.00|Commission  -125.00|Net earnings  375.00', 37500],
  ['a payout reduced by cash', 'Total earnings  $300.00|Cash collected  -$40.00|Payout  $260.00', 30000],
  ['a yearly total', 'Earnings  $288.10|Earnings year to date  $9,120.55', 28810],
  ['a caption below', '^$351.75|You earned|Tips  $80.25', 35175],
  ['a cash-out button below', 'May 4 - May 10|^$150.00|Cash out|Tips  $30.00', 15000],
  ['last week as the heading', 'Last week|^$150.00|Fares  $120.00|Tips  $30.00', 15000],
  ['last week for comparison', 'Earnings  $150.00|Total earnings last week  $400.00', 15000],
  ['no label', 'May 4 - May 10|^$150.00|Fares  $120.00|Tips  $30.00', 15000],
  ['a list of days', 'This week|^$205.50|Monday  $100.00|Tuesday  $105.50', 20550],
  ['a list of past weeks', 'Earnings|This week|^$95.00|May 4 - May 10  $610.00|Apr 27 - May 3  $580.00', 9500],
  ['statistics below', 'May 4 - May 10|^$640.20|42 trips  21 hours|Tips  $31.00', 64020],
  ['statistics beside it', 'Trips  Online  Earnings|14  6h 10m  $131.40', 13140],
  ['an hourly average', 'Earnings per hour|^$24.10|Total earnings  $96.40', 9640],
  ['a total with tips', 'Order fees  200.00|Tips  12.00|Total incl. tips  212.00', 21200],
  ['whole amounts', '^5,200|Total earnings|Order pay  4,000|Incentives  1,200', 520000],
  ['a symbol read as a digit', 'Fees  140.00|Tips  10.50|Total earnings  2150.50', 15050],
  ['German wording', 'Guthaben  40,00|Gesamteinnahmen  1.310,20', 131020],
  ['French wording', 'Solde  12,00|Pourboires  8,00|Total des revenus  240,80', 24080],
  ['Spanish wording', 'Efectivo  90,00|Ganancias totales  415,60', 41560],
  ['Polish wording', 'Zarobki brutto  900,00 zt|Prowizja  -200,00 zt|Zarobki netto  700,00 zt', 70000],
])('finds the earnings with %s', (_, layout, expectedMinor) => {
  expect(parseLayout(layout).amountMinor?.value).toBe(expectedMinor);
});

test('highlights earnings that have an equally likely rival', () => {
  expect(parseLayout('Earnings  $80.00|Earnings  $95.00').amountMinor?.confidence).toBeLessThan(0.8);
});

test.each([
  'May 4 - May 10',
  'May 4-10, 2026',
  '4 - 10 May 2026',
  '4 May-10 May',
  'Mon, May 4 to Sun, May 10',
  'May 4 May 10',
  '05/04/2026 - 05/10/2026',
  '05/04/26-05/10/26',
  '5/4 - 5/10',
  '04.05.-10.05.2026',
  '2026-05-04 - 2026-05-10',
  '4. Mai bis 10. Mai',
  'May 4, 2026 4 AM - May 11, 2026 4 AM',
  'Week of May 4',
  'Week ending May 10',
])('reads the period %s', (text) => {
  expect(parseLayout(`${text}|Total earnings  $90.00`)).toMatchObject({
    periodStart: { value: '2026-05-04' },
    date: { value: '2026-05-10' },
  });
});

test.each([
  ['spans New Year', 'Dec 29 - Jan 4', '2025-12-29', '2026-01-04'],
  ['is a whole month', 'April 2026', '2026-04-01', '2026-04-30'],
  ['is one day', 'Tuesday, May 19', '2026-05-19', '2026-05-19'],
  ['is still running', 'May 18 - May 24', '2026-05-18', '2026-05-20'],
  ['follows a payout date', 'Paid on May 12|May 4 - May 10', '2026-05-04', '2026-05-10'],
])('dates a period that %s', (_, text, expectedStart, expectedEnd) => {
  const { periodStart, date } = parseLayout(`${text}|Total earnings  $90.00`);
  expect([periodStart?.value, date?.value]).toEqual([expectedStart, expectedEnd]);
});

test.each([
  ['Uber Eats', 'Uber Eats'],
  ['Uber service fee  -$4.00', 'Uber'],
  ['Dash summary', 'DoorDash'],
  ['A sparkling week', undefined],
])('finds the platform in %s', (text, expectedPlatform) => {
  expect(parseLayout(`${text}|Total earnings  $90.00`).platform?.value).toBe(expectedPlatform);
});

test('finds nothing in a receipt', () => {
  expect(parseLayout('05/14/2026|Subtotal  18.00|Tax  1.44|Total  19.44|Thank you')).toEqual({});
});

test('a balance above its next payout is not earnings', () => {
  expect(parseLayout('Balance|^$143.02|Next payout May 11|Cash out').amountMinor).toBeUndefined();
});

test.each(['Hi Stuart', 'Grab a shift', 'Uber|Uber Eats  $20.00'])('the platform in %j is uncertain', (text) => {
  expect(parseLayout(`${text}|Total earnings  $90.00`).platform?.confidence).toBeLessThan(0.8);
});
