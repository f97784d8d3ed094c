import { logUnexpectedError, ServiceError } from '../core/errors.js';
import { createStore } from '../core/store.js';
import { getQueueKeyPrefix } from '../storage/storageKeys.js';
import { buildItemKey, buildLoadedItem, buildUnloadedItem, parseItemKey } from './queueItems.js';

const LOAD_CHUNK_SIZE = 10;

/**
 * The items of one queue, one storage key each, mirrored in `items` after each successful write.
 * The caller runs one operation at a time.
 */
export function createQueueStorage({ name, storage }) {
  const items = createStore([]);
  let keyPrefix = null;
  let nextSequenceNumber = 0;

  async function readItems(queueItems, selectedItems) {
    const values = await storage.readValues(selectedItems.map((item) => item.key));
    return queueItems.map((item) =>
      values.has(item.key) ? buildLoadedItem(item.key, values.get(item.key)) : item,
    );
  }

  /** Leaves older fix batches unread, so that start-up time does not grow with a backlog. */
  async function openQueue(driverId) {
    const driverKeyPrefix = `${getQueueKeyPrefix(driverId)}${name}/`;
    const keys = await storage.listKeys(driverKeyPrefix);
    const queueItems = keys.map(buildUnloadedItem);
    const requiredItems = queueItems.filter(
      (item, index) => item.type !== 'fixes' || index >= keys.length - LOAD_CHUNK_SIZE,
    );
    const openedItems = await readItems(queueItems, requiredItems);
    keyPrefix = driverKeyPrefix;
    nextSequenceNumber = keys.length > 0 ? parseItemKey(keys.at(-1)).sequenceNumber + 1 : 0;
    items.setSnapshot(openedItems);
  }

  function closeQueue() {
    keyPrefix = null;
    items.setSnapshot([]);
  }

  async function loadNextChunk() {
    const unloadedItems = items.getSnapshot().filter((item) => !item.isLoaded);
    items.setSnapshot(await readItems(items.getSnapshot(), unloadedItems.slice(0, LOAD_CHUNK_SIZE)));
  }

  async function appendItem(type, payload, at) {
    if (keyPrefix === null) {
      throw new ServiceError('session-ended', `Queue '${name}' is closed and cannot store type '${type}'`);
    }
    const key = buildItemKey(keyPrefix, nextSequenceNumber, type);
    const value = { payload, at, errorCode: null };
    try {
      await storage.writeValue(key, value);
    } catch (error) {
      // AsyncStorage on iOS keeps the value of a failed write in memory, and stores it with the next write.
      await storage.removeValue(key).catch(logUnexpectedError);
      throw error;
    }
    nextSequenceNumber += 1;
    items.setSnapshot([...items.getSnapshot(), buildLoadedItem(key, value)]);
  }

  const findItem = (key) => items.getSnapshot().findLast((item) => item.key === key);

  async function updateItem(key, fields) {
    const item = findItem(key);
    if (!item || item.type === 'unreadable') return;
    const value = { payload: item.payload, at: item.at, errorCode: item.errorCode, ...fields };
    await storage.writeValue(key, value);
    items.setSnapshot(items.getSnapshot().map((other) => (other === item ? { ...item, ...value } : other)));
  }

  /** Returns the removed item, or undefined when this queue does not hold `key`. */
  async function removeItem(key) {
    const item = findItem(key);
    if (!item) return undefined;
    await storage.removeValue(key);
    items.setSnapshot(items.getSnapshot().filter((other) => other !== item));
    return item;
  }

  return { items, openQueue, closeQueue, loadNextChunk, appendItem, updateItem, removeItem };
}
