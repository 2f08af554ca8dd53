import { parseReceipt } from '@roadtally/backend/extraction/parsers/receipt';
import { describe, expect, test } from 'vitest';

import { buildHints, buildRows } from './text-builders';

function parseLayout(layout: string, locale = 'en-US') {
  return parseReceipt(buildRows(`${layout}|Total  35.99`), buildHints({ locale }));
}

describe('date', () => {
  test.each([
    '05/14/2026',
    '5/14/26',
    '05-14-26',
    '2026-05-14',
    '2026/05/14',
    '14.05.2026',
    '14 May 2026',
    '14-MAY-26',
    '14MAY2026',
    'May 14, 2026',
    "May14'26",
    'Thursday, May 14th 2026',
    'Thu May 14 09:12:44 2026',
    '14. Mai 2026',
    '14 de mayo de 2026',
    '05/14/20269:12',
    '05/14/2609:12',
    'O5/14/2O26',
    'Till 7- 05/14/2026',
    '05 / 14 / 2026',
    '2026-05-14T09:12:44',
    '20260514 09:12',
    'Bill 0231 05142026 09:12',
    'Trans 448105/14/2026',
    'May 14  09:12',
  ])('reads %s', (text) => {
    expect(parseLayout(text).date?.value).toBe('2026-05-14');
  });

  test.each([
    ['en-US', '2026-04-05'],
    ['en-GB', '2026-05-04'],
  ])('orders day and month as in %s', (locale, expectedDate) => {
    expect(parseLayout('04/05/2026', locale).date?.value).toBe(expectedDate);
  });

  test('highlights a Canadian date that is recent in either order', () => {
    expect(parseLayout('04/05/2026', 'en-CA').date?.confidence).toBeLessThan(0.8);
  });

  test('highlights a date from years ago', () => {
    expect(parseLayout('05/14/2020').date?.confidence).toBeLessThan(0.8);
  });

  test('ignores a deadline', () => {
    expect(parseLayout('Return by 05/18/2026|04/18/2026').date?.value).toBe('2026-04-18');
  });

  test('ignores a date in the future', () => {
    expect(parseLayout('08/30/2026').date).toBeUndefined();
  });

  test('ignores a day that does not exist', () => {
    expect(parseLayout('02/30/2026').date).toBeUndefined();
  });

  test('keeps a date beside the words "drive thru"', () => {
    expect(parseLayout('Drive Thru  05/14/2026').date?.value).toBe('2026-05-14');
  });

  test('takes the exit date of a parking stay', () => {
    expect(parseLayout('Entry 05/13/2026 22:10|Exit 05/15/2026 06:30').date?.value).toBe('2026-05-15');
  });
});

test.each([
  ['05/14/2026 7:05 PM', '19:05'],
  ['05/14/2026 12:05 AM', '00:05'],
  ['05/14/202618:40:11', '18:40'],
  ['Date:05/14/2026|Time:12:15pm', '12:15'],
  ['Open 06:00 daily|Lane 4|Clerk 2|05/14/2026 09:30', '09:30'],
])('reads the time in %s', (layout, expectedTime) => {
  expect(parseLayout(layout).time?.value).toBe(expectedTime);
});

test.each([
  ['Harbor Fuel|12 Dock Street', 'Harbor Fuel'],
  ['*** CUSTOMER COPY ***|Harbor Fuel #204', 'Harbor Fuel'],
  ['Welcome to Harbor Fuel!', 'Harbor Fuel'],
  ['open all night|^HARBOR FUEL', 'HARBOR FUEL'],
])('finds the merchant in %s', (layout, expectedMerchant) => {
  expect(parseLayout(layout).merchant?.value).toBe(expectedMerchant);
});

test.each([
  ['Pump 4|Unleaded', 'fuel'],
  ['Energy 41.2 kWh', 'fuel'],
  ['Oil change|Labor', 'maintenance'],
  ['City Parking', 'fees'],
  ['Burger|Fries', 'food'],
  ['Art gallery poster|Pumpkin candle|Satellite map', undefined],
])('infers the category of %s', (layout, expectedKind) => {
  expect(parseLayout(layout).categoryKind?.value).toBe(expectedKind);
});

test.each([
  ['Pump 2|Gallons  10.286|Price/gal  $3.499', 10.286],
  ['Regular|10.286G @ 3.499/G', 10.286],
  ['Pump  Gallons  Price|02  1.200  3.499|Fuel  4.20', 1.2],
  ['Diesel|20,12 1  1,789 EUR/1', 20.12],
  ['Diesel|25.19 L @ 142.9 p/L', 25.19],
  ['Milk 1.50 L  2.10', undefined],
])('finds the fuel volume in %s', (layout, expectedVolume) => {
  expect(parseLayout(layout).volume?.value).toBe(expectedVolume);
});

test.each([
  ['prose', 'Meet me at gate 4|Bring 2.50 for the bus'],
  ['an earnings screen', 'May 4 - May 10|Base pay  $80.00|Tips  $20.00|Total earnings  $100.00'],
])('finds nothing in %s', (_, layout) => {
  expect(parseReceipt(buildRows(layout), buildHints())).toEqual({});
});
