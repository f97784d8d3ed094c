import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { parseApiUrl } from './apiUrl.js';

export function getApiUrl() {
  return parseApiUrl(Constants.expoConfig.extra.apiUrl, { isRelease: !__DEV__ });
}

/** Google Maps crashes an Android build that has no API key. iOS uses Apple Maps, which needs none. */
export function isMapAvailable() {
  return Platform.OS === 'ios' || Constants.expoConfig.extra.hasGoogleMapsApiKey;
}
