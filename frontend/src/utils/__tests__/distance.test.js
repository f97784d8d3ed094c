import { getDistanceM } from '../distance.js';

test.each([
  ['latitude', { lat: 61, lng: 10 }, 111_195],
  ['longitude', { lat: 60, lng: 11 }, 55_597],
])('measures one degree of %s at 60 degrees north', (_axis, to, expectedDistanceM) => {
  expect(Math.round(getDistanceM({ lat: 60, lng: 10 }, to))).toBe(expectedDistanceM);
});
