import { formatTimestamp, START_TIME_MS } from '../../__tests__/support/builders.js';
import { startOnTrip, startSignedIn, startWithOffer } from '../../__tests__/support/scenarios.js';

test('a shift worked without a network reaches the server with its own times', async () => {
  const harness = await startSignedIn();
  await harness.setNetworkConnected(false);
  await harness.goOnline();
  harness.advanceClock(60_000);
  await harness.goOffline();
  harness.advanceClock(60_000);

  await harness.setNetworkConnected(true);

  expect(harness.server.account.shifts).toMatchObject([
    { startedAt: formatTimestamp(START_TIME_MS), endedAt: formatTimestamp(START_TIME_MS + 60_000) },
  ]);
});

test('a second offline shift keeps tracking while the first one is uploaded', async () => {
  const harness = await startSignedIn();
  await harness.setNetworkConnected(false);
  await harness.goOnline();
  await harness.goOffline();
  await harness.goOnline();

  await harness.setNetworkConnected(true);

  expect(harness.server.account.shifts).toHaveLength(2);
  expect(harness.getTracking().isTracking).toBe(true);
});

test('a double tap on GO ONLINE starts one shift', async () => {
  const harness = await startSignedIn();

  await Promise.all([harness.goOnline(), harness.goOnline()]);

  expect(harness.server.getRequests('POST /shifts')).toHaveLength(1);
});

test('the driver stays offline when the shift cannot be stored', async () => {
  const harness = await startSignedIn();
  harness.device.storage.failNextCall('setItem');

  await expect(harness.goOnline()).rejects.toMatchObject({ code: 'storage-failed' });

  expect(harness.getState().availability).toBe('offline');
});

test("shift-already-open shows the server's shift without tracking it", async () => {
  const harness = await startSignedIn();
  harness.server.account.startShift({ id: 'shift-1', startedAt: formatTimestamp(START_TIME_MS) });

  await harness.goOnline();

  expect(harness.getState().shift.id).toBe('shift-1');
  expect(harness.getTracking()).toMatchObject({ isTracking: false, isLocationOff: true });
});

test('going offline during a trip is refused and tracking continues', async () => {
  const harness = await startOnTrip();

  await expect(harness.goOffline()).rejects.toMatchObject({ code: 'trip-in-progress' });

  expect(harness.getTracking().isTracking).toBe(true);
});

test('going offline declines an open offer', async () => {
  const harness = await startWithOffer();

  await harness.goOffline();

  expect(harness.server.account.trips).toMatchObject([{ status: 'declined', declineReason: 'shift_ending' }]);
});
