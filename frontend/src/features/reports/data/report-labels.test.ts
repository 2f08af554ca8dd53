import { expect, test } from 'vitest';

import { createFormat } from '@/i18n/format';

import { formatDifference, formatReportPeriod, formatSnapshotValue, getSharedFileName } from './report-labels';

const format = createFormat('en-US', { currency: 'USD', distanceUnit: 'mi' });
const MARCH = { periodStart: '2025-03-01', periodEnd: '2025-03-31' };

test('the shared file is named after the period', () => {
  expect(getSharedFileName({ ...MARCH, scope: { kind: 'all' } }, format)).toBe('Roadtally-report-March-2025.pdf');
});

test('the shared file name keeps only the letters and digits of the scope name', () => {
  const scope = { kind: 'vehicle', id: 'vehicle-id', name: '../Škoda: #2?' } as const;
  expect(getSharedFileName({ ...MARCH, scope }, format)).toBe('Roadtally-report-March-2025-Škoda-2.pdf');
});

test('the shared file name fits in 255 bytes', () => {
  const scope = { kind: 'vehicle', id: 'vehicle-id', name: '車'.repeat(80) } as const;
  expect(new TextEncoder().encode(getSharedFileName({ ...MARCH, scope }, format)).length).toBeLessThanOrEqual(255);
});

test('dates that are not a calendar period are formatted as a range', () => {
  expect(formatReportPeriod({ ...MARCH, periodEnd: '2025-03-10' }, format)).toBe('Mar 1, 2025 – Mar 10, 2025');
});

test('snapshot miles are converted to the display unit', () => {
  const metricFormat = createFormat('en-US', { currency: 'USD', distanceUnit: 'km' });
  expect(formatSnapshotValue('miles', 100, metricFormat)).toBe('160.9 km');
});

test('two distances that round to the same text get more decimals', () => {
  expect(formatDifference({ field: 'miles', stored: 85, current: 85.02 }, format)).toEqual({
    stored: '85 mi',
    current: '85.02 mi',
  });
});
