import type { Change } from '@roadtally/domain/sync/protocol';

import { buildChange, buildExpense, buildShift } from '../support/builders';
import { createBlankJpeg } from '../support/photo-images';
import { buildMaintenanceFields, buildVehicle } from '../support/vehicle-builders';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

function buildEdit({ entity, record }: Change, fields: object) {
  return { entity, record: { ...record, ...fields, updatedAt: new Date().toISOString() } } as Change;
}

async function openExpense(phone: Phone) {
  await phone.openTab('Ledger');
  await phone.getByTestId('transaction-row').click();
  await expect(phone.getField('Amount')).toBeVisible();
}

test("an open editor saves its own edit together with another phone's", async ({ startDriver, openPhone }) => {
  const { phone, account } = await startDriver({ changes: [buildExpense(3000)] });
  const secondPhone = await openPhone({ account });
  await openExpense(phone);
  await phone.fillField('Note', 'Shell');

  await openExpense(secondPhone);
  await secondPhone.fillField('Amount', '45');
  await secondPhone.fillField('Note', 'Esso');
  await secondPhone.pickPhoto('Choose photo', await createBlankJpeg());
  await expect(secondPhone.getButton('Remove photo')).toBeVisible();
  await secondPhone.tapButton('Save');
  await expect.poll(() => account.listRecords('attachment')).toHaveLength(1);
  await phone.requestSync();
  await expect(phone.getButton('Remove photo')).toBeVisible();
  await phone.tapButton('Save');

  await expect
    .poll(() => account.listRecords('transaction'))
    .toMatchObject([{ note: 'Shell', amountMinor: 4500, attachmentId: expect.any(String) }]);
});

test('an open service editor keeps a cost that another phone added', async ({ startDriver }) => {
  const service = buildChange(
    'maintenanceRecord',
    buildMaintenanceFields({ costMinor: null, date: '2026-06-01T12:00:00.000Z' }),
  );
  const { phone, account } = await startDriver({ changes: [buildVehicle(), service] });
  await phone.openTab('Vehicle');
  await phone.getByTestId('vehicle-card').click();
  await phone.getByTestId('maintenance-row').click();
  await phone.tapButton('Edit service');
  await phone.fillField('Note', 'Synthetic');

  const expense = buildExpense(48_000);
  await account.pushChanges([expense, buildEdit(service, { costMinor: 48_000, transactionId: expense.record.id })]);
  await phone.requestSync();
  await expect(phone.getField('Cost')).toHaveValue('480.00');
  await phone.tapButton('Save');

  await expect.poll(() => account.listRecords('maintenanceRecord')).toMatchObject([{ note: 'Synthetic' }]);
  expect(await account.listRecords('transaction')).toMatchObject([{ amountMinor: 48_000 }]);
});

test("another phone's edit does not make leaving ask first", async ({ startDriver }) => {
  const expense = buildExpense(3000);
  const { phone, account } = await startDriver({ changes: [expense] });
  await openExpense(phone);
  await account.pushChanges([buildEdit(expense, { amountMinor: 4500 })]);
  await phone.requestSync();
  await expect(phone.getField('Amount')).toHaveValue('45.00');

  await phone.tapButton('Back');

  await expect(phone.getByTestId('sum-expenses')).toHaveText('$45.00');
});

test("leaving with changes still asks after another phone's edit", async ({ startDriver }) => {
  const expense = buildExpense(3000);
  const { phone, account } = await startDriver({ changes: [expense] });
  await openExpense(phone);
  await phone.fillField('Note', 'Shell');
  await account.pushChanges([buildEdit(expense, { amountMinor: 4500 })]);
  await phone.requestSync();
  await expect(phone.getField('Amount')).toHaveValue('45.00');

  await phone.tapButton('Back');

  await expect(phone.getButton('Keep editing')).toBeVisible();
});

test('End shift uses a start reading that another phone corrected', async ({ startDriver }) => {
  const shift = buildShift({ startOdometer: 100_000 });
  const { phone, account } = await startDriver({ changes: [shift] });
  const error = phone.getText(/^The end reading can't be below/);
  await phone.tapButton('End shift');
  await phone.fillField('End reading', '10085');
  await phone.tapButton('End shift');
  await expect(error).toBeVisible();

  await account.pushChanges([buildEdit(shift, { startOdometer: 10_000 })]);
  await phone.requestSync();
  await expect(error).toBeHidden();
  await phone.tapButton('End shift');

  await expect(phone.getByTestId('total-distance')).toHaveText('85 mi');
});
