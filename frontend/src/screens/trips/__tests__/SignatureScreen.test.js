import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../__tests__/renderApp.js';
import { startWithPassengerOnBoard } from '../../../services/__tests__/support/scenarios.js';
import { getServerTrip, openActiveTrip } from './tripSteps.js';

async function openSignature(deviceViews) {
  const harness = await startWithPassengerOnBoard({ requiresSignature: true });
  await openActiveTrip(harness, deviceViews);
  await pressButton('Completed');
  return harness;
}

async function drawStroke() {
  const pad = screen.getByLabelText('Signature pad');
  await fireEvent(pad, 'responderGrant', {
    nativeEvent: { pageX: 30, pageY: 220, locationX: 14, locationY: 20 },
  });
  await fireEvent(pad, 'responderMove', { nativeEvent: { pageX: 130, pageY: 260 } });
}

test('tells the passenger what the signature confirms', async () => {
  await openSignature();

  expect(
    screen.getByText('I, Dorothy, confirm that on Mon, Jan 4 I was driven to 600 Highland Avenue, Madison.'),
  ).toBeOnTheScreen();
});

test('does not complete the trip before a signature or a choice', async () => {
  const harness = await openSignature();

  await pressButton('Save and complete');

  expect(getServerTrip(harness).status).toBe('on_board');
});

test('completes the trip with the image of a drawn signature', async () => {
  const harness = await openSignature();
  await drawStroke();

  await pressButton('Save and complete');

  expect(getServerTrip(harness)).toMatchObject({ status: 'completed', signatureStatus: 'signed' });
  expect(harness.server.account.signatures).toHaveLength(1);
});

test('returns to Home after a signed completion', async () => {
  await openSignature();
  await drawStroke();

  await pressButton('Save and complete');

  expect(screen.getByText('Trip completed')).toBeOnTheScreen();
});

test.each([
  ['Unable to sign', 'unable'],
  ['Declined to sign', 'declined'],
])('"%s" completes the trip without an image', async (label, signatureStatus) => {
  const harness = await openSignature();
  await pressControl('radio', label);

  await pressButton('Save and complete');

  expect(getServerTrip(harness)).toMatchObject({ status: 'completed', signatureStatus });
  expect(harness.server.account.signatures).toHaveLength(0);
});

test('Clear removes the signature', async () => {
  await openSignature();
  await drawStroke();

  await pressButton('Clear');

  expect(screen.getByRole('button', { name: 'Save and complete' })).toBeDisabled();
});

test('shows a failed capture and keeps the signature', async () => {
  await openSignature({ captureViewAsPng: () => Promise.reject(new Error('View capture failed')) });
  await drawStroke();

  await pressButton('Save and complete');

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save and complete' })).toBeEnabled();
});

test('asks before Back discards a signature', async () => {
  await openSignature();
  await drawStroke();

  await pressButton('Back');

  expect(screen.getByText('The signature will be lost.')).toBeOnTheScreen();
});
