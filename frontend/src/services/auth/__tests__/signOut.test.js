import { startOnShift, startOnTrip, startSignedIn } from '../../__tests__/support/scenarios.js';

async function startSignedOutWithUnsentShift() {
  const harness = await startSignedIn();
  await harness.setNetworkConnected(false);
  await harness.goOnline();
  await harness.emitSample();
  await harness.goOffline();
  await harness.signOut();
  await harness.setNetworkConnected(true);
  return harness;
}

test('signing out revokes the auth session on the server', async () => {
  const harness = await startSignedIn();

  await harness.signOut();

  expect(harness.server.hasSession()).toBe(false);
});

test('signing out stops the location task', async () => {
  const harness = await startOnShift();

  await harness.signOut();

  expect(harness.device.location.isStarted()).toBe(false);
});

test('signing out closes the socket', async () => {
  const harness = await startSignedIn();

  await harness.signOut();

  expect(harness.server.getSocketCount()).toBe(0);
});

test('signing out removes the tokens', async () => {
  const harness = await startSignedIn();

  await harness.signOut();

  expect(harness.device.secureStore.entries.size).toBe(0);
});

test('signing out leaves no trips, positions or messages on the phone', async () => {
  const harness = await startOnTrip();
  await harness.emitSample();
  await harness.sendMessage('Running late');

  await harness.signOut();

  expect([...harness.device.storage.entries.keys()].sort()).toEqual(['auth', 'deactivations']);
});

test("unsent items are not sent with the next driver's token", async () => {
  const harness = await startSignedOutWithUnsentShift();

  await harness.signIn('devon');

  const requests = harness.server.requests.filter(({ accessToken }) => accessToken?.startsWith('D-2:'));
  expect(new Set(requests.map(({ route }) => route))).toEqual(new Set(['GET /me', 'GET /me/state']));
  expect(harness.getSyncStatus().waitingCount).toBe(0);
});

test('unsent items are sent when their driver signs in again', async () => {
  const harness = await startSignedOutWithUnsentShift();
  await harness.signIn('devon');
  await harness.signOut();

  await harness.signIn('maria');

  expect(harness.server.account.shifts).toMatchObject([{ endedAt: expect.any(String) }]);
  expect(harness.server.account.fixes).toHaveLength(1);
});

test("a response that arrives after sign-out does not reach the next driver's state", async () => {
  const harness = await startOnTrip();
  const releaseResponse = harness.server.holdNextResponse('POST /trips/{id}/events');
  await harness.recordEvent('arrived');
  await harness.signOut();
  await harness.signIn('devon');

  await harness.runAction(releaseResponse);

  expect(harness.getState()).toMatchObject({ shift: null, activeTrip: null });
});

test("a refresh that finishes after sign-out does not replace the next driver's tokens", async () => {
  const harness = await startSignedIn();
  harness.server.expireAccessTokens();
  const releaseResponse = harness.server.holdNextResponse('POST /auth/refresh');
  await harness.goOnline();
  await harness.signOut();
  await harness.signIn('devon');

  await harness.runAction(releaseResponse);

  expect(JSON.parse(harness.device.secureStore.entries.get('tokens')).driverId).toBe('D-2');
});

test('a late account-inactive does not sign out the next driver', async () => {
  const harness = await startSignedIn();
  harness.server.account.driver.status = 'deactivated';
  const releaseResponse = harness.server.holdNextResponse('POST /shifts');
  await harness.goOnline();
  await harness.signOut();
  await harness.signIn('devon');

  await harness.runAction(releaseResponse);

  expect(harness.getAuth().status).toBe('signedIn');
});

test('signing out with an expired access token revokes the auth session', async () => {
  const harness = await startSignedIn();
  harness.server.expireAccessTokens();

  await harness.signOut();

  expect(harness.server.hasSession()).toBe(false);
});

test('a sign-out that could remove only the cached data holds after a restart', async () => {
  const harness = await startSignedIn();
  await harness.setNetworkConnected(false);
  harness.device.secureStore.failNextCall('removeItem');
  harness.device.storage.failNextCall('setItem');
  await harness.signOut();

  await harness.startApp();

  expect(harness.getAuth().status).toBe('signedOut');
});
