import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton, runStep } from '../../../__tests__/renderApp.js';
import { DROPOFF } from '../../../services/__tests__/support/builders.js';
import { startOnTrip } from '../../../services/__tests__/support/scenarios.js';
import { openActiveTrip } from './tripSteps.js';

test('says what dispatch changed', async () => {
  const harness = await openActiveTrip(await startOnTrip());

  await runStep(() => harness.server.updateTrip({ dropoff: { ...DROPOFF, address: '1 South Park Street' } }));

  expect(screen.getByText('Dispatch changed the drop-off address')).toBeOnTheScreen();
  expect(screen.getByText('Drop-off: 1 South Park Street')).toBeOnTheScreen();
});

test.each([
  ['cancelled', 'Dispatch cancelled your trip'],
  ['unassigned', 'Dispatch took your trip back'],
])('shows an alert with the reason when dispatch sets status %s', async (status, expectedTitle) => {
  const harness = await openActiveTrip(await startOnTrip());

  await runStep(() => harness.server.endTrip(status, 'Clinic closed'));

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText('Clinic closed')).toBeOnTheScreen();
});

test('closes the trip and its menu when dispatch ends the trip', async () => {
  const harness = await openActiveTrip(await startOnTrip());
  await pressButton('Trip options');

  await runStep(() => harness.server.endTrip('cancelled'));

  expect(screen.getByText('Online–Available')).toBeOnTheScreen();
});

test('keeps the emergency sheet open when dispatch ends the trip', async () => {
  const harness = await openActiveTrip(await startOnTrip());
  await pressButton('Emergency');

  await runStep(() => harness.server.endTrip('cancelled'));

  expect(screen.getByRole('button', { name: /911/ })).toBeOnTheScreen();
});

test('removes a dismissed alert', async () => {
  const harness = await openActiveTrip(await startOnTrip());
  await runStep(() => harness.server.updateTrip({ notes: 'Ring twice' }));

  await pressButton('Dismiss');

  expect(screen.queryByText(/Dispatch changed/)).toBeNull();
});

test('announces an alert once while several screens are open', async () => {
  const harness = await openActiveTrip(await startOnTrip());
  AccessibilityInfo.announceForAccessibility.mockClear();

  await runStep(() => harness.server.updateTrip({ notes: 'Ring twice' }));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Dispatch changed the notes']]);
});
