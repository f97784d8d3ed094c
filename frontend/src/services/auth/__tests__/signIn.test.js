import { PASSWORD } from '../../__tests__/support/builders.js';
import { startOnTrip, startSignedIn, startSignedOut } from '../../__tests__/support/scenarios.js';

test('signing in loads the driver', async () => {
  const harness = await startSignedIn();

  expect(harness.getAuth().status).toBe('signedIn');
  expect(harness.getDriver()).toMatchObject({ id: 'D-1' });
});

test('accepts a username with surrounding spaces', async () => {
  const harness = await startSignedOut();

  await harness.signIn(' maria ');

  expect(harness.getAuth().status).toBe('signedIn');
});

test('rejects a wrong password with invalid-credentials', async () => {
  const { services } = await startSignedOut();

  const signIn = services.auth.signIn({ username: 'maria', password: 'wrong' });

  await expect(signIn).rejects.toMatchObject({ code: 'invalid-credentials' });
});

test('rejects a deactivated account with account-inactive', async () => {
  const harness = await startSignedOut();
  harness.server.deactivateDriver();

  await expect(harness.signIn()).rejects.toMatchObject({ code: 'account-inactive' });
});

test('keeps no tokens when the driver cannot be loaded', async () => {
  const harness = await startSignedOut();
  harness.server.dropNextRequest('GET /me');

  await expect(harness.signIn()).rejects.toMatchObject({ code: 'network-unavailable' });

  expect(harness.device.secureStore.entries.size).toBe(0);
});

test('keeps the tokens in the secure store only', async () => {
  const { device } = await startSignedIn();

  expect([...device.secureStore.entries.values()].join()).toContain('D-1:1:0');
  expect([...device.storage.entries.values()].join()).not.toContain('D-1:1:0');
});

test('a fresh install removes tokens that survived the uninstall', async () => {
  const harness = await startSignedIn();
  harness.device.storage.entries.clear();

  await harness.startApp();

  expect(harness.getAuth()).toEqual({ status: 'signedOut', signOutReason: null });
  expect(harness.device.secureStore.entries.size).toBe(0);
});

test('a cold start without a network shows the stored driver, shift and trip', async () => {
  const harness = await startOnTrip();
  await harness.setNetworkConnected(false);

  await harness.startApp();

  expect(harness.getDriver()).toMatchObject({ id: 'D-1' });
  expect(harness.getState()).toMatchObject({ availability: 'on_trip', activeTrip: { id: 'T-1' } });
});

test('a secure store read error at start-up keeps the driver signed in', async () => {
  const harness = await startSignedIn();
  harness.device.secureStore.failNextCall('getItem');

  await harness.startApp();

  expect(harness.getAuth().status).toBe('signedIn');
});

test('the next cycle repeats a start-up that could not read storage', async () => {
  const harness = await startOnTrip();
  harness.device.storage.failNextCall('getAllKeys');
  await harness.startApp();

  await harness.advanceTime(1_000);

  expect(harness.getAuth().status).toBe('signedIn');
  expect(harness.getTracking().isTracking).toBe(true);
});

test('sends a reset code without the spaces that were typed in it', async () => {
  const { services, server } = await startSignedOut();

  await services.auth.confirmPasswordReset({ username: 'maria ', code: ' 123 456', newPassword: PASSWORD });

  expect(server.requests.at(-1).body).toEqual({ username: 'maria', code: '123456', newPassword: PASSWORD });
});
