import { SHIFT_NOTIFICATION_TEXT } from '../../frontend/src/constants/notifications.js';
import { createListenerSet } from './listenerSet.js';

const SHIFT_NOTIFICATION = {
  id: 'shift',
  title: 'Curbline',
  body: SHIFT_NOTIFICATION_TEXT,
  data: { type: 'shift' },
};

/** Fakes the notification adapter. A scheduled notification counts as shown once `clock` reaches it. */
export function createFakeNotifications({ permissions, clock }) {
  const openListeners = createListenerSet();
  const entriesById = new Map();

  async function postNotification(notification) {
    const dueAtMs = notification.delayMs ? clock.getNowMs() + notification.delayMs : -Infinity;
    entriesById.set(notification.id, { notification, dueAtMs });
  }

  async function cancelNotification(id) {
    entriesById.delete(id);
  }

  function findNotifications(predicate) {
    return [...entriesById.values()].filter(predicate).map((entry) => entry.notification);
  }

  return {
    getPermissionStatus: async () => permissions.getState().notifications,
    requestPermission: async () => permissions.requestPermission('notifications'),
    showShiftNotification: () => postNotification(SHIFT_NOTIFICATION),
    hideShiftNotification: () => cancelNotification(SHIFT_NOTIFICATION.id),
    showNotification: postNotification,
    scheduleNotification: postNotification,
    cancelNotification,
    addOpenListener: openListeners.addListener,

    // Controls
    isShiftNotificationShown: () => entriesById.has(SHIFT_NOTIFICATION.id),
    getShownNotifications: () => findNotifications((entry) => entry.dueAtMs <= clock.getNowMs()),
    getScheduledNotifications: () => findNotifications((entry) => entry.dueAtMs > clock.getNowMs()),
    /** Simulates a tap, which dismisses any notification but the persistent one. */
    openNotification(id) {
      const { notification } = entriesById.get(id);
      if (id !== SHIFT_NOTIFICATION.id) {
        entriesById.delete(id);
      }
      openListeners.notifyListeners(notification.data);
    },
  };
}
