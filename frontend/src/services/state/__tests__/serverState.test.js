import { waitForIdle } from '../../__tests__/support/createHarness.js';
import { startOnShift, startOnTrip } from '../../__tests__/support/scenarios.js';

const EVENTS_ROUTE = 'POST /trips/{id}/events';

test('a refetch that lacks a queued milestone does not remove it from the screen', async () => {
  const harness = await startOnTrip();
  harness.server.dropNextRequest(EVENTS_ROUTE);
  await harness.recordEvent('arrived');

  await harness.runAction(() => harness.server.updateTrip({ notes: 'Ring twice' }));

  expect(harness.getState().activeTrip).toMatchObject({ status: 'arrived', notes: 'Ring twice' });
});

test('a queued event that the server already lists is applied once', async () => {
  const harness = await startOnTrip({ requiresWait: true });
  await harness.recordEvent('arrived');
  harness.server.dropNextResponse(EVENTS_ROUTE);
  await harness.recordEvent('wait_start');

  await harness.runAction(() => harness.server.updateTrip({ notes: 'Ring twice' }));

  const eventTypes = harness.getState().activeTrip.events.map((event) => event.type);
  expect(eventTypes).toEqual(['accepted', 'arrived', 'wait_start']);
});

test('a late response with a lower stateVersion is ignored', async () => {
  const harness = await startOnTrip();
  const releaseResponse = harness.server.holdNextResponse('GET /me/state');
  harness.services.sync.refresh();
  await waitForIdle();
  await harness.recordEvent('arrived');

  await harness.runAction(releaseResponse);

  expect(harness.getState().activeTrip.status).toBe('arrived');
});

test('a milestone whose response could not be stored survives an offline restart', async () => {
  const harness = await startOnTrip();
  const releaseResponse = harness.server.holdNextResponse(EVENTS_ROUTE);
  await harness.recordEvent('arrived');
  harness.device.storage.failNextCall('setItem');
  await harness.runAction(releaseResponse);
  await harness.setNetworkConnected(false);

  await harness.startApp();

  expect(harness.getState().activeTrip.status).toBe('arrived');
});

test.each([
  ['heartbeat', (harness) => harness.advanceTime(15_000)],
  ['location upload', (harness) => harness.emitSample()],
])('without a socket, the next %s reveals an offer', async (_description, sendRequest) => {
  const harness = await startOnShift();
  harness.server.setSocketsEnabled(false);
  await harness.offerTrip();

  await sendRequest(harness);

  expect(harness.getState().offer).toMatchObject({ id: 'T-1', status: 'offered' });
});

test('without a socket, a push reveals an offer', async () => {
  const harness = await startOnShift();
  harness.server.setSocketsEnabled(false);
  await harness.offerTrip();

  await harness.runAction(() => harness.device.pushChannel.pushOffer());

  expect(harness.getState().offer).toMatchObject({ id: 'T-1' });
});
