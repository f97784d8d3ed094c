import { buildPosition } from '../../services/__tests__/support/builders.js';
import { isPositionPlausible, normalizeSample, shouldRecordFix } from '../sampling.js';

test.each([
  ['on_trip', 14_999, 49, false],
  ['on_trip', 15_000, 0, true],
  ['on_trip', 1_000, 51, true],
  ['available', 59_999, 199, false],
  ['available', 60_000, 0, true],
  ['available', 1_000, 201, true],
  ['on_trip', 0, 800, false],
  ['on_trip', -20_000, 800, false],
])('%s, %i ms and %i m after the last fix, records: %s', (availability, elapsedMs, distanceM, expected) => {
  const lastFix = { atMs: 0, ...buildPosition(0) };
  const position = { atMs: elapsedMs, ...buildPosition(distanceM) };

  expect(shouldRecordFix(position, lastFix, availability)).toBe(expected);
});

test.each([
  [{}, true],
  [{ lat: 0, lng: 0 }, false],
  [{ lat: 91 }, false],
  [{ lng: -181 }, false],
  [{ lat: NaN }, false],
  [{ lng: null }, false],
  [{ accuracyM: null }, false],
  [{ atMs: -1 }, false],
  [{ atMs: 300_001 }, false],
])('a position with %p is plausible: %s', (fields, expected) => {
  const position = { atMs: 0, accuracyM: 5, ...buildPosition(0), ...fields };

  expect(isPositionPlausible(position, 0, 0)).toBe(expected);
});

test('rounds a fractional timestamp after adding the clock offset', () => {
  expect(normalizeSample({ timestampMs: 1_000.6 }, 30_000).atMs).toBe(31_001);
});
