import { startOnShift, startSignedIn } from '../../__tests__/support/scenarios.js';

test.each([
  [true, 59_000, 0],
  [true, 60_000, 1],
  [false, 14_000, 0],
  [false, 15_000, 1],
])('with socket %s, %i ms after a heartbeat sends %i more', async (hasSocket, elapsedMs, expectedCount) => {
  const harness = await startOnShift();
  harness.server.setSocketsEnabled(hasSocket);
  harness.server.account.heartbeats.length = 0;

  await harness.advanceTime(elapsedMs);

  expect(harness.server.account.heartbeats).toHaveLength(expectedCount);
});

test('sends no request off shift', async () => {
  const harness = await startSignedIn();
  harness.server.requests.length = 0;

  await harness.advanceTime(300_000);

  expect(harness.server.requests).toEqual([]);
});

test('a heartbeat without a network is not queued', async () => {
  const harness = await startOnShift();
  await harness.setNetworkConnected(false);

  await harness.advanceTime(60_000);

  expect(harness.getPendingUpdates()).toEqual([]);
});

test('a lost degraded heartbeat is followed by another after 15 s', async () => {
  const harness = await startOnShift();
  harness.device.permissions.setState({ background: 'denied' });
  harness.server.dropNextRequest('POST /heartbeat');
  await harness.advanceTime(60_000);

  await harness.advanceTime(15_000);

  expect(harness.server.account.heartbeats.map(({ status }) => status)).toEqual(['ok', 'degraded']);
});
