import { logUnexpectedError } from '../core/errors.js';
import { STORAGE_KEYS } from '../storage/storageKeys.js';

const MAX_IGNORED_OFFSET_MS = 5_000;
const MAX_ROUND_TRIP_MS = 4_000;
// A measurement is accurate to half its round trip, so a smaller difference is noise.
const MIN_OFFSET_CHANGE_MS = MAX_ROUND_TRIP_MS / 2;

/** The phone's clock, corrected by its last known offset from the server's. */
export function createClock({ deviceClock, storage }) {
  let offsetMs = 0;

  const getNowMs = () => deviceClock.getNowMs() + offsetMs;

  function recordServerTime(serverTime, requestedAtDeviceMs) {
    const roundTripMs = deviceClock.getNowMs() - requestedAtDeviceMs;
    if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS) return;
    const measuredOffsetMs = Math.round(Date.parse(serverTime) - requestedAtDeviceMs - roundTripMs / 2);
    const nextOffsetMs = Math.abs(measuredOffsetMs) > MAX_IGNORED_OFFSET_MS ? measuredOffsetMs : 0;
    if (Math.abs(nextOffsetMs - offsetMs) < MIN_OFFSET_CHANGE_MS) return;
    offsetMs = nextOffsetMs;
    storage.writeValue(STORAGE_KEYS.clockOffsetMs, offsetMs).catch(logUnexpectedError);
  }

  return {
    getNowMs,
    getTimestamp: () => new Date(getNowMs()).toISOString(),
    getDeviceNowMs: () => deviceClock.getNowMs(),
    getOffsetMs: () => offsetMs,
    recordServerTime,
    async load() {
      offsetMs = (await storage.readValue(STORAGE_KEYS.clockOffsetMs)) ?? 0;
    },
  };
}
