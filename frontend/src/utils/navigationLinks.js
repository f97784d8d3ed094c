export const NAVIGATION_APPS_BY_PLATFORM = {
  android: ['google_maps', 'waze'],
  ios: ['apple_maps', 'google_maps', 'waze'],
};

/** Returns the deep link that starts directions to `{ lat, lng }`, and its HTTPS equivalent. */
export function getNavigationUrls(navigationApp, platform, { lat, lng }) {
  const coordinates = `${lat},${lng}`;
  const urlsByApp = {
    google_maps: {
      appUrl:
        platform === 'android'
          ? `google.navigation:q=${coordinates}`
          : `comgooglemaps://?daddr=${coordinates}&directionsmode=driving`,
      webUrl: `https://www.google.com/maps/dir/?api=1&destination=${coordinates}&travelmode=driving`,
    },
    waze: {
      appUrl: `waze://?ll=${coordinates}&navigate=yes`,
      webUrl: `https://waze.com/ul?ll=${coordinates}&navigate=yes`,
    },
    apple_maps: {
      appUrl: `maps://?daddr=${coordinates}&dirflg=d`,
      webUrl: `https://maps.apple.com/?daddr=${coordinates}&dirflg=d`,
    },
  };
  return urlsByApp[navigationApp];
}
