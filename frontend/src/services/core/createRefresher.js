import { shareConcurrentCalls } from './concurrency.js';
import { createDeadline } from './deadline.js';
import { logUnexpectedError } from './errors.js';

/** Runs `fetchResource` after each refresh request, with backoff until it succeeds. Never rejects. */
export function createRefresher({ clock, fetchResource }) {
  const retryDeadline = createDeadline(clock);
  let isStale = false;

  const refreshIfDue = shareConcurrentCalls(async () => {
    // A request made during a fetch needs another fetch, because the response may predate its cause.
    while (isStale && retryDeadline.isDue()) {
      isStale = false;
      try {
        await fetchResource();
        retryDeadline.resetBackoff();
      } catch (error) {
        isStale = true;
        retryDeadline.scheduleRetry();
        logUnexpectedError(error);
      }
    }
  });

  function requestRefresh() {
    isStale = true;
    retryDeadline.setDelay(0);
    return refreshIfDue();
  }

  return { requestRefresh, refreshIfDue };
}
