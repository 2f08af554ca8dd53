import { buildIncome, buildShift } from '../support/builders';
import { expect, test } from './support/fixtures';

const now = '2027-01-13T15:00:00-05:00';

test('the amount is focused and the last platform is preselected', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await phone.addTransaction('income', '10', 'DoorDash');
  await phone.tapButton('Add income');
  await expect(phone.getField('Amount')).toBeFocused();
  await expect(phone.getOption('DoorDash')).toBeChecked();
});

test('a new transaction links to the open shift', async ({ startDriver }) => {
  const shift = buildShift();
  const { phone, account } = await startDriver({ changes: [shift] });
  await phone.addTransaction('expense', '10');
  await expect.poll(() => account.listRecords('transaction')).toMatchObject([{ shiftId: shift.record.id }]);
});

test('an ambiguous amount gets a message at the field and keeps its text', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await phone.tapButton('Add income');
  await phone.fillField('Amount', '1.234');
  await phone.tapButton('Save');
  await expect(phone.page.getByRole('alert')).toContainText('USD has 2 decimals');
  await expect(phone.getField('Amount')).toHaveValue('1.234');
});

test('a date more than a day ahead is refused', async ({ startDriver }) => {
  const { phone } = await startDriver({ now });
  await phone.tapButton('Add income');
  await phone.fillField('Amount', '5');
  await phone.pickDate('Date and time', '2027-01-15T09:00');
  await phone.tapButton('Save');
  await expect(phone.getText("The date can't be more than a day ahead.").first()).toBeInViewport();
});

test('tapping Save twice creates one record', async ({ startDriver }) => {
  const { phone } = await startDriver({ now });
  await phone.tapButton('Add income');
  await phone.fillField('Amount', '25');
  await phone.getButton('Save').evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await phone.openTab('Ledger');
  await expect(phone.getByTestId('sum-income')).toHaveText('$25.00');
});

test('leaving with changes asks first', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await phone.tapButton('Add expense');
  await phone.fillField('Amount', '7');
  await phone.tapButton('Back');
  await phone.tapSheetButton('Keep editing');
  await expect(phone.getField('Amount')).toHaveValue('7');

  await phone.tapButton('Back');
  await phone.tapSheetButton('Discard changes');
  await expect(phone.getText('No records yet')).toBeVisible();
});

test('editing the note of an old income keeps its date', async ({ startDriver }) => {
  const date = '2026-06-01T03:04:05.678Z';
  const { phone, account } = await startDriver({ now, changes: [buildIncome(1000, { date })] });
  await phone.openTab('Ledger');
  await phone.getByTestId('transaction-row').click();
  await phone.fillField('Note', '<b>x</b> 🚗');
  await phone.tapButton('Save');

  await expect(phone.getByTestId('transaction-row')).toContainText('<b>x</b> 🚗');
  await expect.poll(() => account.listRecords('transaction')).toMatchObject([{ date, note: '<b>x</b> 🚗' }]);
});

test('deleting asks first and then removes the record', async ({ startDriver }) => {
  const { phone, account } = await startDriver({ changes: [buildIncome(1000)] });
  await phone.openTab('Ledger');
  await phone.getByTestId('transaction-row').click();
  await phone.tapButton('Delete');
  await phone.tapSheetButton('Delete');

  await expect(phone.getText('No records yet')).toBeVisible();
  await expect.poll(() => account.listRecords('transaction')).toEqual([]);
});

test('yen are entered and shown without decimals', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, locale: 'ja-JP', settings: { currency: 'JPY' } });
  await phone.addTransaction('income', '12,500');
  await expect(phone.getByTestId('net-profit')).toHaveText('￥12,500');
});

test('an expense dated before the open shift is not linked to it', async ({ startDriver }) => {
  const { phone, account } = await startDriver({ now, changes: [buildShift({ startAt: now })] });
  await phone.tapButton('Add expense');
  await expect(phone.getButton('Shift: Open shift')).toBeVisible();
  await phone.fillField('Amount', '150');
  await phone.pickDate('Date and time', '2027-01-01T09:00');
  await phone.tapButton('Save');
  await expect.poll(() => account.listRecords('transaction')).toMatchObject([{ shiftId: null }]);
});
