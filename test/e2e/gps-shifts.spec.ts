import { expect, test } from './support/fixtures';
import { isTracking, requestGpsShift, setLocationAccess, simulateDrive, startGpsShift } from './support/location';
import type { Phone } from './support/phone';

const WHILE_USING_TITLE = 'Location works only while the app is open';

/** Installs a controllable clock at the real time, because the server dates Pro's expiry by its own. */
function createOptions() {
  return { now: new Date(), settings: { distanceUnit: 'km' } } as const;
}

function getRouteImage(phone: Phone) {
  return phone.page.getByRole('img', { name: 'Map of your route' });
}

async function endShiftAndOpenDetail(phone: Phone) {
  await phone.tapButton('End shift');
  await expect(phone.getField('Distance')).toBeVisible();
  await phone.tapButton('End shift');
  await phone.tapButton('Done');
  await phone.openTab('Shifts');
  await phone.getByTestId('shift-row').click();
}

test('acceptance 6: a GPS shift records travel with its screen closed and across a restart', async ({
  startDriver,
}) => {
  const { phone } = await startDriver({ now: new Date() });
  await startGpsShift(phone);
  await phone.openTab('More');
  await simulateDrive(phone, { toMinute: 5 });
  await phone.restart();
  await phone.openTab('More');
  await simulateDrive(phone, { fromMinute: 5, toMinute: 10 });
  await phone.openTab('Home');
  await endShiftAndOpenDetail(phone);

  await expect(phone.getByTestId('total-distance')).toHaveText('5.6 mi');
  await expect(getRouteImage(phone).locator('polyline')).toBeVisible();
  await expect.poll(() => isTracking(phone)).toBe(false);
});

test('the open shift shows live distance and hands its route to the map', async ({ startDriver, serverUrl }) => {
  const { phone } = await startDriver(createOptions());
  await phone.page.goto(`${serverUrl}?map=list`);
  await startGpsShift(phone);
  await phone.getByTestId('open-shift').click();
  await simulateDrive(phone, { toMinute: 10 });

  await expect(phone.getByTestId('live-distance')).toHaveText('9 km');
  await expect(phone.getByTestId('route-points').locator('li')).toHaveCount(301);
});

test('tracking resumes when the app reopens after the system stopped it', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await startGpsShift(phone);
  await phone.page.evaluate(() => window.locationSimulator.state.setState({ isUpdating: false }));
  await phone.restart();

  await expect.poll(() => isTracking(phone)).toBe(true);
});

test('refusing "Always" explains why and offers the odometer', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await setLocationAccess(phone, 'whileUsing');
  await requestGpsShift(phone);
  await expect(phone.getSheet()).toContainText(WHILE_USING_TITLE);
  await phone.tapSheetButton('Use odometer instead');

  await expect(phone.getField('Start reading')).toBeVisible();
  expect(await isTracking(phone)).toBe(false);
});

test('access reduced during a shift leads to the odometer and keeps the distance', async ({ startDriver }) => {
  const { phone } = await startDriver(createOptions());
  await startGpsShift(phone);
  await simulateDrive(phone, { toMinute: 10 });
  await setLocationAccess(phone, 'whileUsing');
  await expect(phone.getText(WHILE_USING_TITLE)).toBeVisible();
  await phone.tapButton('Use odometer instead');
  await phone.fillField('Odometer now', '500');
  await phone.tapButton('Stop GPS and switch');
  await phone.tapButton('End shift');
  await phone.fillField('End reading', '520');

  await expect(phone.getText('This shift: 29 km')).toBeVisible();
  await expect.poll(() => isTracking(phone)).toBe(false);
});

test('the open shift says so only while no usable fix is arriving', async ({ startDriver }) => {
  const { phone } = await startDriver(createOptions());
  await startGpsShift(phone);
  await expect(phone.getByTestId('live-distance')).toHaveText('–');
  await phone.page.clock.fastForward('02:00');
  await expect(phone.getText('No usable GPS signal')).toBeVisible();
  await simulateDrive(phone, { toMinute: 1 });

  await expect(phone.getText('No usable GPS signal')).toBeHidden();
});

test('a shift keeps recording and syncs after Pro lapses', async ({ startDriver }) => {
  const { phone, account } = await startDriver(createOptions());
  await startGpsShift(phone);
  await phone.useDevPanel((panel) => panel.getByLabel('Pro', { exact: true }).uncheck());
  await phone.openTab('More');
  await phone.tapButton(/^Subscription/);
  await expect(phone.getByTestId('plan-name')).toHaveText('Free');
  await phone.restart();
  await simulateDrive(phone, { toMinute: 10 });
  await endShiftAndOpenDetail(phone);

  await expect(phone.getByTestId('total-distance')).toHaveText('9 km');
  await expect.poll(() => account.listRecords('shiftRoute')).toHaveLength(1);
});

test('a shift ended on a second phone gets its distance from the first', async ({ startDriver, openPhone }) => {
  const { phone, account } = await startDriver(createOptions());
  await startGpsShift(phone);
  await expect.poll(() => account.listRecords('shift')).toHaveLength(1);
  await simulateDrive(phone, { toMinute: 10 });
  const secondPhone = await openPhone({ account, now: new Date(Date.now() + 20 * 60_000) });
  await expect(secondPhone.getText("This phone isn't recording")).toBeVisible();
  await endShiftAndOpenDetail(secondPhone);
  await expect.poll(() => account.listRecords('shift')).toMatchObject([{ status: 'closed' }]);
  await phone.requestSync();
  await expect.poll(() => account.listRecords('shiftRoute')).toHaveLength(1);
  await secondPhone.requestSync();

  await expect(secondPhone.getByTestId('total-distance')).toHaveText('9 km');
  await expect.poll(() => isTracking(phone)).toBe(false);
});

test('deleting the open shift stops tracking', async ({ startDriver }) => {
  const { phone } = await startDriver();
  await startGpsShift(phone);
  await phone.getByTestId('open-shift').click();
  await phone.tapButton('Delete shift');
  await phone.tapSheetButton('Delete');

  await expect.poll(() => isTracking(phone)).toBe(false);
});

test('signing out stops tracking, and signing in resumes it with the distance so far', async ({ startDriver }) => {
  const { phone, account } = await startDriver(createOptions());
  await startGpsShift(phone);
  await simulateDrive(phone, { toMinute: 10 });
  await phone.openTab('More');
  await phone.tapButton(/^Sign out/);
  await phone.tapSheetButton('Sign out');
  await expect.poll(() => isTracking(phone)).toBe(false);
  await phone.signIn(account);

  await expect(phone.getByTestId('live-distance')).toHaveText('9 km');
  await expect.poll(() => isTracking(phone)).toBe(true);
});

test('the shift and Pro screens have no serious accessibility violations', async ({ startDriver }) => {
  const { phone } = await startDriver(createOptions());
  await phone.tapButton('Start shift');
  await expect(phone.getField('Start reading')).toBeVisible();
  expect(await phone.listAccessibilityViolations()).toEqual([]);
  await phone.tapButton('Back');
  await startGpsShift(phone);
  await simulateDrive(phone, { toMinute: 2 });
  await endShiftAndOpenDetail(phone);
  await expect(getRouteImage(phone)).toBeVisible();
  expect(await phone.listAccessibilityViolations()).toEqual([]);
  await phone.tapButton('Back');
  await phone.openTab('More');
  await phone.tapButton(/^Subscription/);
  await expect(phone.getByTestId('plan-name')).toBeVisible();
  expect(await phone.listAccessibilityViolations()).toEqual([]);
});
