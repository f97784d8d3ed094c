import { screen } from '@testing-library/react-native';

import { pressTab, renderApp, runStep } from '../../__tests__/renderApp.js';
import { startOnShift, startOnTrip, startWithOffer } from '../../services/__tests__/support/scenarios.js';

function openNotification({ device }, notificationId) {
  return runStep(() => {
    device.notifications.openNotification(notificationId);
    device.appState.setState('active');
  });
}

async function renderTripInBackground() {
  const harness = await renderApp(await startOnTrip());
  await runStep(() => harness.setAppState('background'));
  return harness;
}

test('opens Home from the shift notification', async () => {
  const harness = await renderApp(await startOnShift());
  await pressTab('Account');

  await openNotification(harness, 'shift');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('keeps an open offer in front of the shift notification', async () => {
  const harness = await renderApp(await startWithOffer());

  await openNotification(harness, 'shift');

  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test("opens a message's channel from its notification", async () => {
  const harness = await renderTripInBackground();
  await runStep(() => harness.server.sendMessage({ channel: 'passenger' }));

  await openNotification(harness, 'message-passenger');

  expect(screen.getByRole('tab', { name: /^Passenger/ })).toBeSelected();
});

test('opens the active trip from the notification of a change', async () => {
  const harness = await renderTripInBackground();
  await runStep(() => harness.server.updateTrip({ notes: 'Use the east door' }));

  await openNotification(harness, 'trip-alert');

  expect(screen.getByRole('button', { name: 'Arrived at pickup' })).toBeOnTheScreen();
});

test('opens Updates from an unsent-updates notification that launched the app', async () => {
  const harness = await startOnShift();
  await harness.setNetworkConnected(false);
  await harness.goOffline();
  harness.device.notifications.openNotification('unsent-updates');

  await renderApp(harness);

  expect(screen.getByText('Shift ended')).toBeOnTheScreen();
});
