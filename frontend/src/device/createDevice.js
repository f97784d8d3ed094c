import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import * as appState from './appState.js';
import * as files from './files.js';
import * as haptics from './haptics.js';
import * as linking from './linking.js';
import * as location from './location.js';
import * as network from './network.js';
import * as notifications from './notifications.js';
import * as pushChannel from './pushChannel.js';
import * as secureStore from './secureStore.js';
import { hideShiftNotification, showShiftNotification } from './shiftNotification.js';

/** Returns the adapters through which the services reach the phone. */
export function createDevice() {
  network.disableReachabilityPolling();
  notifications.enableForegroundNotifications();

  return {
    platform: Platform.OS,
    createUuid: randomUUID,
    clock: { getNowMs: () => Date.now() },
    storage: AsyncStorage,
    secureStore,
    location,
    notifications: { ...notifications, showShiftNotification, hideShiftNotification },
    pushChannel,
    network,
    appState,
    haptics,
    linking,
    files,
  };
}
