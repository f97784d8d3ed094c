import { waitForIdle } from '../../__tests__/support/createHarness.js';
import { startOnTrip, startSignedIn, startWithOffer } from '../../__tests__/support/scenarios.js';

const ACCEPT_ROUTE = 'POST /trips/{id}/accept';

test('accepting makes the trip en route and the driver on a trip', async () => {
  const harness = await startWithOffer();

  await harness.acceptOffer();

  expect(harness.getState()).toMatchObject({
    availability: 'on_trip',
    offer: null,
    activeTrip: { status: 'en_route_pickup' },
  });
});

test('no offer is shown while a trip is active', async () => {
  const harness = await startOnTrip();

  await harness.offerTrip();

  expect(harness.getState()).toMatchObject({ offer: null, activeTrip: { id: 'T-1' } });
});

test('an accept without a network is refused and not queued', async () => {
  const harness = await startWithOffer();
  await harness.setNetworkConnected(false);

  await expect(harness.acceptOffer()).rejects.toMatchObject({ code: 'network-unavailable' });

  expect(harness.getPendingUpdates()).toEqual([]);
});

test('a retried accept reuses its id', async () => {
  const harness = await startWithOffer();
  harness.server.dropNextRequest(ACCEPT_ROUTE);
  await expect(harness.acceptOffer()).rejects.toThrow();

  await harness.acceptOffer();

  const [firstRequest, secondRequest] = harness.server.getRequests(ACCEPT_ROUTE);
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

test('an accept whose response is lost still becomes the active trip', async () => {
  const harness = await startWithOffer();
  harness.server.dropNextResponse(ACCEPT_ROUTE);

  await expect(harness.acceptOffer()).rejects.toThrow();
  await harness.advanceTime(0);

  expect(harness.getState().activeTrip).toMatchObject({ id: 'T-1' });
});

test('an accept follows a shift write that is still queued', async () => {
  const harness = await startSignedIn();
  harness.server.dropNextResponse('POST /shifts');
  await harness.goOnline();
  await harness.offerTrip();
  harness.server.requests.length = 0;

  await harness.acceptOffer();

  expect(harness.server.requests.map(({ route }) => route)).toEqual(['POST /shifts', ACCEPT_ROUTE]);
});

test('an accept does not wait for the fixes behind a queued shift write', async () => {
  const harness = await startSignedIn();
  harness.server.dropNextResponse('POST /shifts');
  await harness.goOnline();
  await harness.emitSample();
  await harness.offerTrip();
  harness.server.holdNextResponse('POST /locations');

  harness.acceptOffer();
  await waitForIdle();

  expect(harness.getState().activeTrip).toMatchObject({ id: 'T-1' });
});

test('encodes the trip id in the path', async () => {
  const harness = await startOnTrip({ id: 'A/7 #2' });

  expect(harness.server.getRequests(ACCEPT_ROUTE)[0].url).toBe('/trips/A%2F7%20%232/accept');
});

test.each([
  [59_999, 'offered'],
  [60_000, 'expired'],
])('after %i ms the offer is %s', async (elapsedMs, expectedStatus) => {
  const harness = await startWithOffer();

  await harness.advanceTime(elapsedMs);

  expect(harness.getState().offer).toMatchObject({ status: expectedStatus, endedBy: null });
});

test('an expired offer stays after the server omits it', async () => {
  const harness = await startWithOffer();
  await harness.advanceTime(60_000);

  await harness.services.sync.refresh();

  expect(harness.getState().offer).toMatchObject({ status: 'expired', endedBy: null });
});

test('dismissing an expired offer removes it', async () => {
  const harness = await startWithOffer();
  await harness.advanceTime(60_000);

  harness.services.trips.dismissOffer(harness.getState().offer);
  await harness.services.sync.refresh();

  expect(harness.getState().offer).toBeNull();
});

test('a newer offer replaces an expired one', async () => {
  const harness = await startWithOffer();
  await harness.advanceTime(60_000);

  await harness.offerTrip();

  expect(harness.getState().offer).toMatchObject({ id: 'T-2', status: 'offered' });
});

test('an offer that expired while the app was closed is not shown', async () => {
  const harness = await startWithOffer();
  harness.advanceClock(3_600_000);

  await harness.startApp();

  expect(harness.getState().offer).toBeNull();
});

test('a withdrawn offer is shown as ended by dispatch', async () => {
  const harness = await startWithOffer();

  await harness.runAction(() => harness.server.endTrip('expired'));

  expect(harness.getState().offer).toMatchObject({ status: 'expired', endedBy: 'dispatch' });
});

test.each([true, false])('declining with network %s removes the offer', async (isConnected) => {
  const harness = await startWithOffer();
  await harness.setNetworkConnected(isConnected);

  await harness.declineOffer('pickup_too_far');
  await harness.advanceTime(60_000);

  expect(harness.getState().offer).toBeNull();
});
