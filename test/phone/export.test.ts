import { ENTITIES } from '@roadtally/domain/records/entities';
import type { Change } from '@roadtally/domain/sync/protocol';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { type ExportKind, writeExportFile } from '@/features/settings/data/export-files';

import {
  buildExpense,
  buildIncome,
  buildOnboardingChanges,
  buildShift,
  DOORDASH_ID,
  UBER_ID,
} from '../support/builders';
import { createMemoryDirectory, insertChanges, openTestStore } from '../support/test-phone';
import { buildVehicle, VEHICLE_ID } from '../support/vehicle-builders';

const NOW = new Date('2027-03-20T23:30:00-04:00');
const SETTINGS = { locale: 'en-US', currency: 'USD', distanceUnit: 'mi' } as const;
const DELETED_EXPENSE = buildExpense(100, { deletedAt: NOW.toISOString() });
const NIGHT_SHIFT = buildShift({
  startAt: '2027-03-13T22:00:00-05:00',
  endAt: '2027-03-14T04:00:00-04:00',
  startOdometer: 10_000.1,
  endOdometer: 10_085.4,
  vehicleId: VEHICLE_ID,
  platformIds: [UBER_ID, DOORDASH_ID],
});

async function exportText(kind: ExportKind, changes: Change[], settings = {}) {
  const store = await openTestStore({ getNow: () => NOW });
  const directory = createMemoryDirectory();
  await insertChanges(store, [...buildOnboardingChanges(crypto.randomUUID()), buildVehicle(), ...changes]);
  const { fileName, mime } = await writeExportFile({ store, directory }, kind, { ...SETTINGS, ...settings });
  return ((await directory.getFormFile(fileName, mime)) as Blob).text();
}

async function exportRows(kind: ExportKind, changes: Change[], settings = {}) {
  return Papa.parse<Record<string, string>>(await exportText(kind, changes, settings), { header: true }).data;
}

describe('the transactions CSV', () => {
  it('has the local date and the names of linked records', async () => {
    const expense = buildExpense(3050, {
      date: '2027-01-31T23:30:00-05:00',
      vehicleId: VEHICLE_ID,
      note: "O'Neil 50% ⛽",
    });
    expect(await exportRows('transactions', [expense])).toEqual([
      {
        Date: '2027-01-31',
        Time: '23:30',
        Type: 'expense',
        Amount: '-30.50',
        Currency: 'USD',
        Platform: '',
        Category: 'Fuel',
        Vehicle: 'Prius',
        Note: "O'Neil 50% ⛽",
        Source: 'manual',
        'Shift ID': '',
        ID: expense.record.id,
      },
    ]);
  });

  it('marks a numeric note as text', async () => {
    expect(await exportRows('transactions', [buildExpense(100, { note: '007' })])).toMatchObject([{ Note: "'007" }]);
  });

  it('lists the oldest transaction first', async () => {
    const changes = [
      buildExpense(3000, { date: '2027-03-02T12:00:00Z' }),
      buildIncome(12_000, { date: '2027-03-01T12:00:00Z' }),
    ];
    expect(await exportRows('transactions', changes)).toMatchObject([{ Amount: '120.00' }, { Amount: '-30.00' }]);
  });

  it('omits deleted transactions', async () => {
    expect(await exportRows('transactions', [DELETED_EXPENSE])).toEqual([]);
  });
});

describe('the shifts CSV', () => {
  it('has the elapsed hours, distance and money of a shift', async () => {
    const shiftId = NIGHT_SHIFT.record.id;
    const changes = [NIGHT_SHIFT, buildIncome(2000, { shiftId }), buildExpense(3000, { shiftId })];
    expect(await exportRows('shifts', changes)).toMatchObject([
      {
        'Start date': '2027-03-13',
        'End time': '04:00',
        Hours: '5.00',
        'Distance (mi)': '85.30',
        Vehicle: 'Prius',
        Platforms: 'Uber, DoorDash',
        Net: '-10.00',
      },
    ]);
  });

  it('converts the distance to the display unit and keeps the readings', async () => {
    expect(await exportRows('shifts', [NIGHT_SHIFT], { distanceUnit: 'km' })).toMatchObject([
      { 'Distance (km)': '137.28', 'End reading': '10085.40', 'Reading unit': 'mi' },
    ]);
  });

  it('leaves an unknown distance empty', async () => {
    expect(await exportRows('shifts', [buildShift()])).toMatchObject([{ 'Distance (mi)': '' }]);
  });
});

describe('the JSON export', () => {
  it('has a list for every entity', async () => {
    expect(Object.keys(JSON.parse(await exportText('records', [])).records)).toEqual(ENTITIES);
  });

  it('has live records as they are stored', async () => {
    const income = buildIncome(12_000, { note: '=1+1' });
    const { records } = JSON.parse(await exportText('records', [income, DELETED_EXPENSE, NIGHT_SHIFT]));
    expect([records.transaction, records.shift]).toEqual([[income.record], [NIGHT_SHIFT.record]]);
  });
});

describe('writeExportFile', () => {
  it('replaces only the previous export of the same kind', async () => {
    const directory = createMemoryDirectory();
    for (const fileName of ['photo.jpg', 'roadtally-shifts-2027-01-01.csv']) await directory.writeFile(fileName, 'old');
    await writeExportFile({ store: await openTestStore({ getNow: () => NOW }), directory }, 'shifts', SETTINGS);
    expect(await directory.listFileNames()).toEqual(['photo.jpg', 'roadtally-shifts-2027-03-20.csv']);
  });
});
