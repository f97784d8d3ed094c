import { createPersistedStore } from '../storage/createPersistedStore.js';
import { getQueueKeyPrefix, STORAGE_KEYS } from '../storage/storageKeys.js';
import { deleteItemFile } from './createUploadQueue.js';
import { buildLoadedItem } from './queueItems.js';

const RETENTION_MS = 30 * 24 * 60 * 60_000;

/** Keeps a deactivated driver's unsent items for RETENTION_MS, in case dispatch reactivates the account. */
export function createQueueRetention({ storage, clock, files }) {
  const deactivations = createPersistedStore({ storage, key: STORAGE_KEYS.deactivations, initialValue: [] });

  function startRetention(driverId) {
    return deactivations.updateValue((entries) => [...entries, { driverId, atMs: clock.getNowMs() }]);
  }

  function cancelRetention(driverId) {
    return deactivations.updateValue((entries) => entries.filter((entry) => entry.driverId !== driverId));
  }

  async function deleteQueues(driverId) {
    const keyPrefix = getQueueKeyPrefix(driverId);
    for (const [key, value] of await storage.readValues(await storage.listKeys(keyPrefix))) {
      await deleteItemFile(files, buildLoadedItem(key, value));
    }
    await storage.removeByPrefix(keyPrefix);
    await cancelRetention(driverId);
  }

  async function deleteExpiredQueues() {
    for (const { driverId, atMs } of deactivations.getSnapshot()) {
      if (clock.getNowMs() - atMs > RETENTION_MS) await deleteQueues(driverId);
    }
  }

  return { loadDeactivations: deactivations.loadValue, startRetention, cancelRetention, deleteExpiredQueues };
}
