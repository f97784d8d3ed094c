import { AppState } from 'react-native';

/** Returns 'active' or 'background'. iOS's 'inactive' counts as active: the app is still on screen. */
export function getState() {
  return AppState.currentState === 'background' ? 'background' : 'active';
}

export function addListener(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' || state === 'background') {
      listener(state);
    }
  });
  return () => subscription.remove();
}
