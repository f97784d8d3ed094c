import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceViews } from '../createDeviceViews.js';
import TripMap from '../TripMap.js';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({}));

test('offers the map in a build with a Google Maps key', () => {
  Constants.expoConfig.extra = { hasGoogleMapsApiKey: true };

  expect(createDeviceViews().TripMap).toBe(TripMap);
});

test('offers the map only on iOS in a build without a Google Maps key', () => {
  Constants.expoConfig.extra = { hasGoogleMapsApiKey: false };

  expect(createDeviceViews().TripMap).toBe(Platform.select({ android: null, ios: TripMap }));
});
