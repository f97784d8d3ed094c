import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';

import { register } from '../pushChannel.js';

jest.mock('expo-notifications', () => jest.requireActual('./expoMocks.js').createNotificationsMock());

test('registers by creating the offer channel with the highest importance', async () => {
  await register();

  expect(setNotificationChannelAsync).toHaveBeenCalledWith(
    'offers',
    expect.objectContaining({ name: 'Trip offers', importance: AndroidImportance.MAX }),
  );
});
