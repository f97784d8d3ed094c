import { createFakeAppState } from './fakeAppState.js';
import { createFakeClock } from './fakeClock.js';
import { createFakeFiles } from './fakeFiles.js';
import { createFakeHaptics } from './fakeHaptics.js';
import { createFakeLinking } from './fakeLinking.js';
import { createFakeLocation } from './fakeLocation.js';
import { createFakeNetwork } from './fakeNetwork.js';
import { createFakeNotifications } from './fakeNotifications.js';
import { createFakePermissions } from './fakePermissions.js';
import { createFakePushChannel } from './fakePushChannel.js';
import { createFakeStorage } from './fakeStorage.js';

/**
 * Returns an in-memory phone with the interface of `createDevice()`, plus each fake's controls.
 * Passing the same device to a second `createServices` simulates a restart of the app.
 *
 * @param {object} [options]
 * @param {'android' | 'ios'} [options.platform]
 * @param {object} [options.permissions] Overrides of the default state, in which all are granted.
 * @param {boolean} [options.isConnected]
 * @param {'active' | 'background'} [options.appState]
 * @param {() => number} [options.getBaseTimeMs] Time source of the clock; `Date.now` by default.
 */
export function createFakeDevice(options = {}) {
  const clock = createFakeClock(options.getBaseTimeMs);
  const permissions = createFakePermissions(options.permissions);

  return {
    platform: options.platform ?? 'android',
    createUuid: () => crypto.randomUUID(),
    clock,
    storage: createFakeStorage(),
    secureStore: createFakeStorage(),
    location: createFakeLocation({ permissions, clock }),
    notifications: createFakeNotifications({ permissions, clock }),
    pushChannel: createFakePushChannel(),
    network: createFakeNetwork(options.isConnected),
    appState: createFakeAppState(options.appState),
    haptics: createFakeHaptics(),
    linking: createFakeLinking(),
    files: createFakeFiles(),

    // Controls
    permissions,
  };
}
