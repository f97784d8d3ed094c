import { FRESH_INSTALL_PERMISSIONS } from '../../dev/fakes/fakePermissions.js';
import { advanceTime, MINUTE_MS, SECOND_MS, server, START_TIME_MS } from './support/environment.js';
import { startOnShift, startSignedIn, startSignedOut } from './support/scenarios.js';
import { findText, moveAppToBackground, pressButton, signIn } from './support/screenSteps.js';
import { listFixTimesMs } from './support/serverRecords.js';

const SHIFT_NOTIFICATION = { body: 'On shift – location is being shared with dispatch' };

async function listFixOffsetsSeconds(driver) {
  return (await listFixTimesMs(driver)).map((timeMs) => (timeMs - START_TIME_MS) / SECOND_MS);
}

test('check 1: signing in on a fresh install shows Offline, no trips and no notification', async () => {
  const { driver, phone } = await startSignedOut({ permissions: FRESH_INSTALL_PERMISSIONS });

  await signIn(driver);

  expect(await findText('Offline')).toBeOnTheScreen();
  expect(await findText('No trips assigned. Stay online to receive trips.')).toBeOnTheScreen();
  expect(phone.device.notifications.getShownNotifications()).toEqual([]);
});

test('check 2: no fix is recorded in 5 minutes off shift, even from a stray sample', async () => {
  const { driver, phone } = await startSignedIn();

  await phone.device.location.deliverSamples([{ timestampMs: Date.now() }]);
  await advanceTime(5 * MINUTE_MS);

  expect(phone.device.location.getStartCount()).toBe(0);
  expect(phone.getSyncStatus()).toMatchObject({ waitingCount: 0, failedCount: 0 });
  expect(await listFixTimesMs(driver)).toEqual([]);
});

test('check 3: GO ONLINE shows the status and the notification, and sends a fix every 60 s', async () => {
  const { driver, phone } = await startSignedIn();

  await pressButton('GO ONLINE');

  expect(await findText('Online–Available')).toBeOnTheScreen();
  expect(phone.device.notifications.getShownNotifications()).toMatchObject([SHIFT_NOTIFICATION]);

  await advanceTime(4 * MINUTE_MS);

  expect(await listFixOffsetsSeconds(driver)).toEqual([5, 65, 125, 185]);
});

test('check 4: fixes keep arriving and the notification remains in the background', async () => {
  const { driver, phone } = await startOnShift();

  await moveAppToBackground(phone);
  await advanceTime(3 * MINUTE_MS, { areTimersFrozen: true });

  expect(await listFixOffsetsSeconds(driver)).toEqual([5, 65, 125]);
  expect(phone.device.notifications.getShownNotifications()).toMatchObject([SHIFT_NOTIFICATION]);
});

describe('a location permission that is revoked during a shift', () => {
  async function startWithRevokedPermission() {
    const scenario = await startOnShift();
    await advanceTime(10 * SECOND_MS);
    scenario.phone.device.permissions.setState({ foreground: 'denied', background: 'denied' });
    // One heartbeat interval, which is too short for the server to infer the status from missing fixes.
    await advanceTime(MINUTE_MS);
    return scenario;
  }

  test('shows the banner and reaches dispatch as degraded', async () => {
    const { driver } = await startWithRevokedPermission();

    expect(await findText('Location off – dispatch cannot see you')).toBeOnTheScreen();
    expect(await server.dispatch.getDriver(driver.id)).toMatchObject({ trackingStatus: 'degraded' });
  });

  test('reaches dispatch as ok once it is granted again', async () => {
    const { driver, phone } = await startWithRevokedPermission();

    phone.device.permissions.setState({ foreground: 'granted', background: 'granted' });
    await advanceTime(MINUTE_MS);

    expect(await server.dispatch.getDriver(driver.id)).toMatchObject({ trackingStatus: 'ok' });
  });
});
