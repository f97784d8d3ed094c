import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expoCli.js';

export const MAX_ANDROID_SIZE_BYTES = 7_000_000;

// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_ARGUMENTS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** `platform` is 'android', 'ios' or 'all'. */
export function exportBundles(outputDirectory, platform) {
  const options = ['--platform', platform, '--source-maps', '--output-dir', outputDirectory];
  return runExpo(['export', ...options, ...BYTECODE_ARGUMENTS]);
}

function readOutputJson(outputDirectory, fileName) {
  return JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
}

function getExportedFiles(outputDirectory, platform) {
  return readOutputJson(outputDirectory, 'metadata.json').fileMetadata[platform];
}

/** Returns the path of each bundled module, from the repository's root. */
export function getModulePaths(outputDirectory, platform) {
  return readOutputJson(outputDirectory, `${getExportedFiles(outputDirectory, platform).bundle}.map`).sources;
}

export function getExportSizeBytes(outputDirectory, platform) {
  const { bundle, assets } = getExportedFiles(outputDirectory, platform);
  const fileNames = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...fileNames].reduce(
    (sum, fileName) => sum + statSync(path.join(outputDirectory, fileName)).size,
    0,
  );
}
