import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/** Blocks unencrypted traffic on Android. The debug manifest overrides this, so development can use HTTP. */
export default function withCleartextTrafficBlocked(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return manifestConfig;
  });
}
