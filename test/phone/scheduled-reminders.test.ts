import { MAX_PENDING_COUNT } from '@roadtally/domain/reminders/planner';
import { formatCalendarDate } from '@roadtally/domain/time/dates';
import { addDays, lightFormat } from 'date-fns';
import { describe, expect, test, vi } from 'vitest';

import { setReminderKindEnabled } from '@/features/reminders/data/reminder-settings';

import { buildShift } from '../support/builders';
import { buildContribution, buildGoal, buildInsurance } from '../support/planning-builders';
import { openReminderHarness, type ReminderHarness } from '../support/reminder-harness';

// A Wednesday, four days before daylight saving starts.
const START = '2027-03-10T12:00';

function listDeliveriesUntil(phone: ReminderHarness, localTime: string) {
  phone.clock.now = new Date(localTime);
  return phone.listDelivered().map(({ deliveryTime, title }) => `${lightFormat(deliveryTime, 'MM-dd HH:mm')} ${title}`);
}

async function reconcileDaily(phone: ReminderHarness, dayCount: number) {
  for (let day = 0; day < dayCount; day += 1) {
    phone.clock.now = addDays(phone.clock.now, 1);
    await phone.reconcile();
  }
}

describe('document reminders', () => {
  test.each([
    ['never opened', 0],
    ['opened daily', 30],
  ])('each fires once when the app is %s', async (_label, dayCount) => {
    const phone = await openReminderHarness(START);
    await phone.saveChanges(buildInsurance('2027-03-26'));
    await reconcileDaily(phone, dayCount);
    expect(listDeliveriesUntil(phone, '2027-05-01T00:00')).toEqual([
      '03-12 09:00 Insurance expires in 14 days',
      '03-26 09:00 Insurance expires today',
    ]);
  });

  test('an overdue reminder fires at the next run, once', async () => {
    const phone = await openReminderHarness(START);
    await phone.saveChanges(buildInsurance('2027-03-20'));
    await reconcileDaily(phone, 3);
    expect(listDeliveriesUntil(phone, '2027-03-19T00:00')).toEqual(['03-10 12:00 Insurance expires in 10 days']);
  });

  test('a document that has already expired sends one notification', async () => {
    const phone = await openReminderHarness(START);
    await phone.saveChanges(buildInsurance('2027-03-01'));
    await phone.reconcile();
    expect(phone.listTitles()).toEqual(['Insurance has expired']);
  });

  test('a reminder of 0 days fires only on the expiry day', async () => {
    const phone = await openReminderHarness(START);
    await phone.saveChanges(buildInsurance('2027-03-20', { remindDaysBefore: 0 }));
    expect(listDeliveriesUntil(phone, '2027-05-01T00:00')).toEqual(['03-20 09:00 Insurance expires today']);
  });

  test('changing the expiry date replaces both reminders', async () => {
    const phone = await openReminderHarness(START);
    const insurance = buildInsurance('2027-03-26');
    await phone.saveChanges(insurance);
    await phone.store.write((writer) =>
      writer.update('documentRecord', insurance.record.id, { expiresAt: '2027-04-26' }),
    );
    await phone.reconcile();
    expect(listDeliveriesUntil(phone, '2027-05-01T00:00')).toEqual([
      '04-12 09:00 Insurance expires in 14 days',
      '04-26 09:00 Insurance expires today',
    ]);
  });

  test('moving a sent reminder to another past day does not repeat it', async () => {
    const phone = await openReminderHarness(START);
    const insurance = buildInsurance('2027-03-20');
    await phone.saveChanges(insurance);
    await phone.store.write((writer) => writer.update('documentRecord', insurance.record.id, { remindDaysBefore: 30 }));
    await phone.reconcile();
    expect(phone.listTitles()).toHaveLength(1);
  });

  test('a reminder that the system is delaying is sent at the next run, once', async () => {
    const phone = await openReminderHarness(START);
    await phone.saveChanges(buildInsurance('2027-03-20', { remindDaysBefore: 0 }));
    const deliveryTime = new Date('2027-03-20T09:45').getTime();
    phone.center.setState(({ pending }) => ({ pending: pending.map((item) => ({ ...item, deliveryTime })) }));
    phone.clock.now = new Date('2027-03-20T09:10');
    await phone.reconcile();
    expect(listDeliveriesUntil(phone, '2027-03-21T00:00')).toEqual(['03-20 09:10 Insurance expires today']);
  });
});

describe('the open-shift reminder', () => {
  test('fires after 16 elapsed hours, across a daylight-saving change', async () => {
    const phone = await openReminderHarness('2027-03-13T22:00');
    await phone.saveChanges(buildShift({ startAt: phone.clock.now.toISOString() }));
    await reconcileDaily(phone, 2);
    expect(listDeliveriesUntil(phone, '2027-03-20T00:00')).toEqual(['03-14 15:00 Your shift is still open']);
  });

  test('is scheduled again after a mistyped start is corrected', async () => {
    const phone = await openReminderHarness(START);
    const shift = buildShift({ startAt: addDays(phone.clock.now, -1).toISOString() });
    await phone.saveChanges(shift);
    await phone.store.write((writer) => writer.update('shift', shift.record.id, { startAt: writer.now.toISOString() }));
    await phone.reconcile();
    expect(listDeliveriesUntil(phone, '2027-03-20T00:00').at(-1)).toBe('03-11 04:00 Your shift is still open');
  });

  test('is canceled when the shift ends', async () => {
    const phone = await openReminderHarness(START);
    const shift = buildShift({ startAt: phone.clock.now.toISOString() });
    await phone.saveChanges(shift);
    const { id, startAt } = shift.record;
    await phone.store.write((writer) => writer.update('shift', id, { status: 'closed', endAt: startAt }));
    await phone.reconcile();
    expect(listDeliveriesUntil(phone, '2027-03-20T00:00')).toEqual([]);
  });
});

describe('the weekly goal reminder', () => {
  test('keeps coming on the chosen day and hour while the app is not opened', async () => {
    const phone = await openReminderHarness(START);
    await phone.saveChanges(buildGoal({ reminderWeekday: 7, reminderHour: 18 }));
    expect(listDeliveriesUntil(phone, '2027-03-29T00:00')).toEqual(
      ['03-14', '03-21', '03-28'].map((day) => `${day} 18:00 New tyres: 0% saved`),
    );
  });

  test('carries the current figures', async () => {
    const phone = await openReminderHarness(START);
    const goal = buildGoal({ dueDate: '2027-09-01' });
    await phone.saveChanges(goal);
    await phone.saveChanges(buildContribution(goal.record.id, 100_000));
    expect(await phone.notifications.listPending()).toMatchObject([
      { title: 'New tyres: 25% saved', body: '$1,000.00 of $4,000.00. $3,000.00 to go, due Sep 1, 2027.' },
    ]);
  });

  test('stops at the target and resumes below it', async () => {
    const phone = await openReminderHarness(START);
    const goal = buildGoal();
    await phone.saveChanges(goal);
    await phone.saveChanges(buildContribution(goal.record.id, 400_000));
    expect(await phone.notifications.listPending()).toHaveLength(0);
    await phone.saveChanges(buildContribution(goal.record.id, -1));
    expect(await phone.notifications.listPending()).toHaveLength(1);
  });

  test('is not scheduled for an archived goal', async () => {
    const phone = await openReminderHarness(START);
    await phone.saveChanges(buildGoal({ status: 'archived' }));
    expect(await phone.notifications.listPending()).toEqual([]);
  });
});

describe('the reconciler', () => {
  test('leaves unchanged notifications alone', async () => {
    const phone = await openReminderHarness(START);
    await phone.saveChanges(buildGoal({ dueDate: '2027-09-01' }), buildInsurance('2027-09-01'));
    const schedule = vi.spyOn(phone.notifications, 'schedule');
    await reconcileDaily(phone, 10);
    expect(schedule).not.toHaveBeenCalled();
  });

  test('cancels only the kind that is switched off', async () => {
    const phone = await openReminderHarness(START);
    await phone.saveChanges(buildGoal(), buildInsurance('2027-09-01'));
    await phone.store.write((writer) => setReminderKindEnabled(writer, 'document', false));
    await phone.reconcile();
    expect(await phone.notifications.listPending()).toMatchObject([{ target: { kind: 'goal' } }]);
  });

  test('delivers more reminders than the pending cap by scheduling the soonest first', async () => {
    const phone = await openReminderHarness(START);
    const expiryDates = Array.from({ length: 50 }, (_item, index) => addDays(phone.clock.now, 70 - index));
    await phone.saveChanges(buildGoal(), ...expiryDates.map((date) => buildInsurance(formatCalendarDate(date))));
    expect(await phone.notifications.listPending()).toHaveLength(MAX_PENDING_COUNT);
    await reconcileDaily(phone, 40);
    const deliveries = listDeliveriesUntil(phone, '2027-06-01T00:00');
    expect(deliveries.filter((delivery) => delivery.includes('09:00 Insurance'))).toHaveLength(100);
  });

  test('schedules nothing once sign-out has aborted the run', async () => {
    const phone = await openReminderHarness(START);
    await phone.saveChanges(buildGoal());
    await phone.notifications.cancelAll();
    await phone.reconcile(AbortSignal.abort());
    expect(await phone.notifications.listPending()).toEqual([]);
  });
});
