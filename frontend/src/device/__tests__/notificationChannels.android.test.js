import { setNotificationChannelAsync } from 'expo-notifications';

import { ensureChannel } from '../notificationChannels.js';

jest.mock('expo-notifications', () => jest.requireActual('./expoMocks.js').createNotificationsMock());

test.each(['offer', 'message', 'trip-alert'])('creates a channel that vibrates for type %s', async (type) => {
  const channelId = await ensureChannel(type);

  expect(setNotificationChannelAsync).toHaveBeenLastCalledWith(
    channelId,
    expect.objectContaining({ enableVibrate: true }),
  );
});
