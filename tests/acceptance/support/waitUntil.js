import { setImmediate, setTimeout } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 5;

/**
 * Resolves with the result of `assertion` once it stops throwing. Testing Library's `waitFor` cannot wait
 * for real I/O here, because it advances the fake clock between attempts.
 */
export async function waitUntil(assertion, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  await setImmediate();
  while (true) {
    // React Query and React Navigation notify their observers from zero-delay timers.
    jest.advanceTimersByTime(0);
    try {
      return await assertion();
    } catch (error) {
      if (timeoutSignal.aborted) throw error;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
