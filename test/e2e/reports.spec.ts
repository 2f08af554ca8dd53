import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';

import { buildChange, buildExpense, buildIncome, buildShift, DOORDASH_ID, UBER_ID } from '../support/builders';
import { expect, test } from './support/fixtures';
import { printHtmlToPdf, readPageTexts, renderFirstPage } from './support/pdf';
import {
  generateReport,
  goBack,
  installCameraImage,
  openNewReport,
  openVerify,
  readPrintedHtml,
  saveSharedPdf,
  verifyImage,
  verifyTypedCode,
} from './support/reports';

const DATE = '2025-12-30T12:00:00-05:00';
const DRIVER = {
  now: '2025-12-31T20:00:00-05:00',
  changes: [
    buildIncome(12_000, { date: DATE }),
    buildIncome(4500, { date: DATE, platformId: DOORDASH_ID }),
    buildExpense(3000, { date: DATE }),
    buildShift({ startAt: DATE, endAt: '2025-12-30T16:00:00-05:00', startOdometer: 10_000, endOdometer: 10_085 }),
  ],
};

test('acceptance 10: the QR code of a monthly PDF gives Match, then Changed after an edit', async ({
  startDriver,
  browser,
}) => {
  const { phone } = await startDriver(DRIVER);
  await generateReport(phone, ['Month']);
  const { png, qrText } = await renderFirstPage(await printHtmlToPdf(browser, await readPrintedHtml(phone)));
  expect(qrText).toMatch(/^[A-Z\d]{12}$/);

  await goBack(phone, 2);
  await verifyImage(phone, png);
  await expect(phone.getText('Match')).toBeVisible();
  await expect(phone.getByTestId('snapshot-net')).toHaveText('$135.00');

  await goBack(phone, 2);
  await phone.openTab('Ledger');
  await phone.getByTestId('transaction-row').filter({ hasText: 'Uber' }).click();
  await phone.fillField('Amount', '150');
  await phone.tapButton('Save');

  await verifyImage(phone, png);
  await expect(phone.getText('Changed')).toBeVisible();
  await expect(phone.getByTestId('difference')).toHaveText(
    ['Income Then $165.00 Now $195.00', 'Net profit Then $135.00 Now $165.00'],
    { useInnerText: true },
  );
});

test('the PDF prints the totals, breakdowns, shifts, disclaimer and code', async ({ startDriver, browser }) => {
  const { phone } = await startDriver(DRIVER);
  const code = await generateReport(phone);
  const [pageText] = await readPageTexts(await printHtmlToPdf(browser, await readPrintedHtml(phone)));

  expect(pageText).toContain('Income $165.00 Expenses $30.00 Net profit $135.00');
  expect(pageText).toContain('Uber 73% $120.00 DoorDash 27% $45.00');
  expect(pageText).toContain('Fuel 100% $30.00');
  expect(pageText).toContain('Tue, Dec 30 12:00 PM – 4:00 PM Uber 10,000 – 10,085 mi 4h 0m 85 mi');
  expect(pageText).toContain('gives no financial, tax, accounting, legal or investment advice');
  expect(pageText).toContain(code);
});

test("every page of a year's PDF has the table header, whole rows and its page number", async ({
  startDriver,
  browser,
}) => {
  const platform = buildChange('platform', { name: 'Metropolitan Same-Day Medical Couriers', color: '#0E7F78' });
  const shifts = Array.from({ length: 365 }, (_, index) => {
    const start = addDays(new Date(2025, 0, 1, 9), index);
    // The platform cell of every third row wraps.
    const platformIds = index % 3 === 0 ? [UBER_ID, DOORDASH_ID, platform.record.id] : [UBER_ID];
    return buildShift({
      startAt: start.toISOString(),
      endAt: addHours(start, 4).toISOString(),
      manualDistance: 77,
      platformIds,
    });
  });
  const { phone } = await startDriver({ now: DRIVER.now, changes: [platform, ...shifts] });
  await generateReport(phone, ['Year']);
  const pageTexts = await readPageTexts(await printHtmlToPdf(browser, await readPrintedHtml(phone)));

  const rowPattern = /9:00 AM – 1:00 PM Uber(, DoorDash, Metropolitan Same- ?Day Medical Couriers)? – 4h 0m 77 mi/g;
  expect(pageTexts.flatMap((pageText) => pageText.match(rowPattern) ?? [])).toHaveLength(365);
  for (const [index, pageText] of pageTexts.entries()) {
    expect(pageText).toContain(`Page ${index + 1} of ${pageTexts.length}`);
    if (index > 0) expect(pageText).toContain('Date Time Platforms Odometer Hours Distance');
  }
});

test('a platform report counts only that platform', async ({ startDriver }) => {
  const { phone } = await startDriver(DRIVER);
  await generateReport(phone, ['DoorDash']);
  await expect(phone.getByTestId('snapshot-income')).toHaveText('$45.00');
});

test('Share gives a PDF with a readable name and the QR code of the report', async ({ startDriver }) => {
  const { phone } = await startDriver(DRIVER);
  const code = await generateReport(phone);
  const { fileName, pdf } = await saveSharedPdf(phone);
  expect(fileName).toBe('Roadtally-report-December-2025.pdf');
  expect((await renderFirstPage(pdf)).qrText).toBe(code.replaceAll(' ', ''));
});

test('a report generated offline needs connection until it has uploaded', async ({ startDriver }) => {
  const { phone, account } = await startDriver(DRIVER);
  await phone.goOffline();
  await generateReport(phone);
  await goBack(phone, 1);
  await expect(phone.getByTestId('report-row')).toContainText('Needs connection');

  await phone.goOnline();
  await expect(phone.getByTestId('report-row')).toContainText('Made Dec 31, 2025');
  const [report] = await account.listRecords('report');
  expect((await account.call('GET', `/media/${report?.id}`)).headers.get('Content-Type')).toBe('application/pdf');
});

test('a second phone shares the same PDF', async ({ startDriver, openPhone }) => {
  const { phone, account } = await startDriver(DRIVER);
  await generateReport(phone);
  const original = await saveSharedPdf(phone);
  await expect.poll(() => account.listRecords('report')).toHaveLength(1);
  const [report] = await account.listRecords('report');
  await expect.poll(async () => (await account.call('GET', `/media/${report?.id}`)).status).toBe(200);

  const secondPhone = await openPhone({ account });
  await secondPhone.openTab('More');
  await secondPhone.tapButton('Reports');
  await secondPhone.getByTestId('report-row').click();
  expect((await saveSharedPdf(secondPhone)).pdf.equals(original.pdf)).toBe(true);
});

test('the camera reads the QR code of a report', async ({ startDriver }) => {
  const { phone } = await startDriver(DRIVER);
  await generateReport(phone);
  await installCameraImage(phone, await phone.page.getByRole('img', { name: 'QR code of this report' }).screenshot());
  await goBack(phone, 2);
  await openVerify(phone);
  await phone.tapButton('Scan QR code');
  await expect(phone.getText('Match')).toBeVisible();
});

test('a code typed in lower case with dashes gives Match', async ({ startDriver }) => {
  const { phone } = await startDriver(DRIVER);
  const code = await generateReport(phone);
  await goBack(phone, 2);
  await verifyTypedCode(phone, code.toLowerCase().replaceAll(' ', '-'));
  await expect(phone.getText('Match')).toBeVisible();
});

test('an incomplete code shows an error at the field', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await verifyTypedCode(phone, '7K0M 1QX9');
  await expect(phone.getText(/^Enter all 12 letters/)).toBeVisible();
});

test('the code of a deleted report gives Unknown report without totals', async ({ startDriver }) => {
  const { phone } = await startDriver(DRIVER);
  const code = await generateReport(phone);
  await phone.tapButton('Delete report');
  await phone.tapSheetButton('Delete');
  await expect(phone.getText('No reports yet')).toBeVisible();
  await goBack(phone, 1);
  await verifyTypedCode(phone, code);
  await expect(phone.getText('Unknown report')).toBeVisible();
  await expect(phone.getByTestId('report-card')).toBeHidden();
});

test('verification needs connection and succeeds on retry', async ({ startDriver }) => {
  const { phone } = await startDriver(DRIVER);
  await generateReport(phone);
  await phone.goOffline();
  await phone.tapButton('Verify');
  await expect(phone.page.getByRole('heading', { name: 'Needs connection' })).toBeVisible();
  await phone.goOnline();
  await phone.tapButton('Try again');
  await expect(phone.getText('Match')).toBeVisible();
});

test('the report screens have no accessibility violations', async ({ startDriver }) => {
  const { phone } = await startDriver(DRIVER);
  async function expectAccessibleScreen(visibleText: string) {
    await expect(phone.getText(visibleText)).toBeVisible();
    expect(await phone.listAccessibilityViolations()).toEqual([]);
  }

  await openNewReport(phone);
  await expectAccessibleScreen('Generate PDF');
  await phone.tapButton('Generate PDF');
  await expectAccessibleScreen('Share');
  await phone.tapButton('Verify');
  await expectAccessibleScreen('Match');
  await goBack(phone, 2);
  await expectAccessibleScreen('New report');
  await goBack(phone, 1);
  await openVerify(phone);
  await expectAccessibleScreen('Report code');
  await phone.tapButton('Scan QR code');
  await expectAccessibleScreen('Choose image');
});
