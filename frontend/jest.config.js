// Without this, Expo replaces fetch with a native module that Jest mocks, and axios sends nothing.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
];

/**
 * Returns a Jest project that runs `testMatch` under the jest-expo preset of `platform`.
 * A file named `*.android.test.js` or `*.ios.test.js` runs under that preset only.
 */
export function createPlatformProject(platform, testMatch) {
  const otherPlatform = platform === 'android' ? 'ios' : 'android';

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: `${import.meta.dirname}/..`,
    roots: ['<rootDir>/frontend', '<rootDir>/dev', '<rootDir>/tests'],
    testMatch: [...testMatch, `!**/*.${otherPlatform}.test.js`],
    setupFilesAfterEnv: ['<rootDir>/frontend/jest.setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
  };
}

const PLATFORM_TESTS = '<rootDir>/frontend/src/device/**/*.test.js';
const ALL_TESTS = '<rootDir>/frontend/**/*.test.js';

export default {
  projects: [createPlatformProject('android', [ALL_TESTS]), createPlatformProject('ios', [PLATFORM_TESTS])],
  // With an empty cache, a file's first render also compiles the React Native modules that load lazily.
  testTimeout: 60_000,
};
