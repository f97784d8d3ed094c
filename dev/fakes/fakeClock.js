/** Fakes the phone's clock: `getBaseTimeMs()` plus an adjustable offset. */
export function createFakeClock(getBaseTimeMs = () => Date.now()) {
  let offsetMs = 0;

  return {
    getNowMs: () => getBaseTimeMs() + offsetMs,

    // Controls
    setOffsetMs(nextOffsetMs) {
      offsetMs = nextOffsetMs;
    },
    /** Moves the clock without firing a timer, as time passes for an Android app in the background. */
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
