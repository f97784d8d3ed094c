import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../__tests__/renderApp.js';
import { startWithPassengerOnBoard } from '../../../services/__tests__/support/scenarios.js';

async function startAfterTrip(tripFields) {
  const harness = await startWithPassengerOnBoard();
  await harness.recordEvent('completed');
  await harness.runAction(() => harness.server.updateTrip(tripFields));
  return harness;
}

async function openDetails(harness) {
  await renderApp(harness);
  await pressButton(/Trip completed/);
}

test.each([
  [{ waitMinutes: 3 }, '3 min'],
  [{ distanceM: 4200 }, '2.6 mi'],
  [{ signatureStatus: 'unable' }, 'Unable to sign'],
  [{ externalReference: 'MTM-4471' }, 'MTM-4471'],
])('shows %j as "%s"', async (tripFields, expectedText) => {
  await openDetails(await startAfterTrip(tripFields));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('lists the milestones in order', async () => {
  await openDetails(await startAfterTrip());

  const labels = screen.getAllByText(/^(Accepted|Arrived at pickup|Passenger on board)$/);

  expect(labels.map((label) => label.props.children)).toEqual([
    'Accepted',
    'Arrived at pickup',
    'Passenger on board',
  ]);
});

test('shows the time of a completion that is still queued', async () => {
  const harness = await startWithPassengerOnBoard();
  await harness.setNetworkConnected(false);
  harness.advanceClock(17 * 60_000);
  await harness.recordEvent('completed');

  await openDetails(harness);

  expect(screen.getByText('9:17 AM')).toBeOnTheScreen();
});

test('opens the thread of the trip', async () => {
  const harness = await startAfterTrip();
  await harness.sendMessage('She left a scarf in the van');
  await openDetails(harness);

  await pressButton('Messages');

  expect(screen.getByText('She left a scarf in the van')).toBeOnTheScreen();
});
