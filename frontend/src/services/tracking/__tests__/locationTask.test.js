import { formatTimestamp, START_TIME_MS } from '../../__tests__/support/builders.js';
import { startOnShift, startSignedIn, startSignedOut } from '../../__tests__/support/scenarios.js';

const NOW = formatTimestamp(START_TIME_MS);
const RUNNING = { isStarted: true, isNotificationShown: true };
const STOPPED = { isStarted: false, isNotificationShown: false };

function getTaskState({ device }) {
  return {
    isStarted: device.location.isStarted(),
    isNotificationShown: device.notifications.isShiftNotificationShown(),
  };
}

async function startWithShiftFromOtherPhone() {
  const harness = await startSignedOut();
  harness.server.account.startShift({ id: 'shift-1', startedAt: NOW });
  await harness.signIn();
  return harness;
}

test('signing in starts neither the task nor the notification', async () => {
  expect(getTaskState(await startSignedIn())).toEqual(STOPPED);
});

test('going online starts the task and the notification', async () => {
  expect(getTaskState(await startOnShift())).toEqual(RUNNING);
});

test('going offline stops the task and the notification', async () => {
  const harness = await startOnShift();

  await harness.goOffline();

  expect(getTaskState(harness)).toEqual(STOPPED);
});

test('going offline stops the task even when storage fails', async () => {
  const harness = await startOnShift();
  harness.device.storage.setCallInterceptor(() => Promise.reject(new Error('The database is full')));

  await expect(harness.goOffline()).rejects.toMatchObject({ code: 'storage-failed' });
  await harness.advanceTime(60_000);

  expect(getTaskState(harness)).toEqual(STOPPED);
});

test('a sample delivered after going offline is not recorded', async () => {
  const harness = await startOnShift();
  await harness.goOffline();

  await harness.device.location.deliverSamples([{}]);

  expect(harness.server.account.fixes).toEqual([]);
  expect(harness.services.tracking.lastPosition.getSnapshot()).toBeNull();
});

test('a task that runs without a shift stores and sends nothing, and stops itself', async () => {
  const harness = await startSignedIn({ appState: 'background' });
  await harness.device.location.startUpdates();
  const initialByteCount = harness.device.storage.getWrittenByteCount();
  harness.server.requests.length = 0;

  await harness.emitSample();

  expect(harness.device.storage.getWrittenByteCount()).toBe(initialByteCount);
  expect(harness.server.requests).toEqual([]);
  expect(getTaskState(harness)).toEqual(STOPPED);
});

test('tracking stops when dispatch ends the shift', async () => {
  const harness = await startOnShift();
  harness.server.account.endShift({ id: 'end-1', endedAt: NOW }, harness.getState().shift.id);

  await harness.emitSample();

  expect(getTaskState(harness)).toEqual(STOPPED);
});

test('opening the app after a force-stop resumes tracking with a notice', async () => {
  const harness = await startOnShift();
  await harness.device.location.stopUpdates();
  await harness.device.notifications.hideShiftNotification();

  await harness.startApp();

  expect(getTaskState(harness)).toEqual(RUNNING);
  expect(harness.getTracking().wasResumed).toBe(true);
});

test.each([
  [600_000, 2],
  [30_000, 1],
])('foregrounding with a fix %i ms old makes %i starts in all', async (fixAgeMs, expectedStartCount) => {
  const harness = await startOnShift();
  await harness.emitSample();
  await harness.setAppState('background');
  harness.advanceClock(fixAgeMs);

  await harness.setAppState('active');

  expect(harness.device.location.getStartCount()).toBe(expectedStartCount);
  expect(harness.server.account.shifts).toHaveLength(1);
});

test('a task that delivers nothing while the app stays in the foreground is started again', async () => {
  const harness = await startOnShift();

  await harness.advanceTime(180_000);

  expect(harness.device.location.getStartCount()).toBe(2);
});

test('a dismissed notification returns at the next heartbeat, also without a network', async () => {
  const harness = await startSignedIn();
  await harness.setNetworkConnected(false);
  await harness.goOnline();
  await harness.device.notifications.hideShiftNotification();

  await harness.advanceTime(15_000);

  expect(getTaskState(harness)).toEqual(RUNNING);
});

test('a task that fails to start shows as location off', async () => {
  const harness = await startSignedIn();
  jest.spyOn(harness.device.location, 'startUpdates').mockRejectedValue(new Error('Service start refused'));

  await harness.goOnline();

  expect(harness.getTracking()).toMatchObject({ isTracking: false, isLocationOff: true });
});

test('a shift opened on another phone is shown as location off and not tracked', async () => {
  const harness = await startWithShiftFromOtherPhone();

  expect(harness.getTracking().isLocationOff).toBe(true);
  expect(getTaskState(harness)).toEqual(STOPPED);
});

test('going online takes over a shift opened on another phone', async () => {
  const harness = await startWithShiftFromOtherPhone();

  await harness.goOnline();
  await harness.emitSample();

  expect(harness.server.account.fixes).toMatchObject([{ shiftId: 'shift-1' }]);
});

test('a start that began in the background is repeated in the foreground', async () => {
  const harness = await startSignedIn({ appState: 'background' });
  const { location, appState } = harness.device;
  const { startUpdates } = location;
  jest.spyOn(location, 'startUpdates').mockImplementationOnce(async () => {
    await startUpdates();
    appState.setState('active');
  });

  await harness.goOnline();

  expect(location.getStartCount()).toBe(2);
});
