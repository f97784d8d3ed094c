import { startOnTrip } from '../../__tests__/support/scenarios.js';

/** Queues the event 'arrived', one fix and the event 'on_board' without a network. */
async function startWithThreeItems() {
  const harness = await startOnTrip();
  await harness.setNetworkConnected(false);
  await harness.recordEvent('arrived');
  await harness.emitSample();
  await harness.recordEvent('on_board');
  return harness;
}

async function startWithRefusedItem() {
  const harness = await startWithThreeItems();
  harness.server.refuseNextRequest('POST /locations', 422, 'validation-failed');
  await harness.setNetworkConnected(true);
  return harness;
}

async function startWithEditedItem(editText) {
  const harness = await startWithThreeItems();
  const { entries } = harness.device.storage;
  const { key } = harness.getPendingUpdates()[1];
  entries.set(key, editText(entries.get(key)));
  await harness.startApp();
  await harness.setNetworkConnected(true);
  return harness;
}

const startWithTruncatedItem = () => startWithEditedItem((text) => text.slice(0, 40));
const startWithNewerItem = () =>
  startWithEditedItem((text) => text.replace('"formatVersion":1', '"formatVersion":2'));

describe.each([
  ['a 422', startWithRefusedItem, 'validation-failed'],
  ['truncated JSON', startWithTruncatedItem, 'unreadable'],
  ['an unknown format version', startWithNewerItem, 'unreadable'],
])('an item with %s', (_description, startHarness, expectedErrorCode) => {
  test('does not hold back the items after it', async () => {
    const harness = await startHarness();

    const eventTypes = harness.server.account.trips[0].events.map(({ type }) => type);
    expect(eventTypes).toEqual(['accepted', 'arrived', 'on_board']);
    expect(harness.getSyncStatus()).toMatchObject({ waitingCount: 0, failedCount: 1 });
  });

  test('is still failed after a restart', async () => {
    const harness = await startHarness();

    await harness.startApp();

    expect(harness.getPendingUpdates()).toMatchObject([{ isFailed: true, errorCode: expectedErrorCode }]);
  });

  test('is removed when it is dismissed', async () => {
    const harness = await startHarness();

    await harness.services.sync.dismissUpdate(harness.getPendingUpdates()[0].key);
    await harness.startApp();

    expect(harness.getPendingUpdates()).toEqual([]);
  });
});

test('retrying a failed item sends it', async () => {
  const harness = await startWithRefusedItem();

  await harness.runAction(({ sync }) => sync.retryUpdate(harness.getPendingUpdates()[0].key));

  expect(harness.server.account.fixes).toHaveLength(1);
});

test('a refused milestone is no longer applied to the screen', async () => {
  const harness = await startOnTrip();
  harness.server.refuseNextRequest('POST /trips/{id}/events', 409, 'invalid-transition');

  await harness.recordEvent('arrived');

  expect(harness.getState().activeTrip.status).toBe('en_route_pickup');
});

test('a retry of the last failed milestone first sends the one that it follows', async () => {
  const harness = await startWithThreeItems();
  harness.server.refuseNextRequest('POST /trips/{id}/events', 404, 'not-found');
  await harness.setNetworkConnected(true);

  await harness.runAction(({ sync }) => sync.retryUpdate(harness.getPendingUpdates().at(-1).key));

  expect(harness.server.account.trips[0].status).toBe('on_board');
});
