import { buildPosition, buildSamples, START_TIME_MS } from '../../__tests__/support/builders.js';
import { waitForIdle } from '../../__tests__/support/createHarness.js';
import { startOnTrip } from '../../__tests__/support/scenarios.js';

async function startWithBacklog(fixCount) {
  const harness = await startOnTrip();
  await harness.setNetworkConnected(false);
  await harness.setAppState('background');
  harness.advanceClock(fixCount * 15_000);
  await harness.emitSamples(buildSamples({ count: fixCount, intervalMs: 15_000 }));
  return harness;
}

async function measureEnqueueBytes(backlogFixCount) {
  const { device, emitSample } = await startWithBacklog(backlogFixCount);
  const initialByteCount = device.storage.getWrittenByteCount();
  await emitSample();
  return device.storage.getWrittenByteCount() - initialByteCount;
}

async function countKeysReadAtStart(backlogFixCount) {
  const { device, startApp } = await startWithBacklog(backlogFixCount);
  const multiGet = jest.spyOn(device.storage, 'multiGet');
  await startApp();
  return multiGet.mock.calls.flat(2).length;
}

test('uploads a backlog in batches of 100', async () => {
  const harness = await startWithBacklog(250);

  await harness.setNetworkConnected(true);

  const batchSizes = harness.server.getRequests('POST /locations').map(({ body }) => body.fixes.length);
  expect(batchSizes).toEqual([100, 100, 50]);
});

test('an enqueue writes no more bytes with a longer backlog', async () => {
  expect(await measureEnqueueBytes(550)).toBe(await measureEnqueueBytes(50));
});

test('start-up reads no more keys with a longer backlog', async () => {
  expect(await countKeysReadAtStart(2_200)).toBe(await countKeysReadAtStart(2_000));
});

test('uploads the batches that start-up did not read', async () => {
  const harness = await startWithBacklog(1_150);
  await harness.startApp();

  await harness.setNetworkConnected(true);

  expect(harness.server.account.fixes).toHaveLength(1_150);
});

test('counts the whole backlog once the app is in the foreground', async () => {
  const harness = await startWithBacklog(2_150);
  await harness.startApp();

  await harness.setAppState('active');

  expect(harness.getSyncStatus().waitingCount).toBe(2_150);
});

test.each([
  [14_000, 1],
  [15_000, 2],
])('a second fix %i ms after an upload makes %i requests in all', async (elapsedMs, expectedCount) => {
  const harness = await startOnTrip();
  await harness.emitSample();

  await harness.emitSampleSequence([{ timestampMs: START_TIME_MS + elapsedMs, ...buildPosition(100) }]);

  expect(harness.server.getRequests('POST /locations')).toHaveLength(expectedCount);
});

test('a fix recorded while its batch is in flight is not lost', async () => {
  const harness = await startOnTrip();
  const releaseResponse = harness.server.holdNextResponse('POST /locations');
  const firstDelivery = harness.emitSample();
  await waitForIdle();
  const secondDelivery = harness.emitSampleSequence([{ timestampMs: START_TIME_MS + 15_000 }]);
  await waitForIdle();

  releaseResponse();
  await Promise.all([firstDelivery, secondDelivery]);

  expect(harness.server.account.fixes).toHaveLength(2);
});

test('a queued fix leaves the driver state snapshot unchanged', async () => {
  const harness = await startWithBacklog(1);
  await harness.recordEvent('arrived');
  const snapshot = harness.getState();

  await harness.emitSample();

  expect(harness.getState()).toBe(snapshot);
});

test('a fix that cannot be stored is reported', async () => {
  const harness = await startOnTrip();
  harness.device.storage.failNextCall('setItem');

  await harness.emitSample();

  expect(harness.getSyncStatus()).toMatchObject({ hasStorageError: true, waitingCount: 0 });
});
