import { formatCount } from '../formatCount.js';

test.each([
  [0, '0 trips'],
  [1, '1 trip'],
  [2, '2 trips'],
])('formats a count of %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'trip')).toBe(expectedText);
});
