import { exportBundles, getExportSizeBytes, getModulePaths, MAX_ANDROID_SIZE_BYTES } from './bundleExport.js';
import { createOutputDirectory } from './expoCli.js';

const outputDirectory = createOutputDirectory();

beforeAll(() => exportBundles(outputDirectory, 'all'));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test('holds the background location task', () => {
    expect(getModulePaths(outputDirectory, platform)).toContain('/frontend/src/device/locationTask.js');
  });

  test('holds no development or test code', () => {
    const developmentPaths = getModulePaths(outputDirectory, platform).filter((modulePath) =>
      /^\/(dev|tests|benchmarks)\/|\/__tests__\//.test(modulePath),
    );

    expect(developmentPaths).toEqual([]);
  });
});

test('the Android bundle and its assets take 7 MB or less', () => {
  expect(getExportSizeBytes(outputDirectory, 'android')).toBeLessThanOrEqual(MAX_ANDROID_SIZE_BYTES);
});
