import { startWithOffer } from '../../__tests__/support/scenarios.js';

/** The server holds the trip as accepted, and coverage ends before the phone learns that. */
async function startWithLostAcceptResponse() {
  const harness = await startWithOffer();
  harness.server.interceptNextRequest('POST /trips/{id}/accept', (getResponse) => {
    getResponse();
    harness.server.setReachable(false);
    return null;
  });
  await expect(harness.acceptOffer()).rejects.toMatchObject({ code: 'network-unavailable' });
  return harness;
}

test.each([
  ['during', 10_000],
  ['after', 90_000],
])('going offline %s the countdown hands the trip back and ends the shift', async (_time, elapsedMs) => {
  const harness = await startWithLostAcceptResponse();
  await harness.advanceTime(elapsedMs);
  await harness.goOffline();

  await harness.setNetworkConnected(true);

  expect(harness.server.account.getState()).toMatchObject({
    shift: null,
    lastEndedTrip: { status: 'unassigned', cancelReason: 'shift_ending' },
  });
});

test('declining hands the trip back with the same reason', async () => {
  const harness = await startWithLostAcceptResponse();
  await harness.declineOffer('pickup_too_far');

  await harness.setNetworkConnected(true);

  expect(harness.server.account.trips).toMatchObject([
    { status: 'unassigned', cancelReason: 'pickup_too_far' },
  ]);
});

test('a declined trip is not shown as active while the decline waits', async () => {
  const harness = await startWithLostAcceptResponse();
  await harness.declineOffer('pickup_too_far');
  harness.server.holdNextResponse('POST /trips/{id}/decline');

  await harness.setNetworkConnected(true);

  expect(harness.getState()).toMatchObject({ activeTrip: null, lastEndedTrip: { status: 'unassigned' } });
});

test('a driver who stays online gets the trip, also after the countdown', async () => {
  const harness = await startWithLostAcceptResponse();
  await harness.advanceTime(90_000);

  await harness.setNetworkConnected(true);

  expect(harness.getState()).toMatchObject({ offer: null, activeTrip: { status: 'en_route_pickup' } });
});

test('a trip that is confirmed in the background posts a notification', async () => {
  const harness = await startWithLostAcceptResponse();
  await harness.setAppState('background');

  await harness.setNetworkConnected(true);

  const titles = harness.device.notifications.getShownNotifications().map(({ title }) => title);
  expect(titles).toContain('Your trip is confirmed');
});

test('a trip that dispatch cancelled meanwhile is not also shown as an expired offer', async () => {
  const harness = await startWithLostAcceptResponse();
  await harness.advanceTime(90_000);
  harness.server.endTrip('cancelled');

  await harness.setNetworkConnected(true);

  expect(harness.getState()).toMatchObject({ offer: null, lastEndedTrip: { status: 'cancelled' } });
});
