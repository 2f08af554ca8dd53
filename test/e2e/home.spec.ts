import { buildExpense, buildIncome, buildShift, DOORDASH_ID } from '../support/builders';
import { expect, test } from './support/fixtures';

const now = '2027-01-13T15:00:00-05:00';

test('acceptance 2: income of 120.00 and fuel of 30.00 give a net profit of 90.00 for the day', async ({
  startDriver,
}) => {
  const { phone } = await startDriver({ now });
  await phone.addTransaction('income', '120.00');
  await phone.addTransaction('expense', '30.00');
  await phone.tapOption('Day');

  await expect(phone.getByTestId('net-profit')).toHaveText('$90.00');
  await expect(phone.getButton('Uber, $120.00')).toBeVisible();
  await expect(phone.getButton('Fuel, $30.00')).toBeVisible();
});

test('acceptance 11: an expense added in airplane mode appears locally and syncs when back online', async ({
  startDriver,
}) => {
  const { phone, account } = await startDriver({ now });
  await phone.page.context().setOffline(true);
  await phone.addTransaction('expense', '18.50');
  await expect(phone.getByTestId('total-expenses')).toHaveText('$18.50');
  await expect(phone.getButton('1 to sync')).toBeVisible();
  expect(await account.listRecords('transaction')).toEqual([]);

  await phone.page.context().setOffline(false);
  await expect(phone.getButton('Synced')).toBeVisible();
  expect(await account.listRecords('transaction')).toMatchObject([{ type: 'expense', amountMinor: 1850 }]);
});

test('the app reopens with its unsynced records while the server is unreachable', async ({ startDriver }) => {
  const { phone } = await startDriver({ now });
  await phone.goOffline();
  await phone.addTransaction('income', '42');
  await phone.restart();
  await expect(phone.getByTestId('net-profit')).toHaveText('$42.00');
});

test('a second phone shows the same totals', async ({ startDriver, openPhone }) => {
  const { phone, account } = await startDriver({ now });
  await phone.addTransaction('income', '120');
  await phone.addTransaction('expense', '30');
  await expect.poll(() => account.listRecords('transaction')).toHaveLength(2);

  const secondPhone = await openPhone({ account, now });
  await expect(secondPhone.getByTestId('net-profit')).toHaveText('$90.00');
});

test('the previous week shows its own distance, hours and rates', async ({ startDriver }) => {
  const shift = buildShift({
    startAt: '2027-01-10T19:00:00-05:00',
    endAt: '2027-01-10T23:00:00-05:00',
    manualDistance: 50,
  });
  const { phone } = await startDriver({
    now,
    changes: [
      shift,
      buildIncome(10_000, { date: '2027-01-10T23:59:00-05:00' }),
      buildIncome(700, { date: '2027-01-11T00:00:00-05:00' }),
    ],
  });
  await expect(phone.getByTestId('net-profit')).toHaveText('$7.00');

  await phone.tapButton('Previous week');
  await expect(phone.getByTestId('total-distance')).toHaveText('50 mi');
  await expect(phone.getByTestId('total-hours')).toHaveText('4h 0m');
  await expect(phone.getByTestId('net-per-hour')).toHaveText('$25.00');
  await expect(phone.getByTestId('net-per-distance')).toHaveText('$2.00');
});

test('the day view moves to the new day at midnight', async ({ startDriver }) => {
  const { phone } = await startDriver({
    now: '2027-01-13T23:50:00-05:00',
    changes: [buildIncome(5000, { date: now })],
  });
  await phone.tapOption('Day');
  await expect(phone.getByTestId('net-profit')).toHaveText('$50.00');
  await phone.page.clock.fastForward('15:00');
  await expect(phone.getByTestId('net-profit')).toHaveText('$0.00');
});

test("a platform leads to the Ledger filtered to that platform and Home's period", async ({ startDriver }) => {
  const changes = [
    buildIncome(1000, { date: now }),
    buildIncome(2000, { date: now, platformId: DOORDASH_ID }),
    buildIncome(4000, { date: '2026-12-01T12:00:00Z', platformId: DOORDASH_ID }),
    buildExpense(500, { date: now }),
  ];
  const { phone } = await startDriver({ now, changes });
  await phone.tapButton('DoorDash, $20.00');
  await expect(phone.getByTestId('transaction-row')).toHaveText([/DoorDash.*\$20\.00/]);
});

test('on a tablet the tabs become a sidebar', async ({ startDriver }) => {
  const { phone } = await startDriver({ viewport: { width: 1024, height: 768 } });
  const tab = await phone.page.getByRole('tab', { name: 'More' }).boundingBox();
  const figure = await phone.getByTestId('net-profit').boundingBox();
  expect(tab!.x + tab!.width).toBeLessThan(figure!.x);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Home, the Ledger and the editor have no serious accessibility violation in ${colorScheme} mode`, async ({
    startDriver,
  }) => {
    const { phone } = await startDriver({ now, changes: 'demo', colorScheme });
    expect(await phone.listAccessibilityViolations()).toEqual([]);
    await phone.openTab('Ledger');
    await expect(phone.getByTestId('transaction-row').first()).toBeVisible();
    expect(await phone.listAccessibilityViolations()).toEqual([]);
    await phone.getByTestId('transaction-row').first().click();
    await expect(phone.getField('Amount')).toBeVisible();
    expect(await phone.listAccessibilityViolations()).toEqual([]);
  });
}

test('a crash in one screen shows a way back', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, expectedErrors: /Simulated crash/ });
  // Only the editor formats a time of day, so only its render fails.
  await phone.page.evaluate(() => {
    const getUtcTime = Date.UTC;
    Date.UTC = (...parts: Parameters<typeof Date.UTC>) => {
      if (parts[3]) throw new Error('Simulated crash');
      return getUtcTime(...parts);
    };
  });
  await phone.tapButton('Add income');
  await expect(phone.getText('This screen stopped working')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getText('No records yet')).toBeVisible();
});
