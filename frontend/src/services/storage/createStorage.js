import { createSerialExecutor } from '../core/concurrency.js';
import { ServiceError } from '../core/errors.js';
import { createDerivedStore, createStore } from '../core/store.js';
import { QUEUE_KEY_PREFIX } from './storageKeys.js';

// Queue items survive app updates. A release that changes a stored shape raises this and converts old values.
const FORMAT_VERSION = 1;

function parseValue(text) {
  try {
    const record = JSON.parse(text);
    return record?.formatVersion === FORMAT_VERSION ? record.value : null;
  } catch {
    return null;
  }
}

function throwReadError(key, cause) {
  throw new ServiceError('storage-failed', `Storage read failed for key '${key}'`, { cause });
}

/**
 * JSON values in AsyncStorage, written in call order. A missing or malformed value reads as null. A read
 * error rejects instead, because the value may be intact.
 */
export function createStorage(deviceStorage) {
  const writeErrors = createStore({ lastWrite: false, lastQueueWrite: false });
  const runSerially = createSerialExecutor();

  /** A full database still overwrites small values, so only a stored queue item shows that recording works. */
  function setWriteError(key, hasError) {
    const queueFields = key.startsWith(QUEUE_KEY_PREFIX) ? { lastQueueWrite: hasError } : {};
    writeErrors.mergeSnapshot({ lastWrite: hasError, ...queueFields });
  }

  async function runWrite(key, write) {
    try {
      await runSerially(write);
    } catch (cause) {
      setWriteError(key, true);
      throw new ServiceError('storage-failed', `Storage write failed for key '${key}'`, { cause });
    }
  }

  async function writeValue(key, value) {
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
    await runWrite(key, () => deviceStorage.setItem(key, text));
    setWriteError(key, false);
  }

  async function readValue(key) {
    return parseValue(await deviceStorage.getItem(key).catch((cause) => throwReadError(key, cause)));
  }

  async function readValues(keys) {
    if (keys.length === 0) return new Map();
    const entries = await deviceStorage.multiGet(keys).catch((cause) => throwReadError(keys[0], cause));
    return new Map(entries.map(([key, text]) => [key, parseValue(text)]));
  }

  async function listKeys(prefix) {
    const keys = await deviceStorage.getAllKeys().catch((cause) => throwReadError(`${prefix}*`, cause));
    return keys.filter((key) => key.startsWith(prefix)).sort();
  }

  function removeByPrefix(prefix) {
    return runWrite(`${prefix}*`, async () => {
      const keys = await listKeys(prefix);
      if (keys.length > 0) await deviceStorage.multiRemove(keys);
    });
  }

  return {
    hasWriteError: createDerivedStore(
      [writeErrors],
      ({ lastWrite, lastQueueWrite }) => lastWrite || lastQueueWrite,
    ),
    readValue,
    readValues,
    listKeys,
    writeValue,
    removeValue: (key) => runWrite(key, () => deviceStorage.removeItem(key)),
    removeByPrefix,
  };
}
