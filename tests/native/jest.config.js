export default {
  testEnvironment: 'node',
  transform: { '\\.js$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  // An export without Metro's cache takes minutes on a small machine.
  testTimeout: 600_000,
};
