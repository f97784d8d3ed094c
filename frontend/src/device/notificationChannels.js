import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

// Drivers see these names in Android's notification settings. A channel vibrates only with `enableVibrate`,
// and Android ignores a later change to that or a higher `importance`.
const CHANNELS_BY_NOTIFICATION_TYPE = {
  offer: { id: 'offers', name: 'Trip offers', importance: AndroidImportance.MAX, enableVibrate: true },
  shift: { id: 'shift', name: 'On shift', importance: AndroidImportance.LOW },
};
const DEFAULT_CHANNEL = {
  id: 'alerts',
  name: 'Messages and alerts',
  importance: AndroidImportance.HIGH,
  enableVibrate: true,
};

/** Creates the Android channel for `notificationType` unless it exists, and returns its id. */
export async function ensureChannel(notificationType) {
  const { id, ...settings } = CHANNELS_BY_NOTIFICATION_TYPE[notificationType] ?? DEFAULT_CHANNEL;
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(id, settings);
  }
  return id;
}
