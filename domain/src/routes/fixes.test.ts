import { expect, test } from 'vitest';

import { getSignalStatus } from './fixes';

test.each([
  [null, 60_000, 'searching'],
  [null, 61_000, 'lost'],
  [100_000, 160_000, 'receiving'],
  [100_000, 161_000, 'lost'],
])('with the last fix at %s ms, the signal at %i ms is %s', (lastFixTime, nowTime, expectedStatus) => {
  expect(getSignalStatus(lastFixTime, new Date(0).toISOString(), new Date(nowTime))).toBe(expectedStatus);
});
