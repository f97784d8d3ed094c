import { createFakeDevice } from '../fakes/createFakeDevice.js';
import { createFakeFiles } from '../fakes/fakeFiles.js';
import { FRESH_INSTALL_PERMISSIONS } from '../fakes/fakePermissions.js';
import { createFakeStorage } from '../fakes/fakeStorage.js';
import { createBrowserNetwork } from './browserNetwork.js';
import { createLocalStorageMap } from './localStorageMap.js';

function getAppState() {
  return document.hidden ? 'background' : 'active';
}

/** Returns a fake phone on which a reload restarts the app, and a hidden tab puts it in the background. */
export function createPreviewDevice(apiUrl) {
  const settings = createLocalStorageMap('settings');
  const device = createFakeDevice({
    permissions: JSON.parse(settings.get('permissions')) ?? FRESH_INSTALL_PERMISSIONS,
    appState: getAppState(),
  });
  device.permissions.addListener((permissions) => settings.set('permissions', JSON.stringify(permissions)));
  document.addEventListener('visibilitychange', () => device.appState.setState(getAppState()));

  return {
    ...device,
    storage: createFakeStorage(createLocalStorageMap('storage')),
    secureStore: createFakeStorage(createLocalStorageMap('secure-store')),
    files: createFakeFiles(createLocalStorageMap('files')),
    network: createBrowserNetwork(apiUrl),
  };
}
