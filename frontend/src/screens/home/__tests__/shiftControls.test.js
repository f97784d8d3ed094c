import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, runStep } from '../../../__tests__/renderApp.js';
import { buildShift } from '../../../services/__tests__/support/builders.js';
import {
  startOnShift,
  startOnTrip,
  startSignedIn,
  startSignedOut,
} from '../../../services/__tests__/support/scenarios.js';

const TRIP_IN_PROGRESS_TEXT = 'Finish or hand back the current trip first.';

async function renderWithUnsentFix() {
  const harness = await startOnShift();
  await harness.setNetworkConnected(false);
  await harness.emitSample();
  return renderApp(harness);
}

async function renderWithShiftFromAnotherPhone() {
  const harness = await startSignedOut();
  harness.server.account.shifts.push(buildShift());
  await harness.signIn();
  return renderApp(harness);
}

test('starts a shift on GO ONLINE', async () => {
  await renderApp(await startSignedIn());

  await pressButton('GO ONLINE');

  expect(screen.getByText('Online–Available')).toBeOnTheScreen();
});

test('starts no new shift when GO OFFLINE is tapped twice', async () => {
  await renderApp(await startOnShift());

  await pressButton('GO OFFLINE');
  await pressButton('GO ONLINE');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('stays offline and says why when the shift cannot be stored', async () => {
  const { device } = await renderApp(await startSignedIn());
  device.storage.failNextCall('setItem');

  await pressButton('GO ONLINE');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('This phone cannot save updates')).toBeOnTheScreen();
});

test('blocks GO OFFLINE during a trip', async () => {
  await renderApp(await startOnTrip());

  await pressButton('GO OFFLINE');

  expect(screen.getByText(TRIP_IN_PROGRESS_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Online–On trip')).toBeOnTheScreen();
});

test('removes the blocked message when the trip ends', async () => {
  const { server } = await renderApp(await startOnTrip());
  await pressButton('GO OFFLINE');

  await runStep(() => server.endTrip('cancelled'));

  expect(screen.queryByText(TRIP_IN_PROGRESS_TEXT)).not.toBeOnTheScreen();
});

test('warns before GO OFFLINE leaves updates unsent', async () => {
  await renderWithUnsentFix();

  await pressButton('GO OFFLINE');

  expect(screen.getByText('1 update not sent yet')).toBeOnTheScreen();
});

test.each([
  ['End shift', 'Offline'],
  ['Stay online', 'Online–Available'],
])('answers "%s" in that warning with the status %s', async (buttonName, expectedStatus) => {
  await renderWithUnsentFix();
  await pressButton('GO OFFLINE');

  await pressButton(buttonName);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test('warns that a shift from another phone is not tracked', async () => {
  await renderWithShiftFromAnotherPhone();

  expect(screen.getByText('Location off – dispatch cannot see you')).toBeOnTheScreen();
});

test('takes over a shift from another phone on GO ONLINE', async () => {
  const { device, server } = await renderWithShiftFromAnotherPhone();

  await pressButton('GO ONLINE');

  expect(device.location.isStarted()).toBe(true);
  expect(server.account.shifts).toHaveLength(1);
});
