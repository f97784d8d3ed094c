import * as Notifications from 'expo-notifications';

import { SHIFT_NOTIFICATION_TEXT } from '../constants/notifications.js';
import { isServiceNotificationPending } from './location.js';
import { ensureChannel } from './notificationChannels.js';
import { cancelNotification } from './notifications.js';

const SHIFT_NOTIFICATION_ID = 'shift';

const SHIFT_NOTIFICATION_CONTENT = {
  title: 'Curbline',
  body: SHIFT_NOTIFICATION_TEXT,
  data: { type: 'shift' },
  sticky: true,
  autoDismiss: false,
  sound: false,
  interruptionLevel: 'passive',
};

async function getShownShiftNotificationIds() {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  return notifications
    .filter(({ request }) => request.content.body === SHIFT_NOTIFICATION_TEXT)
    .map(({ request }) => request.identifier);
}

/**
 * Leaves exactly one on-shift notification. Android's location service posts its own; this one covers
 * iOS, and Android after a reboot or a dismissal. Call it regularly while tracking.
 */
export async function showShiftNotification() {
  const shownIds = await getShownShiftNotificationIds();
  const isShownByService = shownIds.some((id) => id !== SHIFT_NOTIFICATION_ID);

  if (isShownByService) {
    await hideShiftNotification();
  } else if (shownIds.length === 0 && !isServiceNotificationPending()) {
    await Notifications.scheduleNotificationAsync({
      identifier: SHIFT_NOTIFICATION_ID,
      content: SHIFT_NOTIFICATION_CONTENT,
      trigger: { channelId: await ensureChannel('shift') },
    });
  }
}

export function hideShiftNotification() {
  return cancelNotification(SHIFT_NOTIFICATION_ID);
}
