import { MAX_RETRY_DELAY_MS } from '../../frontend/src/services/core/deadline.js';
import { advanceClocks, advanceTime, SECOND_MS, server } from './support/environment.js';
import { offerNewTrip, startOnShift, startOnTrip } from './support/scenarios.js';
import {
  boardPassenger,
  findButton,
  findText,
  moveAppToBackground,
  pressButton,
} from './support/screenSteps.js';
import { listEventTypes, listFixTimesMs } from './support/serverRecords.js';
import { waitUntil } from './support/waitUntil.js';

const ON_TRIP_FIX_INTERVAL_MS = 15 * SECOND_MS;
const BACKLOG_UPLOAD_TIMEOUT_MS = 240 * SECOND_MS;

/** Lets the time of `fixCount` fixes pass, delivers their samples at once and returns their times. */
async function recordTripFixes(phone, fixCount) {
  const timesMs = Array.from(
    { length: fixCount },
    (_, index) => Date.now() + index * ON_TRIP_FIX_INTERVAL_MS,
  );
  await advanceClocks(fixCount * ON_TRIP_FIX_INTERVAL_MS, { areTimersFrozen: true });
  await phone.device.location.emitSamples(timesMs.map((timestampMs) => ({ timestampMs })));
  return timesMs;
}

test('an offer arrives within 15 s through the state version while the socket is down', async () => {
  const { driver, phone } = await startOnShift();
  await advanceTime(5 * SECOND_MS);
  await phone.blockSocket();

  await offerNewTrip(driver);
  await advanceTime(15 * SECOND_MS);

  expect(await findButton('Accept')).toBeEnabled();
});

test('an offer made while the socket was down arrives with the reconnect', async () => {
  const { driver, phone } = await startOnShift();
  await advanceTime(5 * SECOND_MS);
  await phone.blockSocket();
  await offerNewTrip(driver);

  phone.unblockSocket();
  // The first retry is due by then, and no heartbeat or fix is.
  await advanceTime(2 * SECOND_MS);

  expect(await findButton('Accept')).toBeEnabled();
});

test('a message that dispatch sent while the socket was down is fetched after the reconnect', async () => {
  const { phone, trip } = await startOnTrip();
  await pressButton('Messages');
  await findText('No messages with dispatch');
  await phone.blockSocket();
  await server.dispatch.sendMessage(trip.id, { channel: 'dispatch', body: 'Use the east door' });
  await advanceTime(10 * SECOND_MS);

  phone.unblockSocket();
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(await findText('Use the east door')).toBeOnTheScreen();
});

test('a message written in airplane mode is sent after the reconnect', async () => {
  const { phone, trip } = await startOnTrip();
  await pressButton('Messages');
  await phone.setAirplaneMode(true);
  await pressButton('Running late');
  await advanceTime(30 * SECOND_MS);
  expect(await server.dispatch.listMessages(trip.id)).toEqual([]);

  await phone.setAirplaneMode(false);

  expect(await findText('9:00 AM · Sent')).toBeOnTheScreen();
  expect(await server.dispatch.listMessages(trip.id)).toMatchObject([{ body: 'Running late' }]);
});

describe('a trip that dispatch cancels while its driver completes it offline', () => {
  async function reconnectAfterCancellation() {
    const { phone, trip } = await startOnTrip();
    await phone.setAirplaneMode(true);
    await server.dispatch.cancelTrip(trip.id, 'The clinic is closed');
    await boardPassenger();
    await pressButton('Completed');
    await phone.setAirplaneMode(false);
    await phone.waitForNetworkIdle();
    return trip;
  }

  test("stays cancelled and keeps the driver's events for review", async () => {
    const trip = await reconnectAfterCancellation();

    expect(await server.dispatch.getTrip(trip.id)).toMatchObject({ status: 'cancelled', needsReview: true });
    expect(await listEventTypes(trip)).toEqual(['accepted', 'arrived', 'on_board', 'completed']);
  });

  test('alerts the driver with the reason', async () => {
    await reconnectAfterCancellation();

    expect(await findText('Dispatch cancelled your trip')).toBeOnTheScreen();
    expect(await findText('The clinic is closed')).toBeOnTheScreen();
  });
});

test('30,000 queued fixes all reach the database after the reconnect', async () => {
  const { driver, phone } = await startOnTrip();
  await moveAppToBackground(phone);
  await phone.setAirplaneMode(true);
  const expectedTimesMs = await recordTripFixes(phone, 30_000);
  expect(phone.getSyncStatus().waitingCount).toBe(30_000);

  await phone.setAirplaneMode(false);
  await waitUntil(() => expect(phone.getSyncStatus().waitingCount).toBe(0), BACKLOG_UPLOAD_TIMEOUT_MS);

  expect(await listFixTimesMs(driver)).toEqual(expectedTimesMs);
});
