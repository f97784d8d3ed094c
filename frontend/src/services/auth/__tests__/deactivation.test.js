import { startOnShift } from '../../__tests__/support/scenarios.js';

const DAY_MS = 24 * 60 * 60_000;

function expectDeactivatedPhone({ device, getAuth, getState }) {
  expect(getAuth()).toEqual({ status: 'signedOut', signOutReason: 'inactive' });
  expect(getState().shift).toBeNull();
  expect(device.location.isStarted()).toBe(false);
  expect(device.notifications.isShiftNotificationShown()).toBe(false);
  expect(device.secureStore.entries.size).toBe(0);
}

async function startDeactivatedWithUnsentFix() {
  const harness = await startOnShift();
  await harness.setAppState('background');
  harness.server.account.driver.status = 'deactivated';
  await harness.emitSample();
  return harness;
}

test('account-inactive during a background upload ends the session', async () => {
  expectDeactivatedPhone(await startDeactivatedWithUnsentFix());
});

test('account-inactive from the token refresh ends the session', async () => {
  const harness = await startOnShift();
  harness.server.expireAccessTokens();
  harness.server.refuseNextRequest('POST /auth/refresh', 403, 'account-inactive');

  await harness.emitSample();

  expectDeactivatedPhone(harness);
});

test('the account:inactive socket event ends the session', async () => {
  const harness = await startOnShift();

  await harness.runAction(harness.server.deactivateDriver);

  expectDeactivatedPhone(harness);
});

test('account-inactive in the socket handshake ends the session', async () => {
  const harness = await startOnShift();
  harness.server.disconnectSockets();
  harness.server.deactivateDriver();

  await harness.advanceTime(2_000);

  expectDeactivatedPhone(harness);
});

test('the inactive reason survives a restart', async () => {
  const harness = await startDeactivatedWithUnsentFix();

  await harness.startApp();

  expectDeactivatedPhone(harness);
});

test.each([
  [29, 1],
  [31, 0],
])('a reactivation after %i days uploads %i unsent fixes', async (dayCount, expectedFixCount) => {
  const harness = await startDeactivatedWithUnsentFix();
  harness.advanceClock(dayCount * DAY_MS);
  harness.server.account.driver.status = 'active';
  await harness.startApp();

  await harness.signIn();

  expect(harness.server.account.fixes).toHaveLength(expectedFixCount);
});
