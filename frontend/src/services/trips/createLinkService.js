import { getNavigationUrls, NAVIGATION_APPS_BY_PLATFORM } from '../../utils/navigationLinks.js';
import { ServiceError } from '../core/errors.js';
import { createPersistedStore } from '../storage/createPersistedStore.js';
import { STORAGE_KEYS } from '../storage/storageKeys.js';

/** Opens the driver's navigation app and the dialer. */
export function createLinkService({ device: { platform, linking }, storage }) {
  const navigationApps = NAVIGATION_APPS_BY_PLATFORM[platform];
  const navigationApp = createPersistedStore({
    storage,
    key: STORAGE_KEYS.navigationApp,
    initialValue: null,
  });

  function openUrl(url) {
    return linking.openUrl(url).catch((cause) => {
      throw new ServiceError('link-failed', `No app handles URL scheme '${url.split(':')[0]}'`, { cause });
    });
  }

  function openNavigation(destination) {
    const { appUrl, webUrl } = getNavigationUrls(
      navigationApp.getSnapshot() ?? navigationApps[0],
      platform,
      destination,
    );
    return openUrl(appUrl).catch(() => openUrl(webUrl));
  }

  return {
    navigationApp,
    getNavigationApps: () => navigationApps,
    setNavigationApp: (appId) => navigationApp.updateValue(() => appId),
    openNavigation,
    dialPhone: (phone) => openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`),
  };
}
