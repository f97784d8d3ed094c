import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createOutputDirectory, runExpo } from './expoCli.js';

const MAX_ANDROID_SIZE_BYTES = 7_000_000;

// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_ARGUMENTS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const outputDirectory = createOutputDirectory();

function readOutputJson(fileName) {
  return JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
}

function getExportedFiles(platform) {
  return readOutputJson('metadata.json').fileMetadata[platform];
}

/** Returns the path of each bundled module, from the repository's root. */
function getModulePaths(platform) {
  return readOutputJson(`${getExportedFiles(platform).bundle}.map`).sources;
}

function getExportSizeBytes(platform) {
  const { bundle, assets } = getExportedFiles(platform);
  const fileNames = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...fileNames].reduce(
    (sum, fileName) => sum + statSync(path.join(outputDirectory, fileName)).size,
    0,
  );
}

beforeAll(() => runExpo(['export', '--source-maps', '--output-dir', outputDirectory, ...BYTECODE_ARGUMENTS]));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test('holds the background location task', () => {
    expect(getModulePaths(platform)).toContain('/frontend/src/device/locationTask.js');
  });

  test('holds no development or test code', () => {
    const developmentPaths = getModulePaths(platform).filter((modulePath) =>
      /^\/(dev|tests|benchmarks)\/|\/__tests__\//.test(modulePath),
    );

    expect(developmentPaths).toEqual([]);
  });
});

test('the Android bundle and its assets take 7 MB or less', () => {
  expect(getExportSizeBytes('android')).toBeLessThanOrEqual(MAX_ANDROID_SIZE_BYTES);
});
