import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressTab, renderApp } from '../../../__tests__/renderApp.js';
import { PASSWORD } from '../../../services/__tests__/support/builders.js';
import { startSignedIn } from '../../../services/__tests__/support/scenarios.js';

const PASSWORD_ROUTE = 'POST /me/password';
const NEW_PASSWORD = 'a-new-password';

async function openFilledForm() {
  const harness = await renderApp(await startSignedIn());
  await pressTab('Account');
  await pressButton(/Change password/);
  await enterText('Current password', PASSWORD);
  await enterText('New password', NEW_PASSWORD);
  return harness;
}

test('sends both passwords', async () => {
  const { server } = await openFilledForm();

  await pressButton('Save password');

  expect(server.getRequests(PASSWORD_ROUTE)).toMatchObject([
    { body: { currentPassword: PASSWORD, newPassword: NEW_PASSWORD } },
  ]);
});

test('returns to Account without a question once the password is saved', async () => {
  await openFilledForm();
  await pressButton('Save password');

  await pressButton('Done');

  expect(screen.getByRole('tab', { name: 'Account' })).toBeSelected();
});

test('reports a wrong current password', async () => {
  const { server } = await openFilledForm();
  server.refuseNextRequest(PASSWORD_ROUTE, 400, 'incorrect-password');

  await pressButton('Save password');

  expect(screen.getByRole('alert')).toHaveTextContent('That is not your current password.');
});

test('attaches a wrong current password to its field', async () => {
  const { server } = await openFilledForm();
  server.refuseNextRequest(PASSWORD_ROUTE, 400, 'incorrect-password');

  await pressButton('Save password');

  expect(screen.getByHintText('That is not your current password.')).toHaveAccessibleName('Current password');
});

test('reports a second wrong current password', async () => {
  const { server } = await openFilledForm();
  server.refuseNextRequest(PASSWORD_ROUTE, 400, 'incorrect-password');
  await pressButton('Save password');
  await enterText('Current password', 'another-wrong-password');
  server.refuseNextRequest(PASSWORD_ROUTE, 400, 'incorrect-password');

  await pressButton('Save password');

  expect(screen.getByRole('alert')).toHaveTextContent('That is not your current password.');
});

test('saves the password on a second attempt', async () => {
  const { server } = await openFilledForm();
  server.refuseNextRequest(PASSWORD_ROUTE, 400, 'incorrect-password');
  await pressButton('Save password');

  await pressButton('Save password');

  expect(screen.getByText('Password changed')).toBeOnTheScreen();
});

test('keeps the typed text after Back and Keep editing', async () => {
  await openFilledForm();
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

test('leaves after Back and Discard', async () => {
  await openFilledForm();
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.getByRole('tab', { name: 'Account' })).toBeSelected();
});
