import { getInitials } from '../initials.js';

test.each([
  ['Dana Okafor', 'DO'],
  ['  élodie  van der Berg ', 'ÉB'],
  ['Marcus', 'M'],
  ['𠮷田 Ken', '𠮷K'],
])('gives "%s" the initials %s', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
