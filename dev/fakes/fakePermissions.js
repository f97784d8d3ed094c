import { createListenerSet } from './listenerSet.js';

const GRANTED_PERMISSIONS = {
  foreground: 'granted',
  background: 'granted',
  notifications: 'granted',
  isPrecise: true,
  areServicesEnabled: true,
};

export const FRESH_INSTALL_PERMISSIONS = {
  foreground: 'undetermined',
  background: 'undetermined',
  notifications: 'undetermined',
};

/** Fakes the system's permission settings, which the location and notification fakes read. */
export function createFakePermissions(initialState = {}) {
  const { addListener, notifyListeners } = createListenerSet();
  const promptAnswers = { foreground: 'granted', background: 'granted', notifications: 'granted' };
  const requestedPermissions = [];
  let state = { ...GRANTED_PERMISSIONS, ...initialState };

  function setState(changes) {
    state = { ...state, ...changes };
    notifyListeners(state);
  }

  return {
    requestedPermissions,
    addListener,
    getState: () => state,
    setState,
    setPromptAnswers(answers) {
      Object.assign(promptAnswers, answers);
    },
    /** As on a phone, only an undetermined permission shows a prompt. */
    requestPermission(permissionName) {
      requestedPermissions.push(permissionName);
      if (state[permissionName] === 'undetermined') {
        setState({ [permissionName]: promptAnswers[permissionName] });
      }
    },
  };
}
