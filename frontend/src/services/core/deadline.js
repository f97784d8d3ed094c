const BASE_RETRY_DELAY_MS = 2_000;
export const MAX_RETRY_DELAY_MS = 30_000;

/** Returns a capped exponential delay. Jitter spreads a fleet's retries after a server restart. */
export function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Returns a deadline that its owner polls, because Android stops JavaScript timers in the background.
 * It is due until a delay is set.
 */
export function createDeadline(clock) {
  let scheduledAtMs = 0;
  let dueAtMs = 0;
  let failureCount = 0;

  function setDelay(delayMs) {
    scheduledAtMs = clock.getDeviceNowMs();
    dueAtMs = scheduledAtMs + delayMs;
  }

  return {
    setDelay,
    scheduleRetry() {
      setDelay(getRetryDelayMs(failureCount));
      failureCount += 1;
    },
    resetBackoff() {
      failureCount = 0;
    },
    isDue() {
      const nowMs = clock.getDeviceNowMs();
      // A clock that was set back must not postpone the deadline.
      return nowMs >= dueAtMs || nowMs < scheduledAtMs;
    },
  };
}
