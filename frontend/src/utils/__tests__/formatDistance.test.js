import { formatDistance } from '../formatDistance.js';

test.each([
  [4200, 'mi', '2.6 mi'],
  [4200, 'km', '4.2 km'],
  [0, 'mi', '0.0 mi'],
])('formats %i m in %s as %s', (distanceM, distanceUnit, expectedText) => {
  expect(formatDistance(distanceM, distanceUnit)).toBe(expectedText);
});
