import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const SOURCE_DIRECTORY = './frontend/src';

// A layer may import only the layers that follow it.
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['services'],
  ['device'],
  ['utils'],
  ['theme', 'constants'],
].map((directories) => directories.map((directory) => `${SOURCE_DIRECTORY}/${directory}`));

const layerZones = APP_LAYERS.slice(1).map((target, index) => ({
  target,
  from: APP_LAYERS.slice(0, index + 1).flat(),
}));

const deviceZone = {
  target: ['./frontend/App.js', ...APP_LAYERS.flat().filter((path) => !path.endsWith('/device'))],
  from: `${SOURCE_DIRECTORY}/device`,
  message: 'Only frontend/index.js imports the device adapters.',
};

const developmentZone = { target: './frontend', from: ['./dev', './tests', './benchmarks'] };

export default defineConfig([
  globalIgnores(['**/.venv/', '**/.expo/', '**/dist/', '**/*.d.ts', 'frontend/android/', 'frontend/ios/']),
  expoConfig,
  { rules: { 'import/named': 'error', 'import/extensions': ['error', 'ignorePackages'] } },
  {
    files: ['frontend/**/*.js'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, deviceZone, developmentZone] }],
    },
  },
  {
    // Node runs these directories without a bundler in the trace replay and the benchmarks.
    files: ['frontend/src/{services,utils,constants}/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo)($|-)' }] }] },
  },
  {
    files: ['*.js', 'frontend/*.config.js', '{dev,tests,benchmarks}/**/*.js', '**/__tests__/**'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  {
    // These rules protect Metro's inlining of environment variables, and Metro does not bundle these files.
    files: ['{dev,tests,benchmarks}/**/*.js'],
    ignores: ['dev/{preview,fakes}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['tests/**/*.js', '**/__tests__/**', '**/jest.setup.js'],
    languageOptions: { globals: globals.jest },
  },
]);
