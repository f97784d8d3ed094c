import * as SecureStore from 'expo-secure-store';

// The location task uploads while an iPhone is locked, when the default keychain class is unreadable.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function getItem(key) {
  return SecureStore.getItemAsync(key, OPTIONS);
}

export function setItem(key, value) {
  return SecureStore.setItemAsync(key, value, OPTIONS);
}

export function removeItem(key) {
  return SecureStore.deleteItemAsync(key, OPTIONS);
}
