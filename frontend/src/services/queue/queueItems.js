/**
 * @typedef {object} QueueItem
 * @property {string} key Storage key: `<prefix><sequence number>/<type>`.
 * @property {string} type
 * @property {boolean} isLoaded False for a fix batch whose stored value has not been read yet.
 * @property {object | object[] | null} payload The request, or the list of fixes.
 * @property {string | null} at When the item was enqueued.
 * @property {string | null} errorCode Set once the item has failed.
 */

const SEQUENCE_DIGIT_COUNT = 12;

/** Pads the sequence number so that sorting the keys as text gives the queue order. */
export function buildItemKey(keyPrefix, sequenceNumber, type) {
  return `${keyPrefix}${String(sequenceNumber).padStart(SEQUENCE_DIGIT_COUNT, '0')}/${type}`;
}

export function parseItemKey(key) {
  const [sequenceText, type] = key.split('/').slice(-2);
  return { sequenceNumber: Number(sequenceText), type };
}

/** @returns {QueueItem} */
export function buildUnloadedItem(key) {
  return { key, type: parseItemKey(key).type, isLoaded: false, payload: null, at: null, errorCode: null };
}

/** @returns {QueueItem} A failed item of type 'unreadable' when `storedValue` is null. */
export function buildLoadedItem(key, storedValue) {
  const fields = storedValue ?? { type: 'unreadable', errorCode: 'unreadable' };
  return { ...buildUnloadedItem(key), ...fields, isLoaded: true };
}

export function isWaiting(item) {
  return item.errorCode === null;
}
