import { startOnShift, startSignedOut } from '../../__tests__/support/scenarios.js';

const isOffline = ({ services }) => services.connectivity.store.getSnapshot().isOffline;

async function startAfterUnansweredSignIn() {
  const harness = await startSignedOut();
  harness.server.dropNextRequest('POST /auth/login');
  await expect(harness.signIn()).rejects.toMatchObject({ code: 'network-unavailable' });
  return harness;
}

test('is offline when the phone reports no network', async () => {
  expect(isOffline(await startSignedOut({ isConnected: false }))).toBe(true);
});

test('is offline after a request without a response', async () => {
  expect(isOffline(await startAfterUnansweredSignIn())).toBe(true);
});

test('the interval probes an unreachable server while signed out', async () => {
  const harness = await startAfterUnansweredSignIn();
  harness.advanceClock(5_000);

  await harness.runAction(() => jest.advanceTimersByTime(5_000));

  expect(isOffline(harness)).toBe(false);
});

test('a response ends the offline state although the phone still reports no network', async () => {
  const harness = await startOnShift();
  await harness.setNetworkConnected(false);
  harness.server.setReachable(true);

  await harness.emitSample();

  expect(isOffline(harness)).toBe(false);
});

test('a probe ends the offline state while signed out, although the phone still reports no network', async () => {
  const harness = await startSignedOut();
  await harness.setNetworkConnected(false);
  harness.server.setReachable(true);

  await harness.advanceTime(5_000);

  expect(isOffline(harness)).toBe(false);
});
