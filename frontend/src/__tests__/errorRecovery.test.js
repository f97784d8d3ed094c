import { screen } from '@testing-library/react-native';

import { startWithOffer } from '../services/__tests__/support/scenarios.js';
import { pressButton, renderApp } from './renderApp.js';

function FailingMap() {
  throw new Error('TripMap failed to render');
}

async function openFailingScreen() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const harness = await renderApp(await startWithOffer(), { TripMap: FailingMap });
  await pressButton('Accept');
  return harness;
}

test('keeps tracking while a screen has failed', async () => {
  const { device } = await openFailingScreen();

  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  expect(device.location.isStarted()).toBe(true);
});

test('returns to Home with the trip still active on Reload screen', async () => {
  await openFailingScreen();

  await pressButton('Reload screen');

  expect(screen.getByText('Online–On trip')).toBeOnTheScreen();
});
