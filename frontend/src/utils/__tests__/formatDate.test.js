import { formatDay, formatDayAndTime, formatMonth, formatTime, getDayKey } from '../formatDate.js';

test.each([
  ['America/Chicago', '10:40\u00A0AM'],
  ['America/New_York', '11:40\u00A0AM'],
  ['America/Jamaica', '10:40\u00A0AM'],
])('formats a summer time in %s', (timeZone, expectedText) => {
  expect(formatTime('2027-07-07T15:40:00Z', timeZone)).toBe(expectedText);
});

test('formats the day in the zone when UTC has passed midnight', () => {
  expect(formatDay('2027-01-08T03:00:00Z', 'America/Chicago')).toBe('Thu, Jan 7');
});

test('formats the day and time of epoch milliseconds', () => {
  const atMs = Date.parse('2027-01-07T15:40:00Z');

  expect(formatDayAndTime(atMs, 'America/Chicago')).toBe('Thu, Jan 7, 9:40\u00A0AM');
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
