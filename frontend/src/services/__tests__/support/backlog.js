import { buildPosition, START_TIME_MS } from './builders.js';

export const DAY_FIX_COUNT = 30_000;

const FIX_INTERVAL_MS = (24 * 60 * 60_000) / DAY_FIX_COUNT;
const SPEED_MPS = 20.123456789012345;

/** Drives until `fixCount` more fixes are recorded. Each number has all its digits, as from a receiver. */
export function recordFixes(harness, fixCount) {
  const samples = Array.from({ length: fixCount }, (_, index) => {
    const timestampMs = harness.getNowMs() + (index + 1) * FIX_INTERVAL_MS;
    return {
      timestampMs,
      lat: buildPosition(((timestampMs - START_TIME_MS) / 1_000) * SPEED_MPS).lat,
      lng: -89.38412345678901,
      accuracyM: 12.345678901234567,
      speedMps: SPEED_MPS,
      headingDeg: 359.12345678901234,
    };
  });
  harness.advanceClock(fixCount * FIX_INTERVAL_MS);
  return harness.emitSamples(samples);
}
