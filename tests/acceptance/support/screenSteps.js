import { fireEvent, screen } from '@testing-library/react-native';

import { enterText } from '../../../frontend/src/__tests__/renderApp.js';
import { COOLDOWN_MS } from '../../../frontend/src/hooks/useCooldown.js';
import { advanceTime, waitForNetworkIdle } from './environment.js';
import { waitUntil } from './waitUntil.js';

/** A failing query formats the whole tree, so polling starts only when no response is pending. */
async function findElement(query) {
  await waitForNetworkIdle();
  return waitUntil(query);
}

export function findText(text) {
  return findElement(() => screen.getByText(text));
}

export function findButton(name) {
  return findElement(() => screen.getByRole('button', { name }));
}

/** Presses the control once it is enabled, and waits for the requests that the press starts. */
async function pressControl(role, name) {
  await fireEvent.press(await findElement(() => screen.getByRole(role, { name, disabled: false })));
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

/** Also unmounts every screen, as Android does when it destroys the activity. */
export async function moveAppToBackground(phone) {
  phone.device.appState.setState('background');
  await screen.unmount();
}
