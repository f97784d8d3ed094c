export function createLocationMock() {
  const { Accuracy, ActivityType } = jest.requireActual('expo-location');

  return {
    Accuracy,
    ActivityType,
    getBackgroundPermissionsAsync: jest.fn().mockResolvedValue({ status: 'granted' }),
    getForegroundPermissionsAsync: jest.fn().mockResolvedValue({ status: 'granted' }),
    hasServicesEnabledAsync: jest.fn().mockResolvedValue(true),
    hasStartedLocationUpdatesAsync: jest.fn(),
    startLocationUpdatesAsync: jest.fn(),
    stopLocationUpdatesAsync: jest.fn(),
  };
}

export function createNotificationsMock() {
  return {
    AndroidImportance: { LOW: 4, HIGH: 6, MAX: 7 },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    addNotificationResponseReceivedListener: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn().mockResolvedValue({ status: 'granted', granted: true }),
    getPresentedNotificationsAsync: jest.fn().mockResolvedValue([]),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
}

export function buildNativeNotification({ identifier = 'notification-1', ...content }) {
  return { request: { identifier, content } };
}
