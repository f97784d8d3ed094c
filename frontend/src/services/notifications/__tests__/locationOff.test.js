import { formatTimestamp, START_TIME_MS } from '../../__tests__/support/builders.js';
import { startOnShift } from '../../__tests__/support/scenarios.js';

const HEARTBEAT_INTERVAL_MS = 60_000;

const getShownIds = ({ device }) => device.notifications.getShownNotifications().map(({ id }) => id);

const disableLocationServices = ({ device }) => device.permissions.setState({ areServicesEnabled: false });

function endShiftAsDispatch({ server, getState }) {
  server.account.endShift({ id: 'end-1', endedAt: formatTimestamp(START_TIME_MS) }, getState().shift.id);
}

/** No timer fires on Android in the background, so only the socket and the location task run any code. */
async function advanceBackgroundTime(harness) {
  harness.advanceClock(HEARTBEAT_INTERVAL_MS);
  await harness.runAction(harness.server.sendPing);
  await harness.emitSample();
}

async function startInterruptedInBackground(interruptTracking) {
  const harness = await startOnShift();
  await harness.setAppState('background');
  interruptTracking(harness);
  await advanceBackgroundTime(harness);
  return harness;
}

test.each([
  ['dispatch ends the shift', endShiftAsDispatch],
  ['the account is deactivated', ({ server }) => server.deactivateDriver()],
  ['the auth session is revoked', ({ server }) => server.revokeSession()],
  ['location services are disabled', disableLocationServices],
])('notifies in the background when %s', async (_description, interruptTracking) => {
  const harness = await startInterruptedInBackground(interruptTracking);

  expect(getShownIds(harness)).toContain('location-off');
});

test('location services that are disabled in the background are reported as degraded', async () => {
  const { server } = await startInterruptedInBackground(disableLocationServices);

  expect(server.account.heartbeats.at(-1).status).toBe('degraded');
});

test('the notification clears when location is shared again', async () => {
  const harness = await startInterruptedInBackground(disableLocationServices);
  harness.device.permissions.setState({ areServicesEnabled: true });

  await advanceBackgroundTime(harness);

  expect(getShownIds(harness)).not.toContain('location-off');
});

test('going offline does not notify', async () => {
  const harness = await startOnShift();

  await harness.goOffline();

  expect(getShownIds(harness)).toEqual([]);
});
