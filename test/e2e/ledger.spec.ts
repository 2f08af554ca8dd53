import { buildExpense, buildIncome, DOORDASH_ID } from '../support/builders';
import { expect, test } from './support/fixtures';

const now = '2027-01-13T15:00:00-05:00';
const changes = [
  buildIncome(12_000, { date: '2027-01-13T11:00:00-05:00' }),
  buildExpense(3000, { date: '2027-01-13T10:00:00-05:00', note: 'Shell on Main' }),
  buildIncome(4500, { date: '2027-01-12T23:30:00-05:00', platformId: DOORDASH_ID }),
  buildIncome(800, { date: '2026-12-31T23:30:00-05:00' }),
];

test("rows are grouped by local day with each day's net", async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes });
  await phone.openTab('Ledger');
  await expect(phone.getByTestId('day-header')).toHaveText([
    'TodayNet $90.00',
    'YesterdayNet $45.00',
    'Thu, Dec 31, 2026Net $8.00',
  ]);
});

test('each filter narrows the rows and their totals', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes });
  await phone.openTab('Ledger');
  for (const [filter, option, expectedNet] of [
    ['Type', 'Income', '$173.00'],
    ['Platform', 'DoorDash', '$45.00'],
    ['Category', 'Fuel', '-$30.00'],
  ]) {
    await phone.tapButton(filter);
    await phone.tapOption(option);
    await expect(phone.getByTestId('sum-net')).toHaveText(expectedNet);
    await phone.tapButton('Clear filters');
  }
  await phone.tapButton('All time');
  await phone.tapSheetButton('Show this period');
  await expect(phone.getByTestId('sum-net')).toHaveText('$135.00');
  await expect(phone.getByTestId('transaction-row')).toHaveCount(3);
});

test('search matches notes in any letter case', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes });
  await phone.openTab('Ledger');
  await phone.fillField('Search notes', 'SHELL');
  await expect(phone.getByTestId('transaction-row')).toHaveText([/Shell on Main/]);
});

test('swiping a row left deletes it after confirmation', async ({ startDriver }) => {
  const { phone } = await startDriver({ now, changes });
  await phone.openTab('Ledger');
  const row = (await phone.getByTestId('transaction-row').filter({ hasText: 'Fuel' }).boundingBox())!;
  await phone.page.mouse.move(300, row.y + 25);
  await phone.page.mouse.down();
  await phone.page.mouse.move(100, row.y + 25, { steps: 10 });
  await phone.page.mouse.up();
  await phone.tapSheetButton('Delete');
  await expect(phone.getByTestId('sum-expenses')).toHaveText('$0.00');
});

test('scrolling reaches the oldest of 300 rows without rendering them all', async ({ startDriver }) => {
  const manyChanges = Array.from({ length: 300 }, (_, index) =>
    buildIncome(100, { date: new Date(Date.parse(now) - index * 3_600_000).toISOString(), note: `Trip ${index + 1}` }),
  );
  const { phone } = await startDriver({ now, changes: manyChanges });
  await phone.openTab('Ledger');
  await phone.getByTestId('transaction-row').first().hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 20_000);
    await expect(phone.getText(/Trip 300$/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  // The list unmounts distant rows in batches after the scroll ends.
  await expect.poll(() => phone.getByTestId('transaction-row').count()).toBeLessThan(80);
});
