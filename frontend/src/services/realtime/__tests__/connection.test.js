import { startSignedIn, startOnShift } from '../../__tests__/support/scenarios.js';

const FIRST_RETRY_DELAY_MS = 2_000;

test('reports presence on connect and on each app state change', async () => {
  const harness = await startSignedIn();

  await harness.setAppState('background');

  expect(harness.server.getSocketPayloads('presence')).toEqual([
    { appState: 'active' },
    { appState: 'background' },
  ]);
});

test('a reconnect fetches an offer that was missed', async () => {
  const harness = await startOnShift();
  harness.server.disconnectSockets();
  await harness.offerTrip();

  await harness.advanceTime(FIRST_RETRY_DELAY_MS);

  expect(harness.getState().offer).toMatchObject({ id: 'T-1' });
});

test('a reconnect does not fetch a state that has not changed', async () => {
  const harness = await startOnShift();
  harness.server.disconnectSockets();
  harness.server.requests.length = 0;

  await harness.advanceTime(FIRST_RETRY_DELAY_MS);

  expect(harness.server.getRequests('GET /me/state')).toEqual([]);
});

test('a reconnect fetches the state when the presence ack is an error', async () => {
  const harness = await startOnShift();
  harness.server.disconnectSockets();
  await harness.offerTrip();
  harness.server.interceptNextPresence(() => ({ error: { code: 'service-unavailable' } }));

  await harness.advanceTime(FIRST_RETRY_DELAY_MS);

  expect(harness.getState().offer).toMatchObject({ id: 'T-1' });
});

test('a handshake with an expired token is repeated with a refreshed one', async () => {
  const harness = await startSignedIn();
  harness.server.expireAccessTokens();
  harness.server.disconnectSockets();

  await harness.advanceTime(FIRST_RETRY_DELAY_MS);
  await harness.advanceTime(2 * FIRST_RETRY_DELAY_MS);

  expect(harness.server.getSocketPayloads('presence')).toHaveLength(2);
});

test('failed attempts leave one socket after the server returns', async () => {
  const harness = await startSignedIn();
  await harness.setNetworkConnected(false);
  await harness.advanceTime(60_000);
  await harness.advanceTime(60_000);

  await harness.setNetworkConnected(true);

  expect(harness.server.getSocketCount()).toBe(1);
});

test('reports presence again when the server confirms a shift', async () => {
  const harness = await startOnShift();

  expect(harness.server.getSocketPayloads('presence')).toHaveLength(2);
});
