import { screen } from '@testing-library/react-native';

import { advanceTime, pressTab, renderApp, runStep } from '../../../__tests__/renderApp.js';
import { startOnShift, startOnTrip, startSignedIn } from '../../../services/__tests__/support/scenarios.js';

test.each([
  ['Offline', startSignedIn],
  ['Online–Available', startOnShift],
  ['Online–On trip', startOnTrip],
])('shows the status %s', async (expectedStatus, startScenario) => {
  await renderApp(await startScenario());

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test('shows the empty state without a trip', async () => {
  await renderApp(await startOnShift());

  expect(screen.getByText('No trips assigned. Stay online to receive trips.')).toBeOnTheScreen();
});

test('counts the time on shift', async () => {
  const harness = await renderApp(await startOnShift());

  await advanceTime(harness, 65_000);

  expect(screen.getByText('01:05')).toBeOnTheScreen();
});

test('counts the age of the last fix', async () => {
  const harness = await renderApp(await startOnShift());
  await runStep(harness.emitSample);

  await advanceTime(harness, 12_000);

  expect(screen.getByText('12 s ago')).toBeOnTheScreen();
});

test('does not render the card around the timer again on a tick', async () => {
  const harness = await renderApp(await startOnShift());
  const propsBeforeTick = screen.getByText('Online–Available').props;

  await advanceTime(harness, 1000);

  expect(screen.getByText('00:01')).toBeOnTheScreen();
  // Each render of a text creates a new style array.
  expect(screen.getByText('Online–Available').props.style).toBe(propsBeforeTick.style);
});

test('says that sharing resumed after a restart', async () => {
  const harness = await startOnShift();
  await harness.startApp();

  await renderApp(harness);

  expect(screen.getByText('Location sharing has resumed.')).toBeOnTheScreen();
});

test('removes the resume notice once the driver leaves Home', async () => {
  const harness = await startOnShift();
  await harness.startApp();
  await renderApp(harness);

  await pressTab('Account');
  await pressTab('Home');

  expect(screen.queryByText('Location sharing has resumed.')).not.toBeOnTheScreen();
});
