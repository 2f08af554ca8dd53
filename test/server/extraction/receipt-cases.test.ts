import { parseReceipt } from '@roadtally/backend/extraction/parsers/receipt';
import { createDefaultCategories, getDefaultCategoryId } from '@roadtally/domain/records/default-categories';
import { suggestCategoryId } from '@roadtally/domain/scan/suggestions';
import { expect, test } from 'vitest';

import { buildHints, buildRows } from './text-builders';

test('a prepayment with a refund gives the fuel sale', () => {
  const layout = 'PREPAY  40.00|TOTAL  40.00|CASH  40.00|10.512 GAL @ 3.099|FUEL SALE  32.58|REFUND DUE  7.42';
  expect(parseReceipt(buildRows(layout), buildHints()).amountMinor?.value).toBe(3258);
});

test.each([
  ['charging', 'Charging session|41.2 kWh'],
  ['tolls', 'Turnpike Authority|Toll plaza 4'],
  ['parking', 'City Parking|Car park B'],
] as const)('a %s receipt suggests its own category', (key, layout) => {
  const fields = parseReceipt(buildRows(`${layout}|TOTAL  12.00`), buildHints());
  expect(suggestCategoryId('receipt', fields, createDefaultCategories(String)).value).toBe(getDefaultCategoryId(key));
});
