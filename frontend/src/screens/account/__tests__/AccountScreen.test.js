import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, pressTab, renderApp, runStep } from '../../../__tests__/renderApp.js';
import { startOnShift, startSignedIn } from '../../../services/__tests__/support/scenarios.js';

const REQUEST_SENT_TEXT = 'Request sent. Dispatch will confirm.';

async function openAccount(harness) {
  await renderApp(harness);
  await pressTab('Account');
  return harness;
}

test.each([
  ['name', 'Maria Lopez'],
  ['ID', 'D-1'],
  ['vehicle', 'Van 12'],
  ['region', 'Wisconsin'],
])("shows the driver's %s", async (_fieldName, expectedText) => {
  await openAccount(await startSignedIn());

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('disables Sign out with its reason while online', async () => {
  await openAccount(await startOnShift());

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeDisabled();
  expect(screen.getByText('Go offline before you sign out.')).toBeOnTheScreen();
});

test('returns to Sign-in after a confirmed sign-out', async () => {
  await openAccount(await startSignedIn());
  await pressButton('Sign out');

  await pressButton('Yes, sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('warns about unsent updates before signing out', async () => {
  const harness = await startOnShift();
  await harness.setNetworkConnected(false);
  await harness.goOffline();
  await openAccount(harness);

  await pressButton('Sign out');

  expect(screen.getByText('1 update not sent yet')).toBeOnTheScreen();
});

test('sends no deletion request without confirmation', async () => {
  const { server } = await openAccount(await startSignedIn());
  await pressButton('Request account deletion');

  await pressButton('Keep my account');

  expect(server.getRequests('POST /me/deletion-request')).toEqual([]);
});

test('confirms a deletion request that the server has recorded', async () => {
  await openAccount(await startSignedIn());
  await pressButton('Request account deletion');

  await pressButton('Send request');

  expect(screen.getByText(REQUEST_SENT_TEXT)).toBeOnTheScreen();
});

test('does not call a queued deletion request sent', async () => {
  const harness = await openAccount(await startSignedIn());
  await runStep(() => harness.setNetworkConnected(false));
  await pressButton('Request account deletion');

  await pressButton('Send request');

  expect(screen.getByText(/Deletion request saved/)).toBeOnTheScreen();
  expect(screen.queryByText(REQUEST_SENT_TEXT)).not.toBeOnTheScreen();
});

test('shows the chosen navigation app', async () => {
  await openAccount(await startSignedIn());
  await pressButton(/Navigation app/);

  await pressControl('radio', /Waze/);

  expect(screen.getByRole('button', { name: /Navigation app/ })).toHaveTextContent(/Waze/);
});
