import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../../../__tests__/renderApp.js';
import { COOLDOWN_MS } from '../../../hooks/useCooldown.js';
import { startOnTrip } from '../../../services/__tests__/support/scenarios.js';

export async function startAtPickup(tripFields) {
  const harness = await startOnTrip(tripFields);
  await harness.recordEvent('arrived');
  return harness;
}

export async function openActiveTrip(harness, deviceViews) {
  await renderApp(harness, deviceViews);
  await pressButton(/Open trip/);
  return harness;
}

/** Presses a stage or wait button, and waits until it accepts the next tap. */
export async function pressEventButton(harness, name) {
  await pressButton(name);
  await advanceTime(harness, COOLDOWN_MS);
}

export function selectReason(reason) {
  return fireEvent(screen.getByLabelText('Reason'), 'valueChange', reason);
}

export function getServerTrip(harness) {
  return harness.server.account.trips.at(-1);
}

export function getServerEventTypes(harness) {
  return getServerTrip(harness).events.map((event) => event.type);
}
