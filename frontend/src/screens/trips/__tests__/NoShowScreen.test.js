import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../../__tests__/renderApp.js';
import { startOnTrip, startWithPassengerOnBoard } from '../../../services/__tests__/support/scenarios.js';
import { getServerTrip, openActiveTrip, startAtPickup } from './tripSteps.js';

async function openConfirmation() {
  const harness = await openActiveTrip(await startAtPickup({ noShowWaitMinutes: 1 }));
  await advanceTime(harness, 60_000);
  await pressButton('Passenger no-show');
  return harness;
}

test.each([
  ['before arrival', startOnTrip],
  ['after boarding', startWithPassengerOnBoard],
])('hides the no-show button %s', async (_name, startScenario) => {
  await openActiveTrip(await startScenario());

  expect(screen.queryByRole('button', { name: /no-show/ })).toBeNull();
});

test('disables the no-show button with the remaining time during the minimum wait', async () => {
  const harness = await openActiveTrip(await startAtPickup());

  await advanceTime(harness, 4 * 60_000);

  expect(screen.getByRole('button', { name: 'Passenger no-show · in 06:00' })).toBeDisabled();
});

test('records a no-show after the confirmation', async () => {
  const harness = await openConfirmation();

  await pressButton('Record no-show');

  expect(getServerTrip(harness).status).toBe('no_show');
});

test('confirms a recorded no-show on Home', async () => {
  await openConfirmation();

  await pressButton('Record no-show');

  expect(screen.getByText('No-show recorded')).toBeOnTheScreen();
});

test('keeps the trip after Keep waiting', async () => {
  await openConfirmation();

  await pressButton('Keep waiting');

  expect(screen.getByRole('button', { name: 'Passenger on board' })).toBeOnTheScreen();
});
