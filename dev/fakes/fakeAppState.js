import { createListenerSet } from './listenerSet.js';

/** Fakes whether the app is in front ('active') or not ('background'). */
export function createFakeAppState(initialState = 'active') {
  const { addListener, notifyListeners } = createListenerSet();
  let state = initialState;

  return {
    getState: () => state,
    addListener,

    // Controls
    setState(nextState) {
      state = nextState;
      notifyListeners(state);
    },
  };
}
