import * as Notifications from 'expo-notifications';

import {
  addOpenListener,
  cancelNotification,
  enableForegroundNotifications,
  getPermissionStatus,
  scheduleNotification,
  showNotification,
} from '../notifications.js';
import { onOffer } from '../pushChannel.js';
import { buildNativeNotification } from './expoMocks.js';

jest.mock('expo-notifications', () => jest.requireActual('./expoMocks.js').createNotificationsMock());

const buildNotification = (type) => ({ id: 'notification-1', title: 'Title', body: 'Body', data: { type } });
const buildResponse = (data) => ({ notification: buildNativeNotification({ data }) });
const getLastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

function tapNotification(data) {
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse(buildResponse(data));
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await getPermissionStatus()).toBe(expectedStatus);
});

test.each([
  ['offer', 'offers', 'timeSensitive'],
  ['message', 'alerts', 'timeSensitive'],
  ['location-off', 'alerts', 'timeSensitive'],
  ['unsent-updates', 'alerts', 'active'],
])('posts type %s with sound on channel %s as %s', async (type, channelId, interruptionLevel) => {
  await showNotification(buildNotification(type));

  expect(getLastRequest()).toEqual({
    identifier: 'notification-1',
    content: { title: 'Title', body: 'Body', data: { type }, sound: true, interruptionLevel },
    trigger: { channelId },
  });
});

test.each([
  [90_000, 90],
  [0, 1],
  [-5000, 1],
])('schedules a delay of %i ms as %i s', async (delayMs, seconds) => {
  await scheduleNotification({ ...buildNotification('shift-reminder'), delayMs });

  expect(getLastRequest().trigger).toMatchObject({ type: 'timeInterval', seconds });
});

test('cancels a notification whether it is scheduled or shown', async () => {
  await cancelNotification('notification-1');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('notification-1');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('notification-1');
});

test.each([
  ['shift', false],
  ['shift-reminder', true],
])('lists type %s while the app is in front, with banner and sound %s', async (type, isAlert) => {
  enableForegroundNotifications();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  const behavior = await handleNotification(buildNativeNotification({ data: { type } }));

  expect(behavior).toMatchObject({
    shouldShowList: true,
    shouldShowBanner: isAlert,
    shouldPlaySound: isAlert,
  });
});

test('delivers the data of a tapped notification', () => {
  const listener = jest.fn();
  addOpenListener(listener);

  tapNotification({ type: 'message', tripId: 'trip-1' });

  expect(listener.mock.calls).toEqual([[{ type: 'message', tripId: 'trip-1' }]]);
});

test('delivers the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse({ type: 'shift' }));

  addOpenListener(listener);

  expect(listener.mock.calls).toEqual([[{ type: 'shift' }]]);
});

test('delivers only offer taps through the push channel', () => {
  const listener = jest.fn();
  onOffer(listener);

  tapNotification({ type: 'message' });
  tapNotification({ type: 'offer', offerId: 'offer-1' });

  expect(listener.mock.calls).toEqual([[{ type: 'offer', offerId: 'offer-1' }]]);
});
