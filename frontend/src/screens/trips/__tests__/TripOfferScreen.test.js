import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  changeWindow,
  pressButton,
  pressTab,
  renderApp,
  runStep,
} from '../../../__tests__/renderApp.js';
import { buildPosition, DROPOFF, PICKUP } from '../../../services/__tests__/support/builders.js';
import { startOnShift, startWithOffer } from '../../../services/__tests__/support/scenarios.js';
import { getServerTrip, selectReason } from './tripSteps.js';

describe('an open offer', () => {
  test.each([
    ['pickup address', {}, PICKUP.address],
    ['drop-off address', {}, DROPOFF.address],
    ['pickup time in the region’s zone', { scheduledPickupAt: '2027-01-04T15:40:00Z' }, '9:40 AM'],
    ['appointment', { appointmentAt: '2027-01-04T16:15:00Z' }, /Appointment 10:15 AM/],
    ['service type', { serviceType: 'private_hire' }, 'Private hire'],
    ['passenger name', { passengerFirstName: 'Zoë' }, 'Zoë'],
    ['passenger count', { passengerCount: 3 }, '3 passengers'],
    ['mobility type', { mobilityType: 'wheelchair' }, 'Wheelchair'],
    ['wait requirement', { requiresWait: true }, 'Wait time needed'],
    ['notes', { notes: 'Ring twice' }, 'Ring twice'],
  ])('shows the %s', async (_name, tripFields, expectedText) => {
    await renderApp(await startWithOffer(tripFields));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([{ height: 568 }, { fontScale: 2 }])(
    'moves the time and name to the pickup for %j',
    async (dimensions) => {
      await renderApp(await startWithOffer({ scheduledPickupAt: '2027-01-04T15:40:00Z' }));

      await changeWindow(dimensions);

      expect(screen.getByText('Pickup · 9:40 AM · Dorothy')).toBeOnTheScreen();
    },
  );

  test('shows the distance from the vehicle to the pickup', async () => {
    const harness = await renderApp(await startWithOffer());

    await runStep(() => harness.emitSample(buildPosition(2900)));

    expect(screen.getByText('1.8 mi to pickup')).toBeOnTheScreen();
  });

  test('counts down the seconds', async () => {
    const harness = await renderApp(await startWithOffer());

    await advanceTime(harness, 13_000);

    expect(screen.getByRole('timer')).toHaveTextContent('47');
  });
});

describe('Accept', () => {
  test('opens the active trip', async () => {
    await renderApp(await startWithOffer());

    await pressButton('Accept');

    expect(screen.getByRole('button', { name: 'Arrived at pickup' })).toBeOnTheScreen();
  });

  test('opens the active trip when only the response is lost', async () => {
    const harness = await renderApp(await startWithOffer());
    harness.server.dropNextResponse('POST /trips/{id}/accept');

    await pressButton('Accept');

    expect(screen.getByRole('button', { name: 'Arrived at pickup' })).toBeOnTheScreen();
  });

  test('shows an error and stays available without a network', async () => {
    const harness = await renderApp(await startWithOffer());
    await runStep(() => harness.setNetworkConnected(false));

    await pressButton('Accept');

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
  });
});

describe('Decline', () => {
  async function declineOffer(reason) {
    await pressButton('Decline');
    await selectReason(reason);
    await pressButton('Decline trip');
  }

  test('requires a reason', async () => {
    const harness = await renderApp(await startWithOffer());

    await declineOffer('');

    expect(screen.getByText('Choose a reason first.')).toBeOnTheScreen();
    expect(getServerTrip(harness).status).toBe('offered');
  });

  test('sends the selected reason', async () => {
    const harness = await renderApp(await startWithOffer());

    await declineOffer('pickup_too_far');

    expect(getServerTrip(harness)).toMatchObject({ status: 'declined', declineReason: 'pickup_too_far' });
  });

  test('returns to Home when the offer opened above another screen', async () => {
    const harness = await renderApp(await startOnShift());
    await pressTab('Account');
    await runStep(() => harness.offerTrip());

    await declineOffer('other');

    expect(screen.getByText('Online–Available')).toBeOnTheScreen();
  });
});

describe('an ended offer', () => {
  test('is marked Expired when the countdown ends', async () => {
    const harness = await renderApp(await startWithOffer());

    await advanceTime(harness, 60_000);

    expect(screen.getByText('Expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  test('is marked Withdrawn when dispatch withdraws it', async () => {
    const harness = await renderApp(await startWithOffer());

    await runStep(() => harness.server.endTrip('expired'));

    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
  });

  test('closes the reason sheet above it', async () => {
    const harness = await renderApp(await startWithOffer());
    await pressButton('Decline');

    await advanceTime(harness, 60_000);

    expect(screen.queryByText('Decline this trip?')).toBeNull();
  });

  test('is dismissed by Close', async () => {
    const harness = await renderApp(await startWithOffer());
    await advanceTime(harness, 60_000);

    await pressButton('Close');

    expect(screen.queryByText('Expired')).toBeNull();
  });

  test('is replaced by a newer offer', async () => {
    const harness = await renderApp(await startWithOffer());
    await advanceTime(harness, 60_000);

    await runStep(() => harness.offerTrip({ passengerFirstName: 'Walter' }));

    expect(screen.getByText('Walter')).toBeOnTheScreen();
  });
});
