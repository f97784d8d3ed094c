import { formatTimestamp, START_TIME_MS } from '../../__tests__/support/builders.js';
import { startSignedIn } from '../../__tests__/support/scenarios.js';

const HOUR_MS = 60 * 60_000;

/** A whole shift is queued while another phone has one open, so its start, fix and end all fail. */
async function startWithRefusedShift() {
  const harness = await startSignedIn();
  await harness.setNetworkConnected(false);
  await harness.goOnline();
  await harness.emitSample();
  harness.advanceClock(HOUR_MS);
  await harness.goOffline();
  harness.advanceClock(HOUR_MS);
  harness.server.refuseNextRequest('POST /shifts', 409, 'shift-already-open');
  await harness.setNetworkConnected(true);
  return harness;
}

function retryUpdateOfType(harness, type) {
  const { key } = harness.getPendingUpdates().find((update) => update.type === type);
  return harness.runAction(({ sync }) => sync.retryUpdate(key));
}

test.each(['shift_start', 'fixes', 'shift_end'])('a retry of %s sends the whole shift', async (type) => {
  const harness = await startWithRefusedShift();

  await retryUpdateOfType(harness, type);

  expect(harness.server.account).toMatchObject({
    shifts: [{ endedAt: formatTimestamp(START_TIME_MS + HOUR_MS) }],
    fixes: [{ at: formatTimestamp(START_TIME_MS) }],
  });
});

test('a retry of an earlier shift does not stop tracking on the current one', async () => {
  const harness = await startWithRefusedShift();
  await harness.setNetworkConnected(false);
  await harness.goOnline();

  await retryUpdateOfType(harness, 'shift_start');

  expect(harness.getTracking().isTracking).toBe(true);
});

test('a retry of a shift start does not start tracking', async () => {
  const harness = await startSignedIn();
  harness.server.refuseNextRequest('POST /shifts', 409, 'shift-already-open');
  await harness.goOnline();

  await retryUpdateOfType(harness, 'shift_start');

  expect(harness.getTracking()).toMatchObject({ isTracking: false, isLocationOff: true });
});
