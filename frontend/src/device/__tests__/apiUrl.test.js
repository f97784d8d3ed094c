import { parseApiUrl } from '../apiUrl.js';

test('removes surrounding spaces and a final slash', () => {
  expect(parseApiUrl(' https://curbline.example.com/ ', { isRelease: true })).toBe(
    'https://curbline.example.com',
  );
});

test('accepts HTTP in a development build', () => {
  expect(parseApiUrl('http://localhost:8000', { isRelease: false })).toBe('http://localhost:8000');
});

test.each(['http://curbline.example.com', 'curbline.example.com', 'https://', '', undefined])(
  'refuses %j in a release build',
  (value) => {
    expect(() => parseApiUrl(value, { isRelease: true })).toThrow('API_URL must be an https:// URL');
  },
);

test('names the setting when a development build lacks it', () => {
  expect(() => parseApiUrl(undefined, { isRelease: false })).toThrow('API_URL must be');
});
