import { createDerivedStore } from '../core/store.js';
import { isWaiting } from '../queue/queueItems.js';

/** Each fix is one update. A batch counts as one until the queue has read it. */
function countUpdates(items) {
  return items.reduce(
    (count, item) => count + (item.type === 'fixes' && item.isLoaded ? item.payload.length : 1),
    0,
  );
}

function buildRow(item, count) {
  const { key, type, payload, at, errorCode } = item;
  const eventType = type === 'trip_event' ? payload.type : null;
  return { key, type, eventType, count, at, isFailed: !isWaiting(item), errorCode };
}

const isWaitingBatch = (item) => item.type === 'fixes' && isWaiting(item);

/** Returns one row per item, except that the first waiting fix batch represents all of them. */
function buildRows(items) {
  const waitingBatches = items.filter(isWaitingBatch);
  return items
    .filter((item) => !isWaitingBatch(item) || item === waitingBatches[0])
    .map((item) => buildRow(item, countUpdates(isWaitingBatch(item) ? waitingBatches : [item])));
}

/** The driver's view of all queues together. */
export function createPendingUpdates({ queues, connectivity, storage }) {
  const itemStores = queues.map((queue) => queue.items);

  const status = createDerivedStore(
    [connectivity.store, storage.hasWriteError, ...itemStores],
    ({ isOffline }, hasStorageError, ...itemLists) => {
      const items = [].concat(...itemLists);
      const waitingItems = items.filter(isWaiting);
      return {
        isOffline,
        waitingCount: countUpdates(waitingItems),
        failedCount: items.length - waitingItems.length,
        hasStorageError,
      };
    },
  );

  const findQueue = (key) =>
    queues.find((queue) => queue.items.getSnapshot().some((item) => item.key === key));

  return {
    status,
    pendingUpdates: createDerivedStore(itemStores, (...itemLists) => buildRows(itemLists.flat())),
    retryUpdate: async (key) => findQueue(key)?.retryItem(key),
    dismissUpdate: async (key) => findQueue(key)?.removeItem(key),
  };
}
