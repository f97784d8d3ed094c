import { AppState } from 'react-native';

import { addListener, getState } from '../appState.js';

test.each([
  ['active', 'active'],
  ['inactive', 'active'],
  ['background', 'background'],
])('reports the native state %s as %s', (nativeState, expectedState) => {
  AppState.currentState = nativeState;

  expect(getState()).toBe(expectedState);
});

test('omits the inactive step of a change', () => {
  const listener = jest.fn();
  addListener(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState('inactive');
  emitState('background');
  emitState('active');

  expect(listener.mock.calls).toEqual([['background'], ['active']]);
});
