import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { listRecords } from '@/db/records';
import { findMaintenanceDetails } from '@/features/vehicles/data/maintenance-queries';
import { saveMaintenance } from '@/features/vehicles/data/maintenance-writes';

import { createAccount } from '../support/api';
import { buildChange } from '../support/builders';
import { createTestPhone, type TestPhone } from '../support/test-phone';
import { startTestServer, type TestServer } from '../support/test-server';
import { buildMaintenanceFields, buildVehicle, MAINTENANCE_ID } from '../support/vehicle-builders';

let server: TestServer;
let earlierPhone: TestPhone;
let laterPhone: TestPhone;

function saveService({ store }: TestPhone, fields: object) {
  return store.write((writer) => saveMaintenance(writer, MAINTENANCE_ID, buildMaintenanceFields(fields)));
}

async function syncPhones() {
  for (const phone of [earlierPhone, laterPhone, earlierPhone]) await phone.sync();
}

async function expectOnBothPhones(expected: { costMinor: number | null; expenseAmounts: number[] }) {
  for (const { store } of [earlierPhone, laterPhone]) {
    const details = await findMaintenanceDetails(store.db, MAINTENANCE_ID);
    const expenseAmounts = (await listRecords(store.db, 'transaction')).map((expense) => expense.amountMinor);
    expect({ costMinor: details?.record.costMinor, expenseAmounts }).toEqual(expected);
  }
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  const account = await createAccount(server.url);
  const fields = buildMaintenanceFields({ costMinor: null });
  await account.pushChanges([
    buildVehicle(),
    buildChange('maintenanceRecord', { ...fields, id: MAINTENANCE_ID, updatedAt: fields.date }),
  ]);
  earlierPhone = await createTestPhone(account, { getNow: () => new Date('2026-03-02T10:00:00Z') });
  laterPhone = await createTestPhone(account, { getNow: () => new Date('2026-03-02T11:00:00Z') });
  await syncPhones();
});

describe('a maintenance record edited on two offline phones', () => {
  it('has one expense when both add a cost', async () => {
    await saveService(earlierPhone, { costMinor: 8900 });
    await saveService(laterPhone, { costMinor: 9100 });
    await syncPhones();
    await expectOnBothPhones({ costMinor: 9100, expenseAmounts: [9100] });
  });

  it('has one expense when both add a cost after an earlier one was removed', async () => {
    await saveService(earlierPhone, { costMinor: 5000 });
    await saveService(earlierPhone, { costMinor: null });
    await syncPhones();
    await saveService(earlierPhone, { costMinor: 8900 });
    await saveService(laterPhone, { costMinor: 9100 });
    await syncPhones();
    await expectOnBothPhones({ costMinor: 9100, expenseAmounts: [9100] });
  });

  it('shows the cost that one added when the other edits the note later', async () => {
    await saveService(earlierPhone, { costMinor: 8900 });
    await saveService(laterPhone, { costMinor: null, note: 'Synthetic oil' });
    await syncPhones();
    await expectOnBothPhones({ costMinor: 8900, expenseAmounts: [8900] });
  });

  it('shows no cost when one removed it and the other edits the note later', async () => {
    await saveService(earlierPhone, { costMinor: 8900 });
    await syncPhones();
    await saveService(earlierPhone, { costMinor: null });
    await saveService(laterPhone, { costMinor: 8900, note: 'Synthetic oil' });
    await syncPhones();
    await expectOnBothPhones({ costMinor: null, expenseAmounts: [] });
  });
});
