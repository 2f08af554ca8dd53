import { expect, test } from 'vitest';

import { classifyLocationAccess } from './location';

const FULL_ACCESS = {
  isServiceEnabled: true,
  foreground: { granted: true, android: { accuracy: 'fine' } },
  background: { granted: true },
} as const;

test.each([
  ['granted', {}],
  ['granted', { foreground: { granted: true, ios: { scope: 'always', accuracy: 'full' } } }],
  ['servicesOff', { isServiceEnabled: false }],
  ['denied', { foreground: { granted: false } }],
  ['approximate', { foreground: { granted: true, android: { accuracy: 'coarse' } } }],
  ['approximate', { foreground: { granted: true, ios: { scope: 'always', accuracy: 'reduced' } } }],
  ['whileUsing', { background: { granted: false } }],
] as const)('reports %s for %j', (expectedAccess, overrides) => {
  expect(classifyLocationAccess({ ...FULL_ACCESS, ...overrides })).toBe(expectedAccess);
});
