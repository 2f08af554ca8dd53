import { expect, test } from 'vitest';

import { getRegionalDefaults } from './regional-defaults';

test.each([
  ['en-US', 'USD', 'mi'],
  ['en-GB', 'GBP', 'mi'],
  ['de-DE', 'EUR', 'km'],
  ['de', 'EUR', 'km'],
  ['ja', 'JPY', 'km'],
  ['zh-Hant-HK', 'HKD', 'km'],
])('%s suggests %s and %s', (languageTag, currency, distanceUnit) => {
  expect(getRegionalDefaults({ languageTag, regionCode: null })).toMatchObject({ currency, distanceUnit });
});

test("the phone's region takes precedence over its language", () => {
  expect(getRegionalDefaults({ languageTag: 'en-US', regionCode: 'IN' })).toMatchObject({
    currency: 'INR',
    distanceUnit: 'km',
  });
});
