import {
  buildPosition,
  buildSamples,
  formatTimestamp,
  START_TIME_MS,
} from '../../__tests__/support/builders.js';
import { startOnShift, startOnTrip, startWithOffer } from '../../__tests__/support/scenarios.js';
import { MAX_RETRY_DELAY_MS } from '../../core/deadline.js';
import { STORAGE_KEYS } from '../../storage/storageKeys.js';

const GPS_ROLLOVER_MS = 1_024 * 7 * 24 * 60 * 60_000;

const readInaccurateFixes = ({ device }) =>
  JSON.parse(device.storage.entries.get(STORAGE_KEYS.inaccurateFixes)).value;

test.each([
  ['available', 4, startOnShift],
  ['on a trip', 13, startOnTrip],
])('parked for 180 s while %s records %i fixes', async (_description, expectedFixCount, startHarness) => {
  const harness = await startHarness();

  await harness.emitSampleSequence(buildSamples({ count: 37, intervalMs: 5_000 }));

  expect(harness.server.account.fixes).toHaveLength(expectedFixCount);
});

test('discards 0/0 and unknown accuracy, and stores unknown speed and heading as null', async () => {
  const harness = await startOnTrip();

  await harness.emitSampleSequence([
    { timestampMs: START_TIME_MS, lat: 0, lng: 0 },
    { timestampMs: START_TIME_MS + 20_000, ...buildPosition(0), speedMps: -1, headingDeg: -1 },
    { timestampMs: START_TIME_MS + 40_000, ...buildPosition(800), accuracyM: -1 },
  ]);

  expect(harness.server.account.fixes).toMatchObject([
    { ...buildPosition(0), speedMps: null, headingDeg: null },
  ]);
});

test('a sample dated 1,024 weeks ago does not affect the next one', async () => {
  const harness = await startOnShift();

  await harness.emitSample({ timestampMs: START_TIME_MS - GPS_ROLLOVER_MS });
  await harness.emitSample({ timestampMs: START_TIME_MS });

  expect(harness.server.account.fixes).toMatchObject([{ at: formatTimestamp(START_TIME_MS) }]);
});

test('a fix worse than 100 m is kept with a flag', async () => {
  const harness = await startOnShift();

  await harness.emitSample({ accuracyM: 101 });

  expect(readInaccurateFixes(harness)).toMatchObject([{ accuracyM: 101, isInaccurate: true }]);
});

test('a fix worse than 100 m is not queued', async () => {
  const harness = await startOnShift();

  await harness.emitSample({ accuracyM: 101 });

  expect(harness.server.account.fixes).toEqual([]);
  expect(harness.getSyncStatus().waitingCount).toBe(0);
});

test('an inaccurate fix does not move the sampling baseline', async () => {
  const harness = await startOnShift();

  await harness.emitSampleSequence([
    { timestampMs: START_TIME_MS, accuracyM: 101 },
    { timestampMs: START_TIME_MS + 1_000, accuracyM: 100 },
  ]);

  expect(harness.server.account.fixes).toMatchObject([{ accuracyM: 100 }]);
});

test('keeps the latest 200 inaccurate fixes', async () => {
  const harness = await startOnShift();

  await harness.emitSampleSequence(buildSamples({ count: 201, intervalMs: 1_000, accuracyM: 500 }));

  expect(readInaccurateFixes(harness)).toHaveLength(200);
  expect(readInaccurateFixes(harness)[0].at).toBe(formatTimestamp(START_TIME_MS + 1_000));
});

test('overlapping deliveries of one sample record one fix', async () => {
  const harness = await startOnShift();
  await harness.setNetworkConnected(false);

  await Promise.all([harness.emitSample(), harness.emitSample()]);

  expect(harness.getSyncStatus().waitingCount).toBe(1);
});

test('records every sample of a delivery that is out of order', async () => {
  const harness = await startOnTrip();
  harness.advanceClock(30_000);

  await harness.emitSamples(buildSamples({ count: 3, intervalMs: 15_000 }).reverse());

  expect(harness.server.account.fixes).toHaveLength(3);
});

test('the last position never moves back in time', async () => {
  const harness = await startOnShift();
  await harness.emitSampleSequence([{ timestampMs: START_TIME_MS + 10_000, ...buildPosition(800) }]);

  await harness.emitSample({ timestampMs: START_TIME_MS, ...buildPosition(0) });

  expect(harness.services.tracking.lastPosition.getSnapshot()).toMatchObject(buildPosition(800));
});

test('the sampling baseline survives a restart', async () => {
  const harness = await startOnShift();
  await harness.emitSample();
  await harness.startApp();

  await harness.emitSampleSequence([{ timestampMs: START_TIME_MS + 30_000 }]);

  expect(harness.server.account.fixes).toHaveLength(1);
});

test('a deferred fix gets the id of the trip that was active at its time', async () => {
  const harness = await startWithOffer();
  harness.advanceClock(30_000);
  await harness.acceptOffer();
  harness.advanceClock(60_000);
  await harness.recordEvent('cancelled', { reason: 'other' });
  harness.advanceClock(30_000);

  await harness.emitSamples(buildSamples({ count: 3, intervalMs: 60_000 }));

  expect(harness.server.account.fixes.map((fix) => fix.tripId)).toEqual([null, 'T-1', null]);
});

test('with frozen timers, one delivery of 21 samples sends 21 fixes and one heartbeat', async () => {
  const harness = await startOnTrip();
  const samples = buildSamples({ count: 21, intervalMs: 15_000 });
  await harness.setAppState('background');
  harness.server.account.heartbeats.length = 0;
  harness.advanceClock(300_000);

  await harness.device.location.emitSamples(samples);

  const fixTimesMs = harness.server.account.fixes.map((fix) => Date.parse(fix.at));
  expect(fixTimesMs).toEqual(samples.map((sample) => sample.timestampMs));
  expect(harness.server.account.heartbeats).toHaveLength(1);
});

describe('a background delivery while the secure store throws', () => {
  async function deliverWithSecureStoreError() {
    const harness = await startOnShift();
    await harness.setAppState('background');
    harness.device.secureStore.setCallInterceptor(() => Promise.reject(new Error('The keychain is locked')));
    await harness.startApp();
    await harness.emitSample();
    harness.device.secureStore.setCallInterceptor(null);
    return harness;
  }

  test('queues the fix', async () => {
    const harness = await deliverWithSecureStoreError();

    expect(harness.getSyncStatus().waitingCount).toBe(1);
  });

  test('keeps the driver signed in', async () => {
    const harness = await deliverWithSecureStoreError();

    expect(harness.getAuth().status).toBe('signedIn');
  });

  test('is uploaded by the next cycle', async () => {
    const harness = await deliverWithSecureStoreError();

    await harness.advanceTime(MAX_RETRY_DELAY_MS);

    expect(harness.server.account.fixes).toHaveLength(1);
  });
});

test('one secure store error in the delivery that starts the app loses neither the fix nor the session', async () => {
  const harness = await startOnShift();
  await harness.setAppState('background');
  harness.device.secureStore.failNextCall('getItem');

  await Promise.all([harness.startApp(), harness.emitSample()]);

  expect(harness.getAuth().status).toBe('signedIn');
  expect(harness.server.account.fixes).toHaveLength(1);
});
