export const PERMISSION_DISCLOSURE = {
  title: 'Share your location while on shift',
  // Google Play requires this disclosure before the background location prompt.
  message:
    'Curbline collects your location so dispatch can offer you nearby trips and tell passengers when you will ' +
    'arrive, even when the app is closed or not in use. Nothing is recorded off shift.',
};

/** What each platform's prompt calls background location. */
export const BACKGROUND_OPTION_LABELS = { android: 'Allow all the time', ios: 'Always' };

/** For each permission blocker, its title and each platform's instructions. */
export const PERMISSION_REFUSALS = {
  foreground: {
    icon: 'map-marker-off',
    title: 'Location is required to go online',
    reason: 'Dispatch offers each trip to a nearby driver.',
    android: 'In Settings, open Permissions, then Location, and choose “Allow all the time”.',
    ios: 'In Settings, open Location and choose “Always”.',
  },
  precise: {
    icon: 'crosshairs-question',
    title: 'Precise location is required to go online',
    reason: 'An approximate location cannot tell passengers when you will arrive.',
    android: 'In Settings, open Permissions, then Location, and turn on “Use precise location”.',
    ios: 'In Settings, open Location and turn on “Precise Location”.',
  },
  background: {
    icon: 'map-marker-off',
    title: 'Background location is required to go online',
    reason: 'Without it, dispatch loses you whenever you open your navigation app.',
    android: 'In Settings, open Permissions, then Location, and choose “Allow all the time”.',
    ios: 'In Settings, open Location and choose “Always”.',
  },
  notifications: {
    icon: 'bell-off-outline',
    title: 'Notifications are required to go online',
    reason: 'They announce trip offers and show when your location is being shared.',
    android: 'In Settings, open Notifications and turn them on.',
    ios: 'In Settings, open Notifications and turn on “Allow Notifications”.',
  },
  services: {
    icon: 'crosshairs-off',
    title: 'Turn on this phone’s location to go online',
    reason: 'Location is switched off for every app.',
    android: 'Swipe down from the top of the screen and turn on Location.',
    ios: 'In Settings, go to Privacy & Security and turn on Location Services.',
  },
};
