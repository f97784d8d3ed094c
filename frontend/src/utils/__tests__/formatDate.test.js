import { formatDay, formatDayAndTime, formatMonth, formatTime, getDayKey } from '../formatDate.js';

// \s also matches the narrow no-break space that some ICU versions put before AM and PM.
test.each([
  ['America/Chicago', /^10:40\sAM$/],
  ['America/New_York', /^11:40\sAM$/],
  ['America/Jamaica', /^10:40\sAM$/],
])('formats a summer time in %s', (timeZone, expectedPattern) => {
  expect(formatTime('2027-07-07T15:40:00Z', timeZone)).toMatch(expectedPattern);
});

test('formats the day in the zone when UTC has passed midnight', () => {
  expect(formatDay('2027-01-08T03:00:00Z', 'America/Chicago')).toBe('Thu, Jan 7');
});

test('formats the day and time of epoch milliseconds', () => {
  const atMs = Date.parse('2027-01-07T15:40:00Z');

  expect(formatDayAndTime(atMs, 'America/Chicago')).toMatch(/^Thu, Jan 7, 9:40\sAM$/);
});

test('formats the month in the zone when UTC has entered a new year', () => {
  expect(formatMonth('2027-01-01T03:00:00Z', 'America/Chicago')).toBe('December 2026');
});

test.each([
  ['2027-01-08T05:59:59Z', '2027-01-07'],
  ['2027-01-08T06:00:00Z', '2027-01-08'],
])('gives %s the day key %s in Chicago', (at, expectedKey) => {
  expect(getDayKey(at, 'America/Chicago')).toBe(expectedKey);
});
