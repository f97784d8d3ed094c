import { buildHandBackEvent } from '../../utils/tripRules.js';
import { postDeletionRequest } from '../api/accountApi.js';
import { postShiftEnd, postShiftStart } from '../api/shiftsApi.js';
import { postLocations } from '../api/trackingApi.js';
import { postDecline, postTripEvent } from '../api/tripsApi.js';
import { ServiceError } from '../core/errors.js';
import { QUERY_KEYS } from '../storage/queryKeys.js';
import { createQueue } from './createQueue.js';
import { isWaiting } from './queueItems.js';

// Valid fixes get these codes after a failed shift start or a clock that was set forward. Their batch is kept
// as failed so that the driver is told.
const BATCH_FAILURE_CODES = ['unknown-shift', 'future-dated'];

/**
 * The server refuses the decline of an offer that it holds as accepted, which happens when the response
 * to Accept was lost. The driver never saw that trip start, so the decline hands it back.
 */
async function postDeclineOrHandBack(client, decline) {
  try {
    return await postDecline(client, decline);
  } catch (error) {
    if (error.code !== 'invalid-transition') throw error;
    return postTripEvent(client, buildHandBackEvent(decline));
  }
}

/** The queue of shift starts and ends, declines, trip events, fixes and the deletion request. */
export function createWriteQueue({ storage, clock, sessionClient, serverState, queryStorage }) {
  const queue = createQueue({
    name: 'writes',
    storage,
    clock,
    sendItem,
    onItemFailed: serverState.requestRefresh,
  });

  async function handleBatchResponse(response) {
    const rejection = response.rejectedFixes.find(({ code }) => BATCH_FAILURE_CODES.includes(code));
    if (rejection) {
      const { id, code } = rejection;
      throw new ServiceError(code, `Fix '${id}' was rejected with code '${code}'`, { isPermanent: true });
    }
    await serverState.refreshIfOutdated(response);
  }

  const handlersByType = {
    shift_start: { postPayload: postShiftStart, handleResponse: serverState.saveDocument },
    shift_end: { postPayload: postShiftEnd, handleResponse: serverState.saveDocument },
    decline: { postPayload: postDeclineOrHandBack, handleResponse: serverState.saveDocument },
    trip_event: { postPayload: postTripEvent, handleResponse: serverState.saveDocument },
    fixes: { postPayload: postLocations, handleResponse: handleBatchResponse },
    deletion_request: {
      postPayload: postDeletionRequest,
      handleResponse: (driver) => queryStorage.saveQueryData(QUERY_KEYS.driver, driver),
    },
  };

  /** Stores the response before the queue removes the item, so a restart finds the write in one of them. */
  async function sendItem({ type, payload }) {
    const { postPayload, handleResponse } = handlersByType[type];
    await handleResponse(await postPayload(sessionClient, payload));
  }

  /** Resolves once no waiting item satisfies `isRequired`, without waiting for the items after those. */
  async function flushRequiredItems(isRequired) {
    const findRequiredItem = () =>
      queue.items.getSnapshot().find((item) => isWaiting(item) && isRequired(item));
    if (!findRequiredItem()) return;
    await new Promise((resolve) => {
      const unsubscribe = queue.items.subscribe(() => {
        if (!findRequiredItem()) resolve();
      });
      queue.flushNow().then(unsubscribe).then(resolve);
    });
    const unsentItem = findRequiredItem();
    if (unsentItem)
      throw new ServiceError('network-unavailable', `Item '${unsentItem.key}' must be sent first`);
  }

  /**
   * A write depends on the ones before it, so the failed ones are retried together. They are reset newest
   * first, so that no shift start is ever waiting without its end.
   */
  function retryFailedItems() {
    const failedItems = queue.items.getSnapshot().filter((item) => !isWaiting(item));
    return queue.retryItems(failedItems.map(({ key }) => key).reverse());
  }

  return { ...queue, flushRequiredItems, retryItem: retryFailedItems };
}
