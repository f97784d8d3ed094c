import { fireEvent, screen } from '@testing-library/react-native';

import { enterText } from '../../../frontend/src/__tests__/renderApp.js';
import { COOLDOWN_MS } from '../../../frontend/src/hooks/useCooldown.js';
import { advanceTime, waitForNetworkIdle } from './environment.js';
import { waitUntil } from './waitUntil.js';

export function findText(text) {
  return waitUntil(() => screen.getByText(text));
}

export function findButton(name) {
  return waitUntil(() => screen.getByRole('button', { name }));
}

/** Presses the control once it is enabled, and waits for the requests that the press starts. */
async function pressControl(role, name) {
  await fireEvent.press(await waitUntil(() => screen.getByRole(role, { name, disabled: false })));
  await waitForNetworkIdle();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

export async function signIn({ username, password }) {
  await findButton('Sign in');
  await enterText('Username or e-mail', username);
  await enterText('Password', password);
  await pressButton('Sign in');
}

/** Takes the Active trip screen from its first stage to the Completed button. */
export async function boardPassenger() {
  await pressButton('Arrived at pickup');
  await advanceTime(COOLDOWN_MS);
  await pressButton('Passenger on board');
  await advanceTime(COOLDOWN_MS);
}
