import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressButton, renderApp, runStep } from '../../../__tests__/renderApp.js';
import { PASSWORD } from '../../../services/__tests__/support/builders.js';
import { startOnShift, startSignedOut } from '../../../services/__tests__/support/scenarios.js';

async function submitCredentials(username, password) {
  await enterText('Username or e-mail', username);
  await enterText('Password', password);
  await pressButton('Sign in');
}

test('says that dispatch issues the accounts', async () => {
  await renderApp(await startSignedOut());

  expect(screen.getByText('Accounts are issued by dispatch.')).toBeOnTheScreen();
});

test('opens Home after a sign-in whose username has capitals and spaces', async () => {
  await renderApp(await startSignedOut());

  await submitCredentials(' Maria ', PASSWORD);

  expect(screen.getByRole('button', { name: 'GO ONLINE' })).toBeOnTheScreen();
});

test.each([
  ['  ', PASSWORD, 'Enter your username or e-mail.'],
  ['maria', '', 'Enter your password.'],
])('answers username "%s" and password "%s" with "%s"', async (username, password, expectedText) => {
  await renderApp(await startSignedOut());

  await submitCredentials(username, password);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('reports wrong credentials', async () => {
  await renderApp(await startSignedOut());

  await submitCredentials('maria', 'wrong-password');

  expect(screen.getByRole('alert')).toHaveTextContent('Incorrect username or password');
});

test('keeps the typed text after a refusal', async () => {
  await renderApp(await startSignedOut());

  await submitCredentials('maria', 'wrong-password');

  expect(screen.getByLabelText('Username or e-mail')).toHaveDisplayValue('maria');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong-password');
});

test('reveals the password on request', async () => {
  await renderApp(await startSignedOut());

  await pressButton('Show characters');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('returns with the inactive message when dispatch deactivates the account', async () => {
  const { server } = await renderApp(await startOnShift());

  await runStep(server.deactivateDriver);

  expect(screen.getByRole('alert')).toHaveTextContent('Your account is inactive. Contact dispatch.');
});

test('disables Sign in with its reason while offline', async () => {
  const harness = await renderApp(await startSignedOut());

  await runStep(() => harness.setNetworkConnected(false));

  expect(screen.getByRole('alert')).toHaveTextContent('No connection');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('recovers by itself when an unreachable server returns', async () => {
  const harness = await renderApp(await startSignedOut());
  harness.server.dropNextRequest('POST /auth/login');
  await submitCredentials('maria', PASSWORD);

  await advanceTime(harness, 5000);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});
