import { advanceTime, MINUTE_MS, server, START_TIME_MS, startPhone } from './support/environment.js';
import { startOnTrip, startSignedIn } from './support/scenarios.js';
import { boardPassenger, findText, pressButton, pressTab, signIn } from './support/screenSteps.js';
import { listFixTimesMs } from './support/serverRecords.js';
import { waitUntil } from './support/waitUntil.js';

const waitForEmptyQueues = (phone) => waitUntil(() => expect(phone.getSyncStatus().waitingCount).toBe(0));

/** Returns each shift's start and end in minutes after START_TIME_MS, newest first. */
async function listShiftMinutes(driver) {
  const getMinutes = (timestamp) => timestamp && (Date.parse(timestamp) - START_TIME_MS) / MINUTE_MS;
  const shifts = await server.dispatch.listShifts(driver.id);
  return shifts.map(({ startedAt, endedAt }) => [getMinutes(startedAt), getMinutes(endedAt)]);
}

/** Works a shift of one minute with one fix, then stays off shift for a minute. */
async function workShift({ services }) {
  await services.shifts.goOnline();
  await advanceTime(MINUTE_MS);
  await services.shifts.goOffline();
  await advanceTime(MINUTE_MS);
}

test('two shifts worked offline arrive with their own times and fixes', async () => {
  const { driver, phone } = await startSignedIn();
  await phone.setAirplaneMode(true);
  await workShift(phone);
  await workShift(phone);

  await phone.setAirplaneMode(false);
  await waitForEmptyQueues(phone);

  expect(await listShiftMinutes(driver)).toEqual([
    [2, 3],
    [0, 1],
  ]);
  expect(await listFixTimesMs(driver)).toHaveLength(2);
});

test('a shift that was queued at a deactivation arrives ended after the reactivation', async () => {
  const { driver, phone } = await startSignedIn();
  await phone.setAirplaneMode(true);
  await pressButton('GO ONLINE');
  await advanceTime(MINUTE_MS);
  await server.dispatch.deactivateDriver(driver.id);
  await phone.setAirplaneMode(false);
  await findText('Your account is inactive. Contact dispatch.');
  await advanceTime(MINUTE_MS);
  await server.dispatch.reactivateDriver(driver.id);

  await signIn(driver);
  await findText('Offline');
  await waitForEmptyQueues(phone);

  expect(await listShiftMinutes(driver)).toEqual([[0, 1]]);
});

test("a shift refused during a second phone's shift arrives with one retry after it", async () => {
  const { driver, phone } = await startSignedIn();
  const { shifts, sync } = phone.services;
  await phone.setAirplaneMode(true);
  await workShift(phone);
  const secondPhone = await startPhone();
  await secondPhone.services.auth.signIn(driver);
  await secondPhone.services.shifts.goOnline();
  await waitForEmptyQueues(secondPhone);
  await advanceTime(MINUTE_MS);
  await phone.setAirplaneMode(false);
  await signIn(driver);
  await waitUntil(() => expect(phone.getSyncStatus().failedCount).toBe(3));
  await shifts.goOffline();
  await waitForEmptyQueues(phone);

  await sync.retryUpdate(sync.pendingUpdates.getSnapshot()[0].key);
  await waitForEmptyQueues(phone);

  expect(await listShiftMinutes(driver)).toEqual([
    [2, 3],
    [0, 1],
  ]);
});

test('a passenger message of a trip that was completed offline is not relayed', async () => {
  const { phone, trip } = await startOnTrip();
  await phone.setAirplaneMode(true);
  await pressButton('Messages');
  await pressTab('Passenger');
  await pressButton('5 minutes away');
  await pressButton('Back');
  await boardPassenger();
  await pressButton('Completed');

  await phone.setAirplaneMode(false);
  await waitForEmptyQueues(phone);

  expect(await server.dispatch.listMessages(trip.id)).toMatchObject([{ isRelayed: false }]);
});
