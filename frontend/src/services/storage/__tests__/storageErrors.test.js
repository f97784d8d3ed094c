import { recordFixes } from '../../__tests__/support/backlog.js';
import { startOnTrip } from '../../__tests__/support/scenarios.js';
import { MAX_RETRY_DELAY_MS } from '../../core/deadline.js';
import { STORAGE_ERROR_NOTIFICATION } from '../../notifications/notificationContent.js';

async function startWithUnstoredFix(appState = 'active') {
  const harness = await startOnTrip();
  await harness.setAppState(appState);
  harness.device.storage.failNextCall('setItem');
  await harness.emitSample();
  return harness;
}

test('a fix that cannot be stored in the background posts a notification', async () => {
  const { device } = await startWithUnstoredFix('background');

  expect(device.notifications.getShownNotifications()).toContainEqual(STORAGE_ERROR_NOTIFICATION);
});

test('a fix that cannot be stored is not shown as the last fix', async () => {
  const { services } = await startWithUnstoredFix();

  expect(services.tracking.lastPosition.getSnapshot().lastFixAtMs).toBeNull();
});

test('the storage error outlasts a successful write outside the queue', async () => {
  const harness = await startWithUnstoredFix();

  await harness.runAction(({ sync }) => sync.refresh());

  expect(harness.getSyncStatus().hasStorageError).toBe(true);
});

test('the storage error clears when a fix is stored', async () => {
  const harness = await startWithUnstoredFix();

  await harness.emitSample();

  expect(harness.getSyncStatus().hasStorageError).toBe(false);
});

test('a cancellation that was reported as not saved is not sent after a restart', async () => {
  const harness = await startOnTrip();
  const { storage } = harness.device;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    storage.entries.set(key, value);
    throw new Error('Failed to write manifest file.');
  });
  await expect(harness.recordEvent('cancelled', { reason: 'other' })).rejects.toThrow();

  await harness.startApp();

  expect(harness.server.account.trips[0].status).toBe('en_route_pickup');
});

test.each(['getItem', 'getAllKeys', 'multiGet'])(
  'an error in %s at start-up loses no queued item',
  async (methodName) => {
    const harness = await startOnTrip();
    await harness.setNetworkConnected(false);
    await harness.recordEvent('arrived');
    harness.device.storage.failNextCall(methodName);
    await harness.startApp();

    await harness.advanceTime(1_000);

    expect(harness.getPendingUpdates()).toMatchObject([{ eventType: 'arrived', isFailed: false }]);
  },
);

test('a read error during the upload of a backlog fails no batch', async () => {
  const harness = await startOnTrip();
  await harness.setNetworkConnected(false);
  await harness.setAppState('background');
  await recordFixes(harness, 2_100);
  await harness.startApp();
  harness.device.storage.failNextCall('multiGet');
  await harness.setNetworkConnected(true);

  await harness.advanceTime(MAX_RETRY_DELAY_MS);

  expect(harness.server.account.fixes.length).toBe(2_100);
});

test('samples delivered while storage is unreadable are recorded with the next delivery', async () => {
  const harness = await startOnTrip();
  harness.device.storage.setCallInterceptor(() => Promise.reject(new Error('The database is locked')));
  await harness.startApp();
  await recordFixes(harness, 2);
  harness.device.storage.setCallInterceptor(null);

  await recordFixes(harness, 1);

  expect(harness.server.account.fixes).toHaveLength(3);
});
