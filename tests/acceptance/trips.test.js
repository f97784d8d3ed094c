import { screen } from '@testing-library/react-native';

import { enterText } from '../../frontend/src/__tests__/renderApp.js';
import { advanceTime, MINUTE_MS, SECOND_MS, server } from './support/environment.js';
import { offerNewTrip, startOnShift, startOnTrip } from './support/scenarios.js';
import { boardPassenger, findButton, findText, pressButton, pressTab } from './support/screenSteps.js';
import { listEventTypes } from './support/serverRecords.js';

test('check 5: an offer shows its addresses and countdown, and expires after 60 s', async () => {
  const { driver } = await startOnShift();

  const trip = await offerNewTrip(driver);

  expect(await findText(trip.pickup.address)).toBeOnTheScreen();
  expect(await findText(trip.dropoff.address)).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('60');

  await advanceTime(59 * SECOND_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('1');

  await advanceTime(SECOND_MS);

  expect(await findText('Expired')).toBeOnTheScreen();
  expect(await server.dispatch.getTrip(trip.id)).toMatchObject({ offers: [{ status: 'expired' }] });
});

test('check 6: a wait of 2.5 minutes totals 3 minutes, with the events in order', async () => {
  const { trip } = await startOnTrip({ requiresWait: true });

  await pressButton('Arrived at pickup');
  await pressButton('Start wait');
  await advanceTime(2.5 * MINUTE_MS);
  await pressButton('Passenger on board');
  // A wait that boarding had left open would reach 4 minutes.
  await advanceTime(MINUTE_MS);

  expect(await findText('Wait time · 3 min')).toBeOnTheScreen();
  expect(await server.dispatch.getTrip(trip.id)).toMatchObject({ waitMinutes: 3 });
  expect(await listEventTypes(trip)).toEqual(['accepted', 'arrived', 'wait_start', 'on_board']);
});

test('check 7: No-show is disabled 4 minutes after arrival and becomes enabled at 10', async () => {
  await startOnTrip();
  await pressButton('Arrived at pickup');

  await advanceTime(4 * MINUTE_MS);
  expect(await findButton(/^Passenger no-show/)).toBeDisabled();

  await advanceTime(6 * MINUTE_MS - SECOND_MS);
  expect(await findButton(/^Passenger no-show/)).toBeDisabled();

  await advanceTime(SECOND_MS);
  expect(await findButton(/^Passenger no-show/)).toBeEnabled();
});

test('check 8: GO OFFLINE is blocked with its message during a trip', async () => {
  const { driver, phone } = await startOnTrip();
  await advanceTime(10 * SECOND_MS);
  await pressButton('Back');

  await pressButton('GO OFFLINE');

  expect(await findText('Finish or hand back the current trip first.')).toBeOnTheScreen();
  expect(phone.device.location.isStarted()).toBe(true);
  expect(await server.dispatch.getDriver(driver.id)).toMatchObject({ availability: 'on_trip' });
});

test('check 9: Completed in airplane mode syncs once, with its original timestamp', async () => {
  const { phone, trip } = await startOnTrip();
  await boardPassenger();
  await phone.setAirplaneMode(true);

  const completedAtMs = Date.now();
  await pressButton('Completed');

  expect(await findText('Offline – 1 updates waiting')).toBeOnTheScreen();

  await advanceTime(2 * MINUTE_MS);
  const reconnectedAtMs = Date.now();
  await phone.setAirplaneMode(false);
  await advanceTime(MINUTE_MS);

  expect(await listEventTypes(trip)).toEqual(['accepted', 'arrived', 'on_board', 'completed']);
  const completedEvent = (await server.dispatch.getTrip(trip.id)).events.at(-1);
  expect(Date.parse(completedEvent.at)).toBe(completedAtMs);
  expect(Date.parse(completedEvent.receivedAt)).toBe(reconnectedAtMs);
});

test('check 10: a passenger message appears as sent, and completion makes the tab read-only', async () => {
  const { trip } = await startOnTrip();
  const body = 'I am at the front door';
  await pressButton('Messages');
  await pressTab('Passenger');

  await enterText('Message the passenger', body);
  await pressButton('Send');

  expect(await findText('9:00 AM · Sent')).toBeOnTheScreen();
  expect(await server.dispatch.listMessages(trip.id)).toMatchObject([{ channel: 'passenger', body }]);

  await pressButton('Back');
  await boardPassenger();
  await pressButton('Completed');
  await pressButton(/Trip completed/);
  await pressButton('Messages');
  await pressTab('Passenger');

  expect(await findText(body)).toBeOnTheScreen();
  expect(await findText(/read-only/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message the passenger')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Running late' })).not.toBeOnTheScreen();
});
