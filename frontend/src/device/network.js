import * as NetInfo from '@react-native-community/netinfo';

/** By default NetInfo polls a Google URL on iOS. Call this first: it also removes every listener. */
export function disableReachabilityPolling() {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

/** Calls `listener(isConnected)` with the current value and each change. Unknown counts as connected. */
export function addListener(listener) {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
