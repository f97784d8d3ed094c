import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { pressButton, pressControl, runStep } from '../../../__tests__/renderApp.js';
import { buildPosition, DROPOFF, PICKUP } from '../../../services/__tests__/support/builders.js';
import { startOnTrip, startWithPassengerOnBoard } from '../../../services/__tests__/support/scenarios.js';
import { getServerEventTypes, openActiveTrip, pressEventButton } from './tripSteps.js';

describe('the stage button', () => {
  test('records the stages in order', async () => {
    const harness = await openActiveTrip(await startOnTrip());

    await pressEventButton(harness, 'Arrived at pickup');
    await pressEventButton(harness, 'Passenger on board');
    await pressEventButton(harness, 'Completed');

    expect(getServerEventTypes(harness)).toEqual(['accepted', 'arrived', 'on_board', 'completed']);
  });

  test('records one stage for a double tap', async () => {
    const harness = await openActiveTrip(await startOnTrip());
    const stageButton = screen.getByRole('button', { name: 'Arrived at pickup' });

    await pressButton('Arrived at pickup');
    await runStep(() => fireEvent.press(stageButton));

    expect(getServerEventTypes(harness)).toEqual(['accepted', 'arrived']);
  });

  test('gives haptic feedback', async () => {
    const harness = await openActiveTrip(await startOnTrip());

    await pressButton('Arrived at pickup');

    expect(harness.device.haptics.playedEffects).toEqual(['success']);
  });

  test('shows a storage failure and keeps its stage', async () => {
    const harness = await openActiveTrip(await startOnTrip());
    harness.device.storage.failNextCall('setItem');

    await pressButton('Arrived at pickup');

    expect(screen.getByText(/^This phone could not save that/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Arrived at pickup' })).toBeEnabled();
  });

  test('returns to a confirmation on Home after Completed, without a network', async () => {
    const harness = await openActiveTrip(await startWithPassengerOnBoard());
    await runStep(() => harness.setNetworkConnected(false));

    await pressButton('Completed');

    expect(screen.getByText('Trip completed')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('Navigate asks for an app on first use, and then opens it', async () => {
    const harness = await openActiveTrip(await startOnTrip());

    await pressButton('Navigate');
    await pressControl('radio', /Waze/);

    expect(harness.device.linking.openedUrls).toEqual([expect.stringContaining('waze')]);
  });

  test.each([
    ['pickup before boarding', startOnTrip, PICKUP],
    ['drop-off after boarding', startWithPassengerOnBoard, DROPOFF],
  ])('Navigate targets the %s', async (_name, startScenario, { lat, lng }) => {
    const harness = await openActiveTrip(await startScenario());
    await runStep(() => harness.services.links.setNavigationApp('waze'));

    await pressButton('Navigate');

    expect(harness.device.linking.openedUrls).toEqual([expect.stringContaining(`${lat},${lng}`)]);
  });

  test('Call dispatch dials the number of the region', async () => {
    const harness = await openActiveTrip(await startOnTrip());

    await pressButton('Call dispatch');

    expect(harness.device.linking.openedUrls).toEqual(['tel:+16085550100']);
  });
});

test('passes a new position to the map', async () => {
  const TripMap = jest.fn(() => null);
  const harness = await openActiveTrip(await startOnTrip(), { TripMap });

  await runStep(() => harness.emitSample(buildPosition(500)));

  expect(TripMap.mock.lastCall[0].vehicle).toMatchObject(buildPosition(500));
});

test('does not render the whole screen for a new position', async () => {
  const KeepAwake = jest.fn(() => null);
  const harness = await openActiveTrip(await startOnTrip(), { KeepAwake });
  KeepAwake.mockClear();

  await runStep(() => harness.emitSample(buildPosition(500)));

  expect(KeepAwake).not.toHaveBeenCalled();
});

test('keeps the display awake', async () => {
  await openActiveTrip(await startOnTrip(), { KeepAwake: () => <View testID="keep-awake" /> });

  expect(screen.getByTestId('keep-awake')).toBeOnTheScreen();
});

test('shows the route on a build without a map', async () => {
  await openActiveTrip(await startOnTrip(), { TripMap: null });

  expect(screen.getByText(DROPOFF.address)).toBeOnTheScreen();
});

test('collapses short notes of many lines', async () => {
  await openActiveTrip(await startOnTrip({ notes: 'Gate 4471\nRamp\nWalker\nOxygen' }));

  expect(screen.getByText('Read all notes')).toBeOnTheScreen();
});

test('expands long notes', async () => {
  const notes = 'Ring twice and wait for the aide.'.repeat(10);
  await openActiveTrip(await startOnTrip({ notes }));

  await pressButton(/Read all notes/);

  expect(screen.getByText(notes).props.numberOfLines).toBeUndefined();
});
