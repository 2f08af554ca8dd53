import type { Locator } from '@playwright/test';

import { buildChange, buildExpense, buildShift } from '../support/builders';
import { createBlankJpeg } from '../support/photo-images';
import { buildDocument, buildMaintenanceFields, buildVehicle, VEHICLE_ID } from '../support/vehicle-builders';
import { expect, test } from './support/fixtures';
import { acceptNotificationPrompt, listDeliveredNotifications } from './support/notifications';
import type { Phone } from './support/phone';

const NOW = '2027-03-01T12:00:00-05:00';

function buildServiceWithExpense() {
  const expense = buildExpense(8900, { date: NOW, vehicleId: VEHICLE_ID });
  const fields = { ...buildMaintenanceFields({ date: NOW }), transactionId: expense.record.id };
  return [expense, buildChange('maintenanceRecord', fields)];
}

async function openVehicle(phone: Phone) {
  await phone.openTab('Vehicle');
  await phone.getByTestId('vehicle-card').click();
}

async function expectAccessibleScreen(phone: Phone, content: Locator) {
  await expect(content).toBeVisible();
  expect(await phone.listAccessibilityViolations()).toEqual([]);
}

test('acceptance 9: insurance expiring in 10 days with a 14-day reminder notifies and is due soon', async ({
  startDriver,
}) => {
  const { phone } = await startDriver({ now: NOW });
  await phone.openTab('Vehicle');
  await phone.tapButton('Add document');
  await phone.tapOption('Insurance');
  await phone.pickDate('Expiry date', '2027-03-11');
  await expect(phone.getField('Remind me')).toHaveValue('14');
  await phone.tapButton('Save');
  await acceptNotificationPrompt(phone);

  await expect.poll(() => listDeliveredNotifications(phone)).toMatchObject([{ title: 'Insurance expires in 10 days' }]);
  await expect(phone.getByTestId('document-row')).toContainText('Due soon · Expires in 10 days');
  await phone.openTab('Home');
  await phone.tapButton(/^Insurance.*Due soon/);
  await expect(phone.getByTestId('document-status')).toContainText('Due soon');
});

test('a new vehicle shows its typed reading in its own unit', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await phone.openTab('Vehicle');
  await phone.tapButton('Add vehicle');
  await phone.fillField('Name', 'Scooter');
  await phone.fillField('Odometer', '10 085');
  await phone.tapOption('Kilometres');
  await phone.tapButton('Save');
  await expect(phone.getByTestId('vehicle-odometer')).toHaveText('10,085 km');
});

test("a service's cost counts once in the net profit, also after an edit", async ({ startDriver }) => {
  const { phone } = await startDriver({ now: NOW, changes: [buildVehicle()] });
  await openVehicle(phone);
  await phone.tapButton('Add service');
  await phone.fillField('Service', 'Oil change');
  await phone.fillField('Cost', '89');
  await phone.tapButton('Save');
  await phone.getByTestId('maintenance-row').click();
  await phone.tapButton('Edit service');
  await phone.fillField('Cost', '95,50');
  await phone.tapButton('Save');
  await expect(phone.getByTestId('maintenance-cost')).toHaveText('$95.50');

  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await phone.openTab('Home');
  await expect(phone.getByTestId('net-profit')).toHaveText('-$95.50');
});

test('deleting a vehicle says what goes with it and keeps its expenses and shifts', async ({ startDriver }) => {
  const changes = [
    buildVehicle(),
    buildDocument({ vehicleId: VEHICLE_ID }),
    buildShift({ vehicleId: VEHICLE_ID, startAt: NOW, endAt: NOW }),
    ...buildServiceWithExpense(),
  ];
  const { phone, account } = await startDriver({ now: NOW, changes });
  await openVehicle(phone);
  await phone.tapButton('Delete vehicle');
  await expect(phone.getSheet()).toContainText('1 service, 1 document');
  await phone.tapSheetButton('Delete');

  await expect(phone.getText('No vehicles yet')).toBeVisible();
  await expect.poll(() => account.listRecords('transaction')).toMatchObject([{ amountMinor: 8900, vehicleId: null }]);
  await expect.poll(() => account.listRecords('shift')).toMatchObject([{ vehicleId: null }]);
});

test('a past-due document is valid once its expiry date is updated', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: NOW, changes: [buildDocument({ expiresAt: '2027-02-25' })] });
  await phone.openTab('Vehicle');
  await phone.tapButton(/Past due · Expired 4 days ago/);
  await phone.tapButton('Update expiry date');
  await phone.pickDate('Expiry date', '2028-02-25');
  await phone.tapButton('Save');
  await phone.tapSheetButton('Not now');
  await expect(phone.getByTestId('document-status')).toContainText('Valid');
});

test('a document expiring on the 10th is still the 10th in another time zone', async ({ startDriver, openPhone }) => {
  const { phone, account } = await startDriver({ now: NOW, timezoneId: 'Pacific/Auckland' });
  await phone.openTab('Vehicle');
  await phone.tapButton('Add document');
  await phone.pickDate('Expiry date', '2027-06-10');
  await phone.tapButton('Save');
  await expect.poll(() => account.listRecords('documentRecord')).toMatchObject([{ expiresAt: '2027-06-10' }]);

  const otherPhone = await openPhone({ account, now: NOW, timezoneId: 'Pacific/Honolulu' });
  await otherPhone.openTab('Vehicle');
  await expect(otherPhone.getByTestId('document-row')).toContainText('Expires Jun 10, 2027');
});

test('a license is saved without a vehicle by default', async ({ startDriver }) => {
  const { phone, account } = await startDriver({ now: NOW, changes: [buildVehicle()] });
  await phone.openTab('Vehicle');
  await phone.tapButton('Add document');
  await phone.tapOption('Licence');
  await phone.pickDate('Expiry date', '2030-06-10');
  await phone.tapButton('Save');
  await expect.poll(() => account.listRecords('documentRecord')).toMatchObject([{ title: 'Licence', vehicleId: null }]);
});

test('a photo added to a service shows on its detail screen', async ({ startDriver }) => {
  const { phone } = await startDriver({ now: NOW, changes: [buildVehicle(), ...buildServiceWithExpense()] });
  await openVehicle(phone);
  await phone.getByTestId('maintenance-row').click();
  await phone.tapButton('Edit service');
  await phone.pickPhoto('Choose photo', await createBlankJpeg());
  await expect(phone.getButton('Remove photo')).toBeVisible();
  await phone.tapButton('Save');
  await expect(phone.getButton('Edit service')).toBeVisible();
  await expect(phone.getButton('View photo')).toBeVisible();
});

test('the vehicle screens have no accessibility violations', async ({ startDriver }) => {
  const documents = ['2027-02-25', '2027-03-11'].map((expiresAt) =>
    buildDocument({ vehicleId: VEHICLE_ID, expiresAt }),
  );
  const { phone } = await startDriver({
    now: NOW,
    changes: [buildVehicle(), ...documents, ...buildServiceWithExpense()],
  });
  await phone.openTab('Vehicle');
  await expectAccessibleScreen(phone, phone.getByTestId('vehicle-card'));
  await phone.getByTestId('vehicle-card').click();
  await expectAccessibleScreen(phone, phone.getButton('Edit vehicle'));

  for (const [buttonName, expectedButtonName] of [
    ['Edit vehicle', 'Save'],
    ['Add service', 'Save'],
    ['Add document', 'Save'],
    [/^Oil change/, 'Edit service'],
    [/Past due/, 'Edit document'],
  ]) {
    await phone.tapButton(buttonName);
    await expectAccessibleScreen(phone, phone.getButton(expectedButtonName));
    await phone.tapButton('Back');
  }
});
