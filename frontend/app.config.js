import { parseApiUrl } from './src/device/apiUrl.js';

function validateReleaseSettings({ apiUrl, googleMapsApiKey }) {
  parseApiUrl(apiUrl, { isRelease: true });

  // Expo passes this file no platform. Gradle bundles every release with `--platform android`.
  if (process.argv.includes('android') && !googleMapsApiKey) {
    throw new Error('GOOGLE_MAPS_API_KEY must be set for an Android release build; see .env.example');
  }
}

/** Adds the settings that .env.example describes to app.json. */
export default function createConfig({ config }) {
  const apiUrl = process.env.API_URL;
  const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY?.trim();

  if (process.env.NODE_ENV === 'production') {
    validateReleaseSettings({ apiUrl, googleMapsApiKey });
  }

  return {
    ...config,
    plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }]],
    extra: { apiUrl, hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
  };
}
