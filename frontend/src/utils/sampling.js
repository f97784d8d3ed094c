import { getDistanceM } from './distance.js';

const SAMPLING_THRESHOLDS = {
  on_trip: { intervalMs: 15_000, distanceM: 50 },
  available: { intervalMs: 60_000, distanceM: 200 },
};
const MAX_ACCURACY_M = 100;
const MAX_FUTURE_OFFSET_MS = 5 * 60_000;

/** The platforms report an unknown accuracy, speed or heading as a negative number. */
function normalizeMeasurement(value) {
  return Number.isFinite(value) && value >= 0 ? value : null;
}

/** Converts a platform location sample to a position on the corrected clock. */
export function normalizeSample(sample, clockOffsetMs) {
  return {
    atMs: Math.round(sample.timestampMs + clockOffsetMs),
    lat: sample.lat,
    lng: sample.lng,
    accuracyM: normalizeMeasurement(sample.accuracyM),
    speedMps: normalizeMeasurement(sample.speedMps),
    headingDeg: normalizeMeasurement(sample.headingDeg),
  };
}

function hasValidCoordinates({ lat, lng }) {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return Number.isFinite(lat) && Number.isFinite(lng) && isInRange && !(lat === 0 && lng === 0);
}

export function isFutureDated(position, nowMs) {
  return position.atMs > nowMs + MAX_FUTURE_OFFSET_MS;
}

export function isPositionPlausible(position, shiftStartedAtMs, nowMs) {
  const isDuringShift = position.atMs >= shiftStartedAtMs && !isFutureDated(position, nowMs);
  return isDuringShift && hasValidCoordinates(position) && position.accuracyM !== null;
}

export function isPositionAccurate(position) {
  return position.accuracyM <= MAX_ACCURACY_M;
}

/** Applies "time OR distance" since `lastFix`. A repeated or out-of-order position is never recorded. */
export function shouldRecordFix(position, lastFix, availability) {
  if (lastFix === null) return true;
  const { intervalMs, distanceM } = SAMPLING_THRESHOLDS[availability];
  const elapsedMs = position.atMs - lastFix.atMs;
  return elapsedMs > 0 && (elapsedMs >= intervalMs || getDistanceM(lastFix, position) >= distanceM);
}
