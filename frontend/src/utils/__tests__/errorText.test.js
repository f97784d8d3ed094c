import { getErrorText } from '../errorText.js';

test("explains a known code in a driver's words", () => {
  expect(getErrorText('invalid-transition')).toBe('This trip changed. Check its current stage.');
});

test('says what to do about an unknown code', () => {
  expect(getErrorText('code-from-a-newer-server')).toBe('Something went wrong. Try again, or call dispatch.');
});
