import { logUnexpectedError } from '../core/errors.js';
import { QUERY_KEYS } from '../storage/queryKeys.js';
import { SESSION_KEY_PREFIX } from '../storage/storageKeys.js';

/** Loads and clears everything on the phone that belongs to the signed-in driver. */
export function createSessionData({
  storage,
  queryStorage,
  queues,
  serverState,
  offerExpiry,
  account,
  messages,
  fixRecorder,
  tracking,
}) {
  async function loadData(driverId) {
    await Promise.all(queues.map((queue) => queue.openQueue(driverId)));
    await Promise.all([
      serverState.loadDocument(),
      queryStorage.loadQueries(),
      messages.readMessageIds.loadValue(),
      fixRecorder.loadFixes(),
    ]);
    offerExpiry.dismissOverdueOffer();
    // Last, because the stored shift id starts tracking as soon as it matches the open shift.
    await tracking.loadTrackingShiftId();
  }

  async function initializeData(driver, driverState) {
    // An interrupted sign-out can leave the previous driver's keys.
    await storage.removeByPrefix(SESSION_KEY_PREFIX);
    await loadData(driver.id);
    await account.saveDriver(driver);
    await serverState.saveDocument(driverState);
  }

  /** Unsent queue items stay in storage for the driver's next sign-in. Never rejects. */
  async function clearData() {
    const steps = [
      ...queues.map((queue) => queue.closeQueue()),
      serverState.clearDocument(),
      messages.readMessageIds.clearValue(),
      fixRecorder.clearFixes(),
    ];
    await Promise.all(steps.map((step) => step.catch(logUnexpectedError)));
    queryStorage.queryClient.clear();
    await storage.removeByPrefix(SESSION_KEY_PREFIX).catch(logUnexpectedError);
  }

  return {
    isStored: () => queryStorage.isQueryStored(QUERY_KEYS.driver),
    loadData,
    initializeData,
    clearData,
  };
}
