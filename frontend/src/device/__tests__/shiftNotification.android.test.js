import * as Notifications from 'expo-notifications';

import { SHIFT_NOTIFICATION_TEXT } from '../../constants/notifications.js';
import { startUpdates } from '../location.js';
import { showShiftNotification } from '../shiftNotification.js';
import { buildNativeNotification } from './expoMocks.js';

jest.mock('expo-location', () => jest.requireActual('./expoMocks.js').createLocationMock());
jest.mock('expo-notifications', () => jest.requireActual('./expoMocks.js').createNotificationsMock());

const SERVICE_NOTIFICATION = buildNativeNotification({
  identifier: 'expo-notifications://foreign_notifications?id=481756',
  body: SHIFT_NOTIFICATION_TEXT,
});
const APP_NOTIFICATION = buildNativeNotification({ identifier: 'shift', body: SHIFT_NOTIFICATION_TEXT });

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  await startUpdates();
});

test("posts nothing while a new service's notification is still to appear", async () => {
  jest.advanceTimersByTime(10_000);

  await showShiftNotification();

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('posts nothing while the service shows its notification', async () => {
  jest.advanceTimersByTime(60_000);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([SERVICE_NOTIFICATION]);

  await showShiftNotification();

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("posts a sticky notification when the service's one is not shown", async () => {
  jest.advanceTimersByTime(60_000);

  await showShiftNotification();

  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.content).toMatchObject({ body: SHIFT_NOTIFICATION_TEXT, sticky: true, autoDismiss: false });
});

test("removes its own notification when the service's one returns", async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([APP_NOTIFICATION, SERVICE_NOTIFICATION]);

  await showShiftNotification();

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['shift']]);
});
