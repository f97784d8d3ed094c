import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

// A day offline on a trip queues about 30,000 fixes, or 8 MB. Android's default limit is 6 MB.
export const DATABASE_SIZE_MB = 64;

/** Raises the size limit of the database that holds the write queue on Android. */
export default function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
}
