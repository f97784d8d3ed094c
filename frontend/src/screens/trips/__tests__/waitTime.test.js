import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../../__tests__/renderApp.js';
import { startOnTrip } from '../../../services/__tests__/support/scenarios.js';
import { openActiveTrip, pressEventButton, startAtPickup } from './tripSteps.js';

test.each([
  ['before arrival', startOnTrip, true],
  ['when the trip needs no wait time', startAtPickup, false],
])('hides Start wait %s', async (_name, startScenario, requiresWait) => {
  await openActiveTrip(await startScenario({ requiresWait }));

  expect(screen.queryByRole('button', { name: 'Start wait' })).toBeNull();
});

test('shows the running total of an open wait', async () => {
  const harness = await openActiveTrip(await startAtPickup({ requiresWait: true }));

  await pressButton('Start wait');
  await advanceTime(harness, 150_000);

  expect(screen.getByText('02:30')).toBeOnTheScreen();
  expect(screen.getByText('Wait time · 3 min')).toBeOnTheScreen();
});

test('holds the total after Stop wait', async () => {
  const harness = await openActiveTrip(await startAtPickup({ requiresWait: true }));
  await pressButton('Start wait');
  await advanceTime(harness, 45_000);

  await pressButton('Stop wait');
  await advanceTime(harness, 60_000);

  expect(screen.getByText('00:45')).toBeOnTheScreen();
});

test('does not render the map on a timer tick', async () => {
  const TripMap = jest.fn(() => null);
  const harness = await openActiveTrip(await startAtPickup({ requiresWait: true }), { TripMap });
  await pressEventButton(harness, 'Start wait');
  TripMap.mockClear();

  await advanceTime(harness, 1000);

  expect(TripMap).not.toHaveBeenCalled();
});
