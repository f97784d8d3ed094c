import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressButton, pressTab, runStep } from '../../../__tests__/renderApp.js';
import { openMessages } from './messageSteps.js';

const ACK_TIMEOUT_MS = 10_000;

describe('sending', () => {
  test('sends the trimmed text on the selected channel', async () => {
    const { server } = await openMessages();
    await pressTab('Passenger');
    await enterText('Message the passenger', '  I am outside 🚐 ');

    await pressButton('Send');

    expect(server.account.messages).toMatchObject([{ channel: 'passenger', body: 'I am outside 🚐' }]);
  });

  test('disables Send for blank text', async () => {
    await openMessages();

    await enterText('Message dispatch', '   ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test.each(['Arrived', '5 minutes away', 'Running late'])('sends the quick reply "%s"', async (body) => {
    const { server } = await openMessages();

    await pressButton(body);

    expect(server.account.messages).toMatchObject([{ channel: 'dispatch', body }]);
  });

  test('sends a quick reply once for a double tap', async () => {
    const { server } = await openMessages();

    await pressButton('Arrived');
    await pressButton('Arrived');

    expect(server.account.messages).toHaveLength(1);
  });

  test('shows a message as queued without a network', async () => {
    const harness = await openMessages();
    await runStep(() => harness.setNetworkConnected(false));

    await pressButton('Arrived');

    expect(screen.getByText(/· Queued$/)).toBeOnTheScreen();
  });

  test('sends a message on Retry after its ack timed out', async () => {
    const harness = await openMessages();
    harness.server.interceptNextMessage(() => null);
    await pressButton('Arrived');
    await advanceTime(harness, ACK_TIMEOUT_MS);

    await pressButton('Retry');

    expect(screen.getByText(/· Sent$/)).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  async function openWithDraft() {
    const harness = await openMessages();
    await enterText('Message dispatch', 'Road closed');
    return harness;
  }

  test('is counted against the 500-character limit', async () => {
    await openWithDraft();

    expect(screen.getByText('11/500')).toBeOnTheScreen();
  });

  test('cannot exceed 500 characters', async () => {
    await openWithDraft();

    expect(screen.getByLabelText('Message dispatch')).toHaveProp('maxLength', 500);
  });

  test('is cleared after Send', async () => {
    await openWithDraft();

    await pressButton('Send');

    expect(screen.getByLabelText('Message dispatch')).toHaveDisplayValue('');
  });

  test('is kept after a storage failure', async () => {
    const { device } = await openWithDraft();
    device.storage.failNextCall('setItem');

    await pressButton('Send');

    expect(screen.getByText(/^This phone could not save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message dispatch')).toHaveDisplayValue('Road closed');
  });

  test('is kept separately for each tab', async () => {
    await openWithDraft();

    await pressTab('Passenger');
    await enterText('Message the passenger', 'I am outside');
    await pressTab('Dispatch');

    expect(screen.getByLabelText('Message dispatch')).toHaveDisplayValue('Road closed');
  });

  test('is kept when dispatch cancels the trip', async () => {
    const { server } = await openWithDraft();

    await runStep(() => server.endTrip('cancelled'));

    expect(screen.getByLabelText('Message dispatch')).toHaveDisplayValue('Road closed');
  });

  test('makes Back ask first, also from the other tab', async () => {
    await openWithDraft();
    await pressTab('Passenger');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('does not keep the next accepted trip from opening', async () => {
    const harness = await openWithDraft();
    await runStep(() => harness.server.endTrip('cancelled'));
    await runStep(() => harness.offerTrip());

    await pressButton('Accept');

    expect(screen.getByRole('button', { name: 'Arrived at pickup' })).toBeOnTheScreen();
  });
});
