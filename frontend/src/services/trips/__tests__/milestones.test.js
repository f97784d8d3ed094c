import { buildPosition, formatTimestamp, START_TIME_MS } from '../../__tests__/support/builders.js';
import { startOnTrip, startWithPassengerOnBoard } from '../../__tests__/support/scenarios.js';

async function startArrivedOffline(tripFields) {
  const harness = await startOnTrip(tripFields);
  await harness.setNetworkConnected(false);
  await harness.recordEvent('arrived');
  return harness;
}

test('refuses a stage out of order', async () => {
  const harness = await startOnTrip();

  await expect(harness.recordEvent('on_board')).rejects.toMatchObject({ code: 'invalid-transition' });
});

test('an offline milestone records the time and the position', async () => {
  const harness = await startArrivedOffline();
  await harness.emitSample(buildPosition(800));
  harness.advanceClock(5_000);

  await harness.recordEvent('on_board');

  expect(harness.getState().activeTrip.events.at(-1)).toMatchObject({
    type: 'on_board',
    at: formatTimestamp(START_TIME_MS + 5_000),
    ...buildPosition(800),
  });
});

test('a milestone without a recent position has null coordinates', async () => {
  const harness = await startOnTrip();
  await harness.emitSample();
  harness.advanceClock(600_000);

  await harness.recordEvent('arrived');

  expect(harness.server.account.trips[0].events.at(-1)).toMatchObject({
    type: 'arrived',
    lat: null,
    lng: null,
  });
});

test('the stage advances without waiting for the response', async () => {
  const harness = await startOnTrip();
  harness.server.holdNextResponse('POST /trips/{id}/events');

  await harness.recordEvent('arrived');

  expect(harness.getState().activeTrip.status).toBe('arrived');
});

test('the stage does not advance when the event cannot be stored', async () => {
  const harness = await startOnTrip();
  harness.device.storage.failNextCall('setItem');

  await expect(harness.recordEvent('arrived')).rejects.toMatchObject({ code: 'storage-failed' });

  expect(harness.getState().activeTrip.status).toBe('en_route_pickup');
});

test.each([
  ['arrived', startOnTrip],
  ['completed', startWithPassengerOnBoard],
])('a double tap on %s records one event', async (eventType, startHarness) => {
  const harness = await startHarness();
  await harness.setNetworkConnected(false);

  await Promise.all([harness.recordEvent(eventType), harness.recordEvent(eventType)]);

  expect(harness.getPendingUpdates()).toMatchObject([{ eventType }]);
});

test('boarding closes an open wait of 150 s as 3 minutes', async () => {
  const harness = await startArrivedOffline({ requiresWait: true });
  await harness.recordEvent('wait_start');
  harness.advanceClock(150_000);

  await harness.recordEvent('on_board');

  expect(harness.getState().activeTrip.waitMinutes).toBe(3);
});

test('refuses a wait on a trip without requiresWait', async () => {
  const harness = await startArrivedOffline({ requiresWait: false });

  await expect(harness.recordEvent('wait_start')).rejects.toMatchObject({ code: 'invalid-transition' });
});

test('refuses a no-show before the minimum wait', async () => {
  const harness = await startArrivedOffline();
  harness.advanceClock(599_999);

  await expect(harness.recordEvent('no_show')).rejects.toMatchObject({ code: 'no-show-too-early' });
});

test.each(['no_show', 'cancelled', 'unassigned'])(
  'an offline %s makes the driver available',
  async (eventType) => {
    const harness = await startArrivedOffline();
    harness.advanceClock(600_000);

    await harness.recordEvent(eventType);

    expect(harness.getState()).toMatchObject({
      availability: 'available',
      shift: { tripCount: 0 },
      lastEndedTrip: { status: eventType },
    });
  },
);

test('an offline completion counts toward the shift', async () => {
  const harness = await startArrivedOffline();
  await harness.recordEvent('on_board');

  await harness.recordEvent('completed');

  expect(harness.getState()).toMatchObject({ availability: 'available', shift: { tripCount: 1 } });
});

test("events keep their order when the phone's clock steps back", async () => {
  const harness = await startArrivedOffline();
  harness.device.clock.setOffsetMs(-600_000);
  await harness.recordEvent('on_board');

  await harness.setNetworkConnected(true);

  expect(harness.server.account.trips[0].events.map(({ type }) => type)).toEqual([
    'accepted',
    'arrived',
    'on_board',
  ]);
});
