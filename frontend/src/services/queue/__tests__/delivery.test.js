import { formatTimestamp, START_TIME_MS } from '../../__tests__/support/builders.js';
import { startOnTrip } from '../../__tests__/support/scenarios.js';
import { MAX_RETRY_DELAY_MS } from '../../core/deadline.js';

const EVENTS_ROUTE = 'POST /trips/{id}/events';

const getServerEventTypes = ({ server }) => server.account.trips[0].events.map((event) => event.type);

test('sends offline writes in recorded order on reconnect', async () => {
  const harness = await startOnTrip();
  await harness.setNetworkConnected(false);
  await harness.recordEvent('arrived');
  await harness.emitSample();
  await harness.recordEvent('cancelled', { reason: 'passenger_unwell' });
  await harness.goOffline();
  harness.server.requests.length = 0;

  await harness.setNetworkConnected(true);

  const writeRoutes = harness.server.requests
    .map(({ route }) => route)
    .filter((route) => route.startsWith('POST'));
  expect(writeRoutes).toEqual([EVENTS_ROUTE, 'POST /locations', EVENTS_ROUTE, 'POST /shifts/{id}/end']);
});

test('an offline write keeps its timestamp through a restart', async () => {
  const harness = await startOnTrip();
  await harness.setNetworkConnected(false);
  await harness.recordEvent('arrived');
  harness.advanceClock(3_600_000);
  await harness.startApp();

  await harness.setNetworkConnected(true);

  expect(harness.server.account.trips[0].events[1].at).toBe(formatTimestamp(START_TIME_MS));
});

test('resends a write with the same id after its response is lost', async () => {
  const harness = await startOnTrip();
  harness.server.dropNextResponse(EVENTS_ROUTE);
  await harness.recordEvent('arrived');

  await harness.advanceTime(MAX_RETRY_DELAY_MS);

  const [firstRequest, secondRequest] = harness.server.getRequests(EVENTS_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test.each([
  [500, 'internal-error'],
  [408, 'request-timeout'],
  [429, 'too-many-attempts'],
  [400, 'https-required'],
  [404, undefined],
  [403, undefined],
])('retries after status %i with code %s', async (status, code) => {
  const harness = await startOnTrip();
  harness.server.refuseNextRequest(EVENTS_ROUTE, status, code);
  await harness.recordEvent('arrived');

  await harness.advanceTime(MAX_RETRY_DELAY_MS);

  expect(getServerEventTypes(harness)).toEqual(['accepted', 'arrived']);
});

test('does not retry before the backoff deadline', async () => {
  const harness = await startOnTrip();
  harness.server.dropNextRequest(EVENTS_ROUTE);
  await harness.recordEvent('arrived');

  await harness.advanceTime(999);

  expect(harness.getSyncStatus()).toMatchObject({ isOffline: true, waitingCount: 1 });
});

test('drains at the backoff deadline and clears the offline state without a network event', async () => {
  const harness = await startOnTrip();
  harness.server.dropNextRequest(EVENTS_ROUTE);
  await harness.recordEvent('arrived');

  await harness.advanceTime(2_000);

  expect(harness.getSyncStatus()).toMatchObject({ isOffline: false, waitingCount: 0 });
});

test('counts each waiting fix, event and message', async () => {
  const harness = await startOnTrip();
  await harness.setNetworkConnected(false);

  await harness.emitSampleSequence([{ timestampMs: START_TIME_MS }, { timestampMs: START_TIME_MS + 15_000 }]);
  await harness.recordEvent('arrived');
  await harness.sendMessage('Arrived');

  expect(harness.getSyncStatus()).toMatchObject({ isOffline: true, waitingCount: 4 });
});

test('lists all waiting fix batches as one row', async () => {
  const harness = await startOnTrip();
  await harness.setNetworkConnected(false);

  await harness.emitSample();
  await harness.recordEvent('arrived');
  await harness.emitSampleSequence([{ timestampMs: START_TIME_MS + 15_000 }]);

  expect(harness.getPendingUpdates()).toMatchObject([
    { type: 'fixes', count: 2 },
    { type: 'trip_event', eventType: 'arrived', count: 1 },
  ]);
});
