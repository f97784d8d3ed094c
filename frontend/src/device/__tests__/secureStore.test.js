import * as SecureStore from 'expo-secure-store';

import { getItem, setItem } from '../secureStore.js';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores a value so that a locked phone can read it', async () => {
  await setItem('tokens', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('rejects on a read error instead of reporting a missing value', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('Keychain is unavailable'));

  await expect(getItem('tokens')).rejects.toThrow('Keychain is unavailable');
});
