import { existsSync } from 'node:fs';
import path from 'node:path';

import { createOutputDirectory, runExpo } from './expoCli.js';

const outputDirectory = createOutputDirectory();

/** Runs the command with which Gradle and Xcode bundle a release build. */
function bundleRelease(platform, settingOverrides) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  return runExpo(
    ['export:embed', '--platform', platform, '--dev', 'false', '--bundle-output', bundlePath],
    settingOverrides,
  );
}

test.each(['android', 'ios'])('an %s release build fails when API_URL is not HTTPS', async (platform) => {
  await expect(bundleRelease(platform, { API_URL: 'http://curbline.example.com' })).rejects.toThrow(
    "API_URL must be an https:// URL in a release build, but is 'http://curbline.example.com'",
  );
});

test('an Android release build fails without GOOGLE_MAPS_API_KEY', async () => {
  await expect(bundleRelease('android', { GOOGLE_MAPS_API_KEY: '' })).rejects.toThrow(
    'GOOGLE_MAPS_API_KEY must be set for an Android release build',
  );
});

test('an iOS release build needs no GOOGLE_MAPS_API_KEY', async () => {
  await bundleRelease('ios', { GOOGLE_MAPS_API_KEY: '' });

  expect(existsSync(path.join(outputDirectory, 'ios.bundle'))).toBe(true);
});
