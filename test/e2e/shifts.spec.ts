import { buildIncome, buildShift } from '../support/builders';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const now = '2027-03-10T15:00:00-05:00';
const startAt = '2027-03-10T11:00:00-05:00';

async function submitEndShift(phone: Phone, fieldName: 'End reading' | 'Distance', text: string) {
  await phone.tapButton('End shift');
  await phone.fillField(fieldName, text);
  await phone.tapButton('End shift');
}

test('acceptance 3: a shift from 10,000 to 10,085 shows 85 mi, despite a restart', async ({ startDriver }) => {
  const { phone } = await startDriver({ now });
  await phone.tapButton('Start shift');
  await phone.fillField('Start reading', '10,000');
  await phone.tapButton('Start shift');
  await expect(phone.getByTestId('open-shift')).toBeVisible();
  await phone.restart();
  await submitEndShift(phone, 'End reading', '10,085');
  await phone.tapButton('Done');
  await phone.openTab('Shifts');

  await expect(phone.getByTestId('shift-row')).toContainText('85 mi');
});

test('acceptance 4: an end reading below the start is refused and the shift stays open', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: [buildShift({ startAt, startOdometer: 10_000 })] });
  await submitEndShift(phone, 'End reading', '9,990');
  await expect(phone.getText("The end reading can't be below the start reading of 10,000.")).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapSheetButton('Discard changes');

  await expect(phone.getByTestId('open-shift')).toBeVisible();
});

test('a refused end reading offers to fix a mistyped start', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: [buildShift({ startAt, startOdometer: 100_000 })] });
  await submitEndShift(phone, 'End reading', '10085');
  await phone.tapButton('Fix the start reading');
  await phone.fillField('Start reading', '10000');
  await phone.tapButton('End shift');

  await expect(phone.getByTestId('total-distance')).toHaveText('85 mi');
});

test('a distance over 1,000 is saved only once confirmed', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: [buildShift({ startAt, startOdometer: 10_000 })] });
  await submitEndShift(phone, 'End reading', '11001');
  await expect(phone.getSheet()).toContainText('Did you cover 1,001 mi?');
  await phone.tapSheetButton('Go back and fix it');
  await phone.tapButton('End shift');
  await phone.tapSheetButton("Yes, that's right");

  await expect(phone.getByTestId('total-distance')).toHaveText('1,001 mi');
});

test('a rider without an odometer types a distance and sees the net per mile', async ({ startDriver }) => {
  const { phone } = await startDriver({ now });
  await phone.tapButton('Start shift');
  await expect(phone.getField('Start reading')).toBeEmpty();
  await phone.tapButton('Start shift');
  await submitEndShift(phone, 'Distance', '12.5');
  await phone.fillField('Uber', '50');

  await expect(phone.getByTestId('net-per-distance')).toHaveText('$4.00');
});

test('a shift open for over 16 hours asks when the driver stopped', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: [buildShift({ startAt: '2027-03-09T17:00:00-05:00' })] });
  await phone.tapButton('When did you stop?');
  await phone.pickDate('When did you stop\\?', '2027-03-09T22:30');
  await phone.tapButton('End shift');

  await expect(phone.getByTestId('total-hours')).toHaveText('5h 30m');
});

test('two open shifts are both shown until one is deleted', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes: [buildShift({ startAt }), buildShift({ startAt })] });
  await expect(phone.getText('More than one shift is open')).toBeVisible();
  await phone.getByTestId('open-shift').last().click();
  await phone.tapButton('Delete shift');
  await phone.tapSheetButton('Delete');

  await expect(phone.getByTestId('open-shift')).toHaveCount(1);
  await expect(phone.getText('More than one shift is open')).toBeHidden();
});

test('a past shift is added on the chosen day with its income', async ({ startDriver }) => {
  const { phone } = await startDriver({ now });
  await phone.openTab('Shifts');
  await phone.tapButton('Add a past shift');
  await phone.pickDate('Started', '2027-03-01T10:00');
  await phone.fillField('Distance', '40');
  await phone.tapButton('Save');
  await phone.fillField('Uber', '90');
  await phone.tapButton('Done');

  await expect(phone.getByTestId('shift-row')).toHaveText(/Mon, Mar 1.*8h 0m.*\$90\.00.*40 mi/);
});

test('a late tip is dated on the day the night shift started', async ({ startDriver }) => {
  const shift = buildShift({ startAt: '2027-03-07T22:00:00-05:00', endAt: '2027-03-08T04:00:00-05:00' });
  const income = buildIncome(10_000, { shiftId: shift.record.id, date: shift.record.startAt });
  const { phone } = await startDriver({ now, changes: [shift, income] });
  await phone.openTab('Shifts');
  await phone.getByTestId('shift-row').click();
  await phone.tapButton('Add a tip or income');
  await expect(phone.getButton(/^Date and time: Mar 7, 2027/)).toBeVisible();
  await phone.fillField('Amount', '5');
  await phone.tapButton('Save');

  await expect(phone.getByTestId('net-profit')).toHaveText('$105.00');
});

test('a start reading below the last one asks for confirmation', async ({ startDriver }) => {
  const times = { startAt: '2026-01-05T14:00:00Z', endAt: '2026-01-05T20:00:00Z' };
  const { phone } = await startDriver({
    changes: [buildShift({ ...times, startOdometer: 11_500, endOdometer: 11_550 })],
  });
  await phone.tapButton('Start shift');
  await expect(phone.getField('Start reading')).toHaveValue('11550');
  await phone.fillField('Start reading', '1155');
  await phone.tapButton('Start shift');
  await expect(phone.getSheet()).toContainText('below the last reading, 11,550 mi');
});
