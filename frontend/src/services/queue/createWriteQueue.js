import { postDeletionRequest } from '../api/accountApi.js';
import { postShiftEnd, postShiftStart } from '../api/shiftsApi.js';
import { postLocations } from '../api/trackingApi.js';
import { postDecline, postTripEvent } from '../api/tripsApi.js';
import { ServiceError } from '../core/errors.js';
import { QUERY_KEYS } from '../storage/queryKeys.js';
import { createQueue } from './createQueue.js';

/** The queue of shift starts and ends, declines, trip events, fixes and the deletion request. */
export function createWriteQueue({ storage, clock, sessionClient, serverState, queryStorage }) {
  /** Fixes of a shift whose start failed are kept as failed, since they become valid if it is retried. */
  async function handleBatchResponse(response) {
    if (response.rejectedFixes.some(({ code }) => code === 'unknown-shift')) {
      throw new ServiceError('unknown-shift', "The server has no shift with the batch's shiftId", {
        isPermanent: true,
      });
    }
    await serverState.refreshIfOutdated(response);
  }

  const handlersByType = {
    shift_start: { postPayload: postShiftStart, handleResponse: serverState.saveDocument },
    shift_end: { postPayload: postShiftEnd, handleResponse: serverState.saveDocument },
    decline: { postPayload: postDecline, handleResponse: serverState.saveDocument },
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

  return createQueue({ name: 'writes', storage, clock, sendItem, onItemFailed: serverState.requestRefresh });
}
