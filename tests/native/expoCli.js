import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const RELEASE_SETTINGS = {
  API_URL: 'https://curbline.example.com',
  GOOGLE_MAPS_API_KEY: 'test-maps-key',
};

// EXPO_NO_DOTENV keeps a developer's .env out of the result.
const CLI_SETTINGS = { EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs Expo's CLI on the app. Resolves to `{ stdout, stderr }`, and rejects on a non-zero exit code. */
export function runExpo(commandArguments, settingOverrides = {}) {
  return promisify(execFile)('npm', ['exec', '--workspace', 'frontend', '--', 'expo', ...commandArguments], {
    env: { ...process.env, ...CLI_SETTINGS, ...RELEASE_SETTINGS, ...settingOverrides },
  });
}

/** Creates a temporary directory that is removed after the enclosing suite. */
export function createOutputDirectory() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'curbline-export-'));
  afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));
  return outputDirectory;
}
