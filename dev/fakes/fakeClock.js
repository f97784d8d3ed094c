/** Fakes the phone's clock: `getBaseTimeMs()` plus an adjustable offset. */
export function createFakeClock(getBaseTimeMs = () => Date.now()) {
  let offsetMs = 0;

  return {
    getNowMs: () => getBaseTimeMs() + offsetMs,

    // Controls
    setOffsetMs(nextOffsetMs) {
      offsetMs = nextOffsetMs;
    },
  };
}
