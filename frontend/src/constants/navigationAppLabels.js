export const NAVIGATION_APP_LABELS = { google_maps: 'Google Maps', waze: 'Waze', apple_maps: 'Apple Maps' };
