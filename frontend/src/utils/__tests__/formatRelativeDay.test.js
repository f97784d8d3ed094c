import { formatRelativeDay } from '../formatRelativeDay.js';

// 11:30 PM in Chicago, on the night before a 23-hour day.
const NOW_MS = Date.parse('2027-03-14T05:30:00Z');

test.each([
  ['2027-03-13T05:59:00Z', 'Fri, Mar 12'],
  ['2027-03-14T05:59:00Z', 'Today'],
  ['2027-03-14T06:00:00Z', 'Tomorrow'],
  ['2027-03-15T05:00:00Z', 'Mon, Mar 15'],
])('formats %s as "%s"', (at, expectedText) => {
  expect(formatRelativeDay(at, NOW_MS, 'America/Chicago')).toBe(expectedText);
});
