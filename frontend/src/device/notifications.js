import * as Notifications from 'expo-notifications';

import { ensureChannel } from './notificationChannels.js';

// Only a time-sensitive notification can pass an iPhone's Driving focus.
const TIME_SENSITIVE_TYPES = ['offer', 'message', 'trip-alert', 'location-off'];

function buildContent({ title, body, data }) {
  const interruptionLevel = TIME_SENSITIVE_TYPES.includes(data.type) ? 'timeSensitive' : 'active';
  return { title, body, data, sound: true, interruptionLevel };
}

/** Without a handler, a notification that is posted while the app is in front is discarded. */
export function enableForegroundNotifications() {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isAlert = request.content.data.type !== 'shift';
      return {
        shouldShowList: true,
        shouldShowBanner: isAlert,
        shouldPlaySound: isAlert,
        shouldSetBadge: false,
      };
    },
  });
}

export async function getPermissionStatus() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 and later report 'denied' before the first prompt.
  return !granted && canAskAgain ? 'undetermined' : status;
}

export async function requestPermission() {
  await Notifications.requestPermissionsAsync();
}

export async function showNotification({ id, ...content }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: buildContent(content),
    trigger: { channelId: await ensureChannel(content.data.type) },
  });
}

export async function scheduleNotification({ id, delayMs, ...content }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: buildContent(content),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      // iOS raises an exception for an interval that is not positive.
      seconds: Math.max(1, Math.ceil(delayMs / 1000)),
      channelId: await ensureChannel(content.data.type),
    },
  });
}

export async function cancelNotification(id) {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

/** Calls `listener(data)` for each tap on a notification, starting with the one that launched the app. */
export function addOpenListener(listener) {
  const handleResponse = (response) => listener(response.notification.request.content.data);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}
