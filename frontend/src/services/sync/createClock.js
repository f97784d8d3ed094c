import { logUnexpectedError } from '../core/errors.js';
import { STORAGE_KEYS } from '../storage/storageKeys.js';

const MAX_IGNORED_OFFSET_MS = 5_000;
const MAX_ROUND_TRIP_MS = 4_000;
// A measurement is accurate to half its round trip, so a smaller difference is noise.
const MIN_OFFSET_CHANGE_MS = MAX_ROUND_TRIP_MS / 2;
// On shift, each location delivery reads the clock.
const MAX_READ_INTERVAL_MS = 15_000;
// An ordinary delay could equal a smaller offset.
const MIN_DETECTABLE_OFFSET_MS = 2 * 60_000;

/** The phone's clock, corrected by its last known offset from the server's. */
export function createClock({ deviceClock, storage }) {
  let offsetMs = 0;
  let lastDeviceNowMs = deviceClock.getNowMs();

  function setOffsetMs(nextOffsetMs) {
    offsetMs = nextOffsetMs;
    storage.writeValue(STORAGE_KEYS.clockOffsetMs, offsetMs).catch(logUnexpectedError);
  }

  function matchesOffset(differenceMs) {
    return (
      Math.abs(offsetMs) >= MIN_DETECTABLE_OFFSET_MS &&
      Math.abs(differenceMs - offsetMs) <= MAX_READ_INTERVAL_MS
    );
  }

  /**
   * Also adjusts the offset when the phone's clock was set back or corrected, since no response may arrive
   * for hours. Any other step forward looks like a suspended process, and only a response corrects it.
   */
  function getDeviceNowMs() {
    const deviceNowMs = deviceClock.getNowMs();
    const elapsedMs = deviceNowMs - lastDeviceNowMs;
    lastDeviceNowMs = deviceNowMs;
    if (elapsedMs < -MAX_IGNORED_OFFSET_MS) setOffsetMs(offsetMs - elapsedMs);
    else if (matchesOffset(elapsedMs)) setOffsetMs(0);
    return deviceNowMs;
  }

  const getNowMs = () => getDeviceNowMs() + offsetMs;

  /**
   * Returns the correction for the location samples of one delivery. Their time comes from the phone's
   * clock or from the satellites, whose time is already correct.
   */
  function getSampleOffsetMs(newestTimestampMs) {
    return matchesOffset(newestTimestampMs - getDeviceNowMs()) ? 0 : offsetMs;
  }

  function recordServerTime(serverTime, requestedAtDeviceMs) {
    const roundTripMs = getDeviceNowMs() - requestedAtDeviceMs;
    if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS) return;
    const measuredOffsetMs = Math.round(Date.parse(serverTime) - requestedAtDeviceMs - roundTripMs / 2);
    const nextOffsetMs = Math.abs(measuredOffsetMs) > MAX_IGNORED_OFFSET_MS ? measuredOffsetMs : 0;
    if (Math.abs(nextOffsetMs - offsetMs) >= MIN_OFFSET_CHANGE_MS) setOffsetMs(nextOffsetMs);
  }

  return {
    getNowMs,
    getTimestamp: () => new Date(getNowMs()).toISOString(),
    getDeviceNowMs,
    getSampleOffsetMs,
    recordServerTime,
    async loadOffset() {
      offsetMs = (await storage.readValue(STORAGE_KEYS.clockOffsetMs)) ?? 0;
    },
  };
}
