import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../__tests__/renderApp.js';
import { DROPOFF } from '../../../services/__tests__/support/builders.js';
import { startOnTrip, startWithPassengerOnBoard } from '../../../services/__tests__/support/scenarios.js';
import { getServerTrip, openActiveTrip, selectReason } from './tripSteps.js';

async function openMenu(harness) {
  await openActiveTrip(harness);
  await pressButton('Trip options');
  return harness;
}

async function endTrip(actionLabel, reason) {
  await pressButton(new RegExp(actionLabel));
  await selectReason(reason);
  await pressButton(`${actionLabel} trip`);
}

test.each([
  ['Cancel', 'passenger_unwell', 'cancelled'],
  ['Hand back', 'vehicle_fault', 'unassigned'],
])('%s ends the trip with reason %s', async (actionLabel, reason, expectedStatus) => {
  const harness = await openMenu(await startOnTrip());

  await endTrip(actionLabel, reason);

  expect(getServerTrip(harness)).toMatchObject({ status: expectedStatus, cancelReason: reason });
});

test.each([
  ['Cancel', 'Trip cancelled'],
  ['Hand back', 'Trip returned to dispatch'],
])('%s returns to Home, which shows "%s"', async (actionLabel, expectedText) => {
  await openMenu(await startOnTrip());

  await endTrip(actionLabel, 'other');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('keeps the selected reason for a second attempt after a storage failure', async () => {
  const harness = await openMenu(await startOnTrip());
  harness.device.storage.failNextCall('setItem');
  await endTrip('Cancel', 'safety_concern');

  await pressButton('Cancel trip');

  expect(getServerTrip(harness).cancelReason).toBe('safety_concern');
});

test('hides Hand back once the passenger is on board', async () => {
  await openMenu(await startWithPassengerOnBoard());

  expect(screen.queryByText('Hand back')).toBeNull();
});

test('opens the details of the active trip', async () => {
  await openMenu(await startOnTrip());

  await pressButton(/Trip details/);

  expect(screen.getByText(DROPOFF.address)).toBeOnTheScreen();
});
