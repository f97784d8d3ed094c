import { createSerialExecutor, shareConcurrentCalls } from '../core/concurrency.js';
import { createDeadline } from '../core/deadline.js';
import { logUnexpectedError } from '../core/errors.js';
import { createQueueStorage } from './createQueueStorage.js';
import { isWaiting } from './queueItems.js';

const MAX_FIXES_PER_BATCH = 100;
const FIX_FLUSH_INTERVAL_MS = 15_000;

/**
 * A durable FIFO queue with one sender. An item is removed only after `sendItem` resolves. A rejection
 * with `isPermanent` marks the item failed and the queue continues; any other is retried without limit.
 */
export function createQueue({ name, storage, clock, sendItem, onItemFailed, onItemRemoved }) {
  const queueStorage = createQueueStorage({ name, storage });
  const { items } = queueStorage;
  const runSerially = createSerialExecutor();
  const flushDeadline = createDeadline(clock);
  let inFlightKey = null;

  const findNextItem = () => items.getSnapshot().find(isWaiting);

  /** Runs serially with enqueueFix, so that no fix joins a batch after the sender has read it. */
  function claimNextItem() {
    return runSerially(async () => {
      while (findNextItem()?.isLoaded === false) await queueStorage.loadNextChunk();
      const item = findNextItem();
      inFlightKey = item?.key ?? null;
      return item;
    });
  }

  async function removeItem(key) {
    const item = await runSerially(() => queueStorage.removeItem(key));
    if (item) await onItemRemoved?.(item);
  }

  async function deliverItem(item) {
    try {
      await sendItem(item);
    } catch (error) {
      if (!error.isPermanent) throw error;
      await runSerially(() => queueStorage.updateItem(item.key, { errorCode: error.code }));
      await onItemFailed?.(item);
      return;
    }
    await removeItem(item.key);
  }

  /** Sends until the queue is empty or a retry is scheduled. Never rejects. */
  const flushQueue = shareConcurrentCalls(async () => {
    if (!findNextItem()) return;
    try {
      for (let item = await claimNextItem(); item; item = await claimNextItem()) {
        flushDeadline.setDelay(item.type === 'fixes' ? FIX_FLUSH_INTERVAL_MS : 0);
        await deliverItem(item);
        flushDeadline.resetBackoff();
      }
    } catch (error) {
      inFlightKey = null;
      flushDeadline.scheduleRetry();
      logUnexpectedError(error);
    }
  });

  async function flushIfDue() {
    if (flushDeadline.isDue()) await flushQueue();
  }

  function flushNow() {
    flushDeadline.setDelay(0);
    return flushQueue();
  }

  /** Resolves when the item is stored, and sends it without making the caller wait. */
  async function enqueueItem(type, payload) {
    await runSerially(() => queueStorage.appendItem(type, payload, clock.getTimestamp()));
    flushNow();
  }

  function canExtendBatch(item) {
    const isIdleBatch =
      item?.type === 'fixes' && item.isLoaded && isWaiting(item) && item.key !== inFlightKey;
    return isIdleBatch && item.payload.length < MAX_FIXES_PER_BATCH;
  }

  /** Resolves when the fix is stored. The next due flush sends it. */
  function enqueueFix(fix) {
    return runSerially(() => {
      const lastItem = items.getSnapshot().at(-1);
      return canExtendBatch(lastItem)
        ? queueStorage.updateItem(lastItem.key, { payload: [...lastItem.payload, fix] })
        : queueStorage.appendItem('fixes', [fix], fix.at);
    });
  }

  async function retryItems(keys) {
    await runSerially(async () => {
      for (const key of keys) await queueStorage.updateItem(key, { errorCode: null });
    });
    flushNow();
  }

  /** Reads the remaining fix batches in chunks, between which an enqueue can run. */
  const loadBacklog = shareConcurrentCalls(async () => {
    while (items.getSnapshot().some((item) => !item.isLoaded)) await runSerially(queueStorage.loadNextChunk);
  });

  return {
    items,
    openQueue: (driverId) => runSerially(() => queueStorage.openQueue(driverId)),
    closeQueue: () => runSerially(queueStorage.closeQueue),
    loadBacklog,
    enqueueItem,
    enqueueFix,
    flushIfDue,
    flushNow,
    retryItem: (key) => retryItems([key]),
    retryItems,
    removeItem,
  };
}
