import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, runStep } from '../../../__tests__/renderApp.js';
import { startOnShift, startSignedOut } from '../../../services/__tests__/support/scenarios.js';

const JAMAICA_NUMBERS = {
  dispatchPhone: '+18765550100',
  emergencyNumbers: [
    { label: 'Police', phone: '119' },
    { label: 'Ambulance or fire', phone: '110' },
  ],
};

async function openWithoutConnection(regionFields) {
  const harness = await startSignedOut();
  Object.assign(harness.server.account.driver.region, regionFields);
  await harness.signIn();
  await harness.setNetworkConnected(false);
  await renderApp(harness);
  await pressButton('Emergency');
  return harness;
}

test.each([
  ['Call 119, Police', 'tel:119'],
  ['Call 110, Ambulance or fire', 'tel:110'],
  ['Call dispatch', 'tel:+18765550100'],
])('answers "%s" by opening %s without a connection', async (buttonName, expectedUrl) => {
  const { device } = await openWithoutConnection(JAMAICA_NUMBERS);

  await pressButton(buttonName);

  expect(device.linking.openedUrls).toEqual([expectedUrl]);
});

test('omits Call dispatch in a region without a dispatch number', async () => {
  await openWithoutConnection({ dispatchPhone: null });

  expect(screen.queryByRole('button', { name: 'Call dispatch' })).not.toBeOnTheScreen();
});

test('shows the coordinates on shift', async () => {
  const harness = await renderApp(await startOnShift());
  await runStep(() => harness.emitSample({ lat: 43.074712, lng: -89.384145678 }));

  await pressButton('Emergency');

  expect(screen.getByText('43.07471')).toBeOnTheScreen();
  expect(screen.getByText('-89.38415')).toBeOnTheScreen();
});

test('shows no coordinates after the shift', async () => {
  const harness = await renderApp(await startOnShift());
  await runStep(harness.emitSample);
  await runStep(harness.goOffline);

  await pressButton('Emergency');

  expect(screen.queryByText('Latitude')).not.toBeOnTheScreen();
});
