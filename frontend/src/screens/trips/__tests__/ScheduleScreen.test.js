import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, runStep } from '../../../__tests__/renderApp.js';
import { buildScheduledTrip } from '../../../services/__tests__/support/builders.js';
import { startSignedIn } from '../../../services/__tests__/support/scenarios.js';

const SCHEDULED_TRIPS = [
  buildScheduledTrip({ id: 'T-1', scheduledPickupAt: '2027-01-04T17:00:00Z' }),
  buildScheduledTrip({ id: 'T-2', scheduledPickupAt: '2027-01-05T02:00:00Z' }),
  buildScheduledTrip({ id: 'T-3', scheduledPickupAt: '2027-01-05T14:15:00Z' }),
];

function setSchedule({ server: { account }, services }, trips) {
  account.applyChange(() => account.scheduledTrips.splice(0, Infinity, ...trips));
  return runStep(() => services.sync.refresh());
}

async function renderWithSchedule() {
  const harness = await renderApp(await startSignedIn());
  await setSchedule(harness, SCHEDULED_TRIPS);
  return harness;
}

test('Home shows the earliest scheduled trip', async () => {
  await renderWithSchedule();

  expect(screen.getByRole('button', { name: /Schedule · 3 trips/ })).toHaveTextContent(/11:00 AM/);
});

test('groups trips by the calendar day of the region', async () => {
  await renderWithSchedule();

  await pressButton(/Schedule/);

  const labels = screen.getAllByText(/^(Today|Tomorrow|[\d:]+ [AP]M)$/).map((text) => text.props.children);
  expect(labels).toEqual(['Today', '11:00\u00A0AM', '8:00\u00A0PM', 'Tomorrow', '8:15\u00A0AM']);
});

test('opens without a network', async () => {
  const harness = await renderWithSchedule();
  await runStep(() => harness.setNetworkConnected(false));

  await pressButton(/Schedule/);

  expect(screen.getByText('8:15 AM')).toBeOnTheScreen();
});

test('shows an empty state when dispatch removes the trips', async () => {
  const harness = await renderWithSchedule();
  await pressButton(/Schedule/);

  await setSchedule(harness, []);

  expect(screen.getByText('Nothing scheduled')).toBeOnTheScreen();
});
