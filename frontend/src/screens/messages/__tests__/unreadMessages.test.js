import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, runStep } from '../../../__tests__/renderApp.js';
import { startOnTrip, startWithPassengerOnBoard } from '../../../services/__tests__/support/scenarios.js';
import { openActiveTrip } from '../../trips/__tests__/tripSteps.js';
import { openMessages } from './messageSteps.js';

describe('unread messages', () => {
  async function openTripWithUnreadMessage() {
    const { server } = await openActiveTrip(await startOnTrip());
    await runStep(() => server.sendMessage({ channel: 'passenger' }));
  }

  test('are counted on the tab that is not selected', async () => {
    const { server } = await openMessages();

    await runStep(() => server.sendMessage({ channel: 'passenger' }));

    expect(screen.getByRole('tab', { name: 'Passenger · 1' })).toBeOnTheScreen();
  });

  test('decide which tab opens', async () => {
    await openTripWithUnreadMessage();

    await pressButton('Messages, 1 unread');

    expect(screen.getByRole('tab', { name: 'Passenger' })).toBeSelected();
  });

  test('are marked as read once shown', async () => {
    await openTripWithUnreadMessage();

    await pressButton('Messages, 1 unread');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Messages' })).toBeOnTheScreen();
  });
});

describe('the unread banner', () => {
  test.each([
    ['1 message from dispatch', 'Dispatch', 'dispatch'],
    ['1 message from Dorothy', 'Passenger', 'passenger'],
  ])('"%s" opens the %s tab', async (bannerTitle, expectedTabName, channel) => {
    const { server } = await renderApp(await startOnTrip({ passengerFirstName: 'Dorothy' }));
    await runStep(() => server.sendMessage({ channel }));

    await pressButton(bannerTitle);

    expect(screen.getByRole('tab', { name: expectedTabName })).toBeSelected();
  });

  test('stays after the trip is completed', async () => {
    const { server } = await openActiveTrip(await startWithPassengerOnBoard());
    await runStep(() => server.sendMessage());

    await pressButton('Completed');

    expect(screen.getByText('1 message from dispatch')).toBeOnTheScreen();
  });

  test('is hidden while the passenger signs', async () => {
    const { server } = await openActiveTrip(await startWithPassengerOnBoard({ requiresSignature: true }));
    await runStep(() => server.sendMessage());

    await pressButton('Completed');

    expect(screen.queryByText('1 message from dispatch')).not.toBeOnTheScreen();
  });
});
