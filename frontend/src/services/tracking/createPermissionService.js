import { createStore } from '../core/store.js';

const UNKNOWN_PERMISSIONS = {
  foreground: 'undetermined',
  background: 'undetermined',
  notifications: 'undetermined',
  isPrecise: false,
  areServicesEnabled: false,
  blocker: 'foreground',
};

/** Returns the first unmet requirement for going online, in the order in which they are requested. */
function getBlocker({ foreground, isPrecise, background, notifications, areServicesEnabled }) {
  if (foreground !== 'granted') return 'foreground';
  if (!isPrecise) return 'precise';
  if (background !== 'granted') return 'background';
  if (notifications !== 'granted') return 'notifications';
  if (!areServicesEnabled) return 'services';
  return null;
}

export function isLocationAvailable({ foreground, background, isPrecise, areServicesEnabled }) {
  return foreground === 'granted' && background === 'granted' && isPrecise && areServicesEnabled;
}

export function createPermissionService({ location, notifications, linking }) {
  const store = createStore(UNKNOWN_PERMISSIONS);

  async function refreshPermissions() {
    const [locationState, notificationStatus] = await Promise.all([
      location.getPermissionState(),
      notifications.getPermissionStatus(),
    ]);
    const state = { ...locationState, notifications: notificationStatus };
    store.mergeSnapshot({ ...state, blocker: getBlocker(state) });
    return store.getSnapshot();
  }

  /** A refusal remains the blocker, so no later prompt follows it. */
  async function requestPermissions() {
    const prompts = [
      { blockers: ['foreground', 'precise'], showPrompt: () => location.requestForegroundPermission() },
      { blockers: ['background'], showPrompt: () => location.requestBackgroundPermission() },
      { blockers: ['notifications'], showPrompt: () => notifications.requestPermission() },
    ];
    for (const { blockers, showPrompt } of prompts) {
      const { blocker } = await refreshPermissions();
      if (blockers.includes(blocker)) await showPrompt();
    }
    return refreshPermissions();
  }

  return { store, refreshPermissions, requestPermissions, openSettings: () => linking.openSettings() };
}
