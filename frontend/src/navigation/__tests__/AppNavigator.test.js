import { screen } from '@testing-library/react-native';

import { pressHardwareBack, pressTab, renderApp } from '../../__tests__/renderApp.js';
import { startSignedIn } from '../../services/__tests__/support/scenarios.js';

test('switches from one tab to another', async () => {
  await renderApp(await startSignedIn());
  await pressTab('History');

  await pressTab('Account');

  expect(screen.getByRole('tab', { name: 'Account' })).toBeSelected();
});

test("leads to Home on Android's back button, whichever tabs were visited", async () => {
  await renderApp(await startSignedIn());
  await pressTab('History');
  await pressTab('Account');

  await pressHardwareBack();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
