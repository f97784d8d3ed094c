import { screen } from '@testing-library/react-native';

import { pressButton, pressTab, renderApp, runStep } from '../../../__tests__/renderApp.js';
import { startOnTrip } from '../../../services/__tests__/support/scenarios.js';

const OFFLINE_TEXT = 'Offline – 2 updates waiting';

async function renderWithTwoWaitingEvents() {
  const harness = await startOnTrip();
  await harness.setNetworkConnected(false);
  await harness.recordEvent('arrived');
  await harness.recordEvent('on_board');
  return renderApp(harness);
}

async function openWithFailedEvent() {
  const harness = await startOnTrip();
  harness.server.refuseNextRequest('POST /trips/{id}/events', 409, 'invalid-transition');
  await harness.recordEvent('arrived');
  await renderApp(harness);
  await pressButton('1 update could not be sent');
  return harness;
}

test.each(['Home', 'History', 'Account'])('shows the offline bar on %s', async (tabName) => {
  await renderWithTwoWaitingEvents();

  await pressTab(tabName);

  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
});

test("lists waiting updates in a driver's words", async () => {
  await renderWithTwoWaitingEvents();

  await pressButton(OFFLINE_TEXT);

  expect(screen.getByText('Trip: Arrived at pickup')).toBeOnTheScreen();
  expect(screen.getByText('Trip: Passenger on board')).toBeOnTheScreen();
});

test('empties the list after a reconnect', async () => {
  const harness = await renderWithTwoWaitingEvents();
  await pressButton(OFFLINE_TEXT);

  await runStep(() => harness.setNetworkConnected(true));

  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});

test('gives the reason for a failed update', async () => {
  await openWithFailedEvent();

  expect(screen.getByText('This trip changed. Check its current stage.')).toBeOnTheScreen();
});

test('sends a failed update again on Retry', async () => {
  const { server } = await openWithFailedEvent();

  await pressButton('Retry');

  expect(server.account.trips[0].status).toBe('arrived');
});

test.each([
  ['Dismiss update', 0],
  ['Keep it', 1],
])('answers "%s" after Dismiss with %i failed updates', async (buttonName, expectedCount) => {
  const harness = await openWithFailedEvent();
  await pressButton('Dismiss');

  await pressButton(buttonName);

  expect(harness.getSyncStatus().failedCount).toBe(expectedCount);
});
