import type { ReportScope } from '@roadtally/domain/records/reports';
import type { Change } from '@roadtally/domain/sync/protocol';
import { getPeriod } from '@roadtally/domain/time/periods';
import { describe, expect, test } from 'vitest';

import { listRecords } from '@/db/records';
import { uploads } from '@/db/schema/local';
import { generateReport } from '@/features/reports/data/generate-report';
import { readReportContent } from '@/features/reports/data/report-content';
import { hasCompletedFirstPull } from '@/sync/pull';

import { buildChange, buildExpense, buildIncome, buildShift } from '../support/builders';
import { createReportEnvironment } from '../support/report-environment';
import { insertChanges, openTestStore } from '../support/test-phone';

const MID_MARCH = '2025-03-15T16:00:00.000Z';
const MARCH = { period: getPeriod('month', new Date(MID_MARCH)), scope: { kind: 'all' } } as const;
const YEAR = { ...MARCH, period: getPeriod('year', new Date(MID_MARCH)) };
const SHIFT_TIMES = { startAt: MID_MARCH, endAt: '2025-03-15T20:00:00.000Z' };

async function createEnvironment(changes: Change[] = []) {
  const store = await openTestStore();
  await insertChanges(store, changes);
  await store.write((writer) => hasCompletedFirstPull.write(writer, true));
  return createReportEnvironment(store);
}

async function generateHtml(changes: Change[], scope: ReportScope = { kind: 'all' }) {
  const environment = await createEnvironment(changes);
  await generateReport(environment, { ...MARCH, scope });
  return environment.printedHtml.join('');
}

describe('generateReport', () => {
  test('stores the totals of the period', async () => {
    const environment = await createEnvironment([
      buildIncome(12_000, { date: MID_MARCH }),
      buildIncome(999, { date: '2025-04-15T16:00:00.000Z' }),
      buildExpense(3000, { date: MID_MARCH }),
      buildShift({ ...SHIFT_TIMES, startOdometer: 10_000, endOdometer: 10_085 }),
    ]);
    const { snapshot } = await generateReport(environment, MARCH);
    expect(snapshot).toEqual({ income: 12_000, expense: 3000, net: 9000, miles: 85, shiftCount: 1, txCount: 2 });
  });

  test('stores the local dates, the time zone and the exact bounds', async () => {
    expect(await generateReport(await createEnvironment(), MARCH)).toMatchObject({
      periodStart: '2025-03-01',
      periodEnd: '2025-03-31',
      timeZone: 'America/New_York',
      startAt: '2025-03-01T05:00:00.000Z',
      endAt: '2025-04-01T04:00:00.000Z',
    });
  });

  test('queues the upload of the PDF', async () => {
    const environment = await createEnvironment();
    const { id } = await generateReport(environment, MARCH);
    expect(await environment.store.db.select().from(uploads)).toMatchObject([{ entity: 'report', id }]);
  });

  test('rejects before the first pull has completed', async () => {
    const environment = createReportEnvironment(await openTestStore());
    await expect(generateReport(environment, MARCH)).rejects.toThrow('first pull');
  });

  test('saves no record when printing fails', async () => {
    const environment = await createEnvironment();
    const printer = { printToFile: () => Promise.reject(new Error('Printing failed')) };
    await expect(generateReport({ ...environment, printer }, MARCH)).rejects.toThrow('Printing failed');
    expect(await listRecords(environment.store.db, 'report')).toEqual([]);
  });

  test('removes the file when saving the record fails', async () => {
    const environment = await createEnvironment();
    await expect(generateReport({ ...environment, createId: () => 'invalid-id' }, MARCH)).rejects.toThrow();
    expect(await environment.directory.listFileNames()).toEqual([]);
  });
});

test('readReportContent does not see a write that is requested during the read', async () => {
  const { store } = await createEnvironment([buildIncome(12_000, { date: MID_MARCH })]);
  const [{ totals, months }] = await Promise.all([
    readReportContent(store, YEAR),
    insertChanges(store, [buildIncome(500, { date: MID_MARCH })]),
  ]);
  expect([totals.incomeMinor, months[2]?.sums.incomeMinor]).toEqual([12_000, 12_000]);
});

describe('report HTML', () => {
  test('escapes platform, category and vehicle names', async () => {
    const name = '<b>x</b>';
    const platform = buildChange('platform', { name, color: '#000000' });
    const category = buildChange('category', { name, kind: 'other' });
    const vehicle = buildChange('vehicle', { name, odometerUnit: 'mi' });
    const vehicleId = vehicle.record.id;
    const html = await generateHtml(
      [
        platform,
        category,
        vehicle,
        buildIncome(100, { date: MID_MARCH, vehicleId, platformId: platform.record.id }),
        buildExpense(100, { date: MID_MARCH, vehicleId, categoryId: category.record.id }),
        buildShift({ ...SHIFT_TIMES, vehicleId, platformIds: [platform.record.id] }),
      ],
      { kind: 'vehicle', id: vehicleId, name },
    );
    expect(html).toContain('&#60;b&#62;x&#60;/b&#62;');
    expect(html).not.toContain('<b>');
  });

  test('says what a platform scope leaves out', async () => {
    const platform = buildChange('platform', { name: 'Lyft', color: '#000000' });
    const html = await generateHtml([platform], { kind: 'platform', id: platform.record.id, name: 'Lyft' });
    expect(html).toMatch(/Includes income recorded for Lyft.*left out of net profit/);
  });

  test('prints an unknown distance as a dash', async () => {
    expect(await generateHtml([buildShift(SHIFT_TIMES)])).toMatch(/<dt>Distance<\/dt>\s*<dd>–<\/dd>/);
  });

  test('says that each table of an empty period has no records', async () => {
    expect(await generateHtml([])).toMatch(
      /No income in this report.*No expenses in this report.*No shifts in this report/s,
    );
  });
});
