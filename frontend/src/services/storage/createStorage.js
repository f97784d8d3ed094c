import { createSerialExecutor } from '../core/concurrency.js';
import { ServiceError } from '../core/errors.js';
import { createStore } from '../core/store.js';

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

/** JSON values in AsyncStorage, written in call order. A missing or unreadable value reads as null. */
export function createStorage(deviceStorage) {
  const hasWriteError = createStore(false);
  const runSerially = createSerialExecutor();

  async function runWrite(key, write) {
    try {
      await runSerially(write);
    } catch (cause) {
      hasWriteError.setSnapshot(true);
      throw new ServiceError('storage-failed', `Storage write failed for key '${key}'`, { cause });
    }
  }

  async function writeValue(key, value) {
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
    await runWrite(key, () => deviceStorage.setItem(key, text));
    hasWriteError.setSnapshot(false);
  }

  async function readValues(keys) {
    const entries = keys.length > 0 ? await deviceStorage.multiGet(keys) : [];
    return new Map(entries.map(([key, text]) => [key, parseValue(text)]));
  }

  async function listKeys(prefix) {
    const keys = await deviceStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).sort();
  }

  function removeByPrefix(prefix) {
    return runWrite(`${prefix}*`, async () => {
      const keys = await listKeys(prefix);
      if (keys.length > 0) await deviceStorage.multiRemove(keys);
    });
  }

  return {
    hasWriteError,
    readValue: async (key) => parseValue(await deviceStorage.getItem(key)),
    readValues,
    listKeys,
    writeValue,
    removeValue: (key) => runWrite(key, () => deviceStorage.removeItem(key)),
    removeByPrefix,
  };
}
