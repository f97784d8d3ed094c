import { formatAge, formatDuration, formatTimer } from '../formatDuration.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

test.each([
  [-5000, '00:00'],
  [150_999, '02:30'],
  [HOUR_MS, '1:00:00'],
  [26 * HOUR_MS + 14 * MINUTE_MS + 8000, '26:14:08'],
])('formats a timer of %i ms as %s', (durationMs, expectedText) => {
  expect(formatTimer(durationMs)).toBe(expectedText);
});

test.each([
  [59_000, '0 min'],
  [38 * MINUTE_MS, '38 min'],
  [8 * HOUR_MS + 38 * MINUTE_MS, '8 h 38 min'],
])('formats a duration of %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [-400, '0 s ago'],
  [59_999, '59 s ago'],
  [MINUTE_MS, '1 min ago'],
  [2.5 * HOUR_MS, '2 h ago'],
])('formats an age of %i ms as %s', (ageMs, expectedText) => {
  expect(formatAge(ageMs)).toBe(expectedText);
});
