import { expect, test } from 'vitest';

import { estimateLineCount } from './line-count';

test.each([
  ['empty text', '', 1],
  ['words that fit', 'Uber, Lyft', 1],
  ['words that each need their own line', 'Metropolitan Metropolitan Metropolitan', 3],
  ['wide characters without spaces', '配'.repeat(20), 3],
])('counts the lines of %s in a 100 px cell', (_description, text, expectedLineCount) => {
  expect(estimateLineCount(text, 100)).toBe(expectedLineCount);
});
