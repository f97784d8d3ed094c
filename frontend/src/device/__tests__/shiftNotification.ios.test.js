import * as Notifications from 'expo-notifications';

import { SHIFT_NOTIFICATION_TEXT } from '../../constants/notifications.js';
import { startUpdates } from '../location.js';
import { hideShiftNotification, showShiftNotification } from '../shiftNotification.js';
import { buildNativeNotification } from './expoMocks.js';

jest.mock('expo-location', () => jest.requireActual('./expoMocks.js').createLocationMock());
jest.mock('expo-notifications', () => jest.requireActual('./expoMocks.js').createNotificationsMock());

beforeEach(() => {
  jest.clearAllMocks();
});

test('posts the notification as soon as updates start', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildNativeNotification({ body: 'Other' }),
  ]);
  await startUpdates();

  await showShiftNotification();

  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.content).toMatchObject({ body: SHIFT_NOTIFICATION_TEXT, data: { type: 'shift' } });
});

test('does not post the notification again while it is shown', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildNativeNotification({ identifier: 'shift', body: SHIFT_NOTIFICATION_TEXT }),
  ]);

  await showShiftNotification();

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('dismisses the notification when it is hidden', async () => {
  await hideShiftNotification();

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('shift');
});
