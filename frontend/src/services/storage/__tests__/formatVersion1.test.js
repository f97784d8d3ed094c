/**
 * formatVersion1.json is a phone as format version 1 leaves it, with every item type queued. Phones are
 * updated in that state, so never edit the file: convert its values as they are read.
 */
import { SAMPLE_PNG_URI } from '../../../../../dev/fakes/fakeFiles.js';
import { formatTimestamp, START_TIME_MS } from '../../__tests__/support/builders.js';
import { startSignedIn } from '../../__tests__/support/scenarios.js';
import storedPhone from './formatVersion1.json';

const START_TIME = formatTimestamp(START_TIME_MS);
const LAST_WRITE_TIME = formatTimestamp(START_TIME_MS + 60_000);

function replaceEntries({ entries }, valuesByKey) {
  entries.clear();
  Object.entries(valuesByKey).forEach(([key, value]) => entries.set(key, JSON.stringify(value)));
}

/** Gives the server what it had confirmed to that phone. */
function restoreServer(server) {
  server.account.startShift({ id: 'shift-1', startedAt: START_TIME });
  server.offerTrip();
  server.offerTrip({ requiresSignature: true });
  server.account.acceptOffer({ id: 'event-accepted', offerId: 'offer-2', at: START_TIME });
}

async function startUpdatedOffline() {
  const harness = await startSignedIn();
  const { storage, secureStore, files } = harness.device;
  await harness.setNetworkConnected(false);
  restoreServer(harness.server);
  replaceEntries(storage, storedPhone.storage);
  replaceEntries(secureStore, storedPhone.secureStore);
  storedPhone.fileNames.forEach((fileName) => files.entries.set(fileName, SAMPLE_PNG_URI));
  harness.advanceClock(3_600_000);
  await harness.startApp();
  return harness;
}

test('shows the stored state with its queued writes', async () => {
  const harness = await startUpdatedOffline();

  expect(harness.getState()).toMatchObject({
    shift: { id: 'shift-2' },
    lastEndedTrip: { id: 'T-2', status: 'completed' },
  });
});

test('resumes tracking', async () => {
  const harness = await startUpdatedOffline();

  expect(harness.getTracking().isTracking).toBe(true);
});

test.each([
  ['POST /trips/{id}/decline', { id: 'decline-1', at: START_TIME, reason: 'pickup_too_far' }],
  ['POST /trips/{id}/events', { id: 'event-completed', at: LAST_WRITE_TIME, signatureStatus: 'signed' }],
  ['POST /trips/{id}/signature', { id: 'upload-1', offerId: 'offer-2' }],
  ['POST /locations', { fixes: [{ id: 'fix-1', at: LAST_WRITE_TIME, shiftId: 'shift-1', tripId: 'T-2' }] }],
  ['POST /shifts/{id}/end', { id: 'shift-end-1', endedAt: LAST_WRITE_TIME }],
  ['POST /shifts', { id: 'shift-2', startedAt: LAST_WRITE_TIME }],
  ['POST /me/deletion-request', { id: 'deletion-1' }],
])('sends the queued %s', async (route, expectedBody) => {
  const harness = await startUpdatedOffline();

  await harness.setNetworkConnected(true);

  expect(harness.server.getRequests(route).at(-1).body).toMatchObject(expectedBody);
});

test('sends the queued message', async () => {
  const harness = await startUpdatedOffline();

  await harness.setNetworkConnected(true);

  expect(harness.server.account.messages).toMatchObject([
    { id: 'message-1', sentAt: LAST_WRITE_TIME, body: 'Running late' },
  ]);
});

test('leaves no item waiting or failed', async () => {
  const harness = await startUpdatedOffline();

  await harness.setNetworkConnected(true);

  expect(harness.getPendingUpdates()).toEqual([]);
});
