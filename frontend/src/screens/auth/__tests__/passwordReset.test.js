import { screen } from '@testing-library/react-native';

import { enterText, pressButton, renderApp } from '../../../__tests__/renderApp.js';
import { startSignedOut } from '../../../services/__tests__/support/scenarios.js';

const CODE_ROUTE = 'POST /auth/password-reset';
const CONFIRM_ROUTE = 'POST /auth/password-reset/confirm';
const NEW_PASSWORD = 'a-new-password';

async function openCodeStep(buttonName = 'Send code') {
  const harness = await renderApp(await startSignedOut());
  await pressButton('Forgot password?');
  await enterText('Username or e-mail', 'maria');
  await pressButton(buttonName);
  return harness;
}

async function submitCode(code, newPassword) {
  await enterText('6-digit code', code);
  await enterText('New password', newPassword);
  await pressButton('Set password');
}

test('carries the username over from Sign-in', async () => {
  await renderApp(await startSignedOut());
  await enterText('Username or e-mail', 'maria');

  await pressButton('Forgot password?');

  expect(screen.getByLabelText('Username or e-mail')).toHaveDisplayValue('maria');
});

test('requests a code for the username', async () => {
  const { server } = await openCodeStep();

  expect(server.getRequests(CODE_ROUTE)).toMatchObject([{ body: { username: 'maria' } }]);
});

test('requests no code for a driver who already has one', async () => {
  const { server } = await openCodeStep('I already have a code');

  expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
  expect(server.getRequests(CODE_ROUTE)).toEqual([]);
});

test('requests another code from the code step', async () => {
  const { server } = await openCodeStep();

  await pressButton('Send a new code');

  expect(server.getRequests(CODE_ROUTE)).toHaveLength(2);
});

test('accepts a code that is typed with spaces', async () => {
  const { server } = await openCodeStep();

  await submitCode(' 123 456', NEW_PASSWORD);

  expect(server.getRequests(CONFIRM_ROUTE)).toMatchObject([
    { body: { username: 'maria', code: '123456', newPassword: NEW_PASSWORD } },
  ]);
});

test.each([
  ['12345', NEW_PASSWORD, 'Enter the 6 digits from the e-mail.'],
  ['123456', 'too-short', 'Use at least 10 characters.'],
])('answers code "%s" and password "%s" with "%s"', async (code, newPassword, expectedText) => {
  await openCodeStep();

  await submitCode(code, newPassword);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('reports a code that the server refuses', async () => {
  const { server } = await openCodeStep();
  server.refuseNextRequest(CONFIRM_ROUTE, 400, 'invalid-code');

  await submitCode('123456', NEW_PASSWORD);

  expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
});

test('attaches a refused code to its field', async () => {
  const { server } = await openCodeStep();
  server.refuseNextRequest(CONFIRM_ROUTE, 400, 'invalid-code');

  await submitCode('123456', NEW_PASSWORD);

  expect(screen.getByHintText(/wrong or has expired/)).toHaveAccessibleName('6-digit code');
});

test('removes the refusal when a new code is requested', async () => {
  const { server } = await openCodeStep();
  server.refuseNextRequest(CONFIRM_ROUTE, 400, 'invalid-code');
  await submitCode('123456', NEW_PASSWORD);

  await pressButton('Send a new code');

  expect(screen.queryByText(/wrong or has expired/)).not.toBeOnTheScreen();
});

test('returns to Sign-in with the username once the password is set', async () => {
  await openCodeStep();
  await submitCode('123456', NEW_PASSWORD);

  await pressButton('Back to sign-in');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Username or e-mail')).toHaveDisplayValue('maria');
});
