import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { changeWindow, pressButton, pressTab, runStep } from '../../../__tests__/renderApp.js';
import { startOnTrip } from '../../../services/__tests__/support/scenarios.js';
import { openActiveTrip } from '../../trips/__tests__/tripSteps.js';
import { openMessages } from './messageSteps.js';

test('shows an incoming message', async () => {
  const { server } = await openMessages();

  await runStep(() => server.sendMessage({ body: 'Use the east door' }));

  expect(screen.getByText('Use the east door')).toBeOnTheScreen();
});

test('names the sender of a message for a screen reader', async () => {
  const { server } = await openMessages();

  await runStep(() => server.sendMessage({ body: 'Use the east door' }));

  expect(screen.getByText('Use the east door')).toHaveAccessibleName('Dispatch: Use the east door');
});

test('replaces the tabs with a title while the keyboard is open in a short window', async () => {
  await openMessages();
  await changeWindow({ height: 568 });

  await runStep(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 300 } }));

  expect(screen.getByRole('heading', { name: 'Dispatch' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

test('keeps a passenger message out of the Dispatch tab', async () => {
  const { server } = await openMessages();

  await runStep(() => server.sendMessage({ channel: 'passenger' }));

  expect(screen.getByText('No messages with dispatch')).toBeOnTheScreen();
});

test.each([
  [{ state: 'sent' }, '9:00 AM · Sent'],
  [{ state: 'delivered' }, '9:00 AM · Delivered'],
  [{ isRelayed: false }, '9:00 AM · Not delivered, the trip had ended'],
])('labels an outgoing message with %j as "%s"', async (messageFields, expectedText) => {
  const { server } = await openMessages();

  await runStep(() => server.sendMessage({ sender: 'driver', ...messageFields }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows an error when the thread cannot be loaded', async () => {
  const { server } = await openActiveTrip(await startOnTrip());
  server.refuseNextRequest('GET /trips/{id}/messages', 404, 'not-found');

  await pressButton('Messages');

  expect(screen.getByText('Could not load messages')).toBeOnTheScreen();
});

describe('after the trip has ended', () => {
  async function openEndedThread() {
    const harness = await openMessages();
    await runStep(() => harness.recordEvent('cancelled', { reason: 'other' }));
    return harness;
  }

  test('the Passenger tab is read-only', async () => {
    await openEndedThread();

    await pressTab('Passenger');

    expect(screen.getByText(/read-only/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  test('the Dispatch tab still sends', async () => {
    const { server } = await openEndedThread();

    await pressButton('Running late');

    expect(server.account.messages).toHaveLength(1);
  });
});
