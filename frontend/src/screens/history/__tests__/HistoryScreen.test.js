import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressTab, renderApp, runStep } from '../../../__tests__/renderApp.js';
import { buildShift, buildTrip } from '../../../services/__tests__/support/builders.js';
import { startSignedIn } from '../../../services/__tests__/support/scenarios.js';

const PAGE_SIZE = 50;
const SHIFT = buildShift({ startedAt: '2027-01-02T13:02:00Z', endedAt: '2027-01-02T21:40:00Z' });
const TWO_PAGES_OF_SHIFTS = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => ({
  ...SHIFT,
  id: `shift-${index}`,
}));

async function openHistory({ shifts = [SHIFT], trips = [] } = {}) {
  const harness = await startSignedIn();
  harness.server.account.shifts.push(...shifts);
  harness.server.account.trips.push(...trips);
  await renderApp(harness);
  await pressTab('History');
  return harness;
}

/** The event bubbles from the list's heading to the list. */
function fireListEvent(eventName) {
  return runStep(() => fireEvent(screen.getByRole('heading', { name: 'History' }), eventName));
}

describe('the shift list', () => {
  test('shows an empty state without shifts', async () => {
    await openHistory({ shifts: [] });

    expect(screen.getByText('No completed trips yet.')).toBeOnTheScreen();
  });

  test('shows the hours, duration and trip count of a shift', async () => {
    await openHistory({ trips: [buildTrip({ status: 'completed' })] });

    expect(screen.getByText('7:02 AM – 3:40 PM · 8 h 38 min')).toBeOnTheScreen();
    expect(screen.getByText('1 trip')).toBeOnTheScreen();
  });

  test('groups a shift by its month in the zone of the region', async () => {
    await openHistory({
      shifts: [buildShift({ startedAt: '2027-01-01T02:00:00Z', endedAt: '2027-01-01T05:00:00Z' })],
    });

    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  test('loads the next page at its end', async () => {
    const { server } = await openHistory({ shifts: TWO_PAGES_OF_SHIFTS });

    await fireListEvent('endReached');

    expect(server.getRequests('GET /shifts').at(-1).params.cursor).toBe(String(PAGE_SIZE));
  });

  test('does not request a failed page again by itself', async () => {
    const { server } = await openHistory({ shifts: TWO_PAGES_OF_SHIFTS });
    server.refuseNextRequest('GET /shifts', 422, 'validation-failed');
    await fireListEvent('endReached');
    const requestCount = server.getRequests('GET /shifts').length;

    await fireListEvent('endReached');

    expect(server.getRequests('GET /shifts')).toHaveLength(requestCount);
  });

  test('loads a failed page on a second attempt', async () => {
    const { server } = await openHistory({ shifts: TWO_PAGES_OF_SHIFTS });
    server.dropNextRequest('GET /shifts');
    await fireListEvent('endReached');

    await pressButton('Show older shifts');

    expect(screen.queryByText('Show older shifts')).toBeNull();
  });

  test('shows a new shift after a pull to refresh', async () => {
    const { server } = await openHistory();
    server.account.shifts.push(
      buildShift({ id: 'shift-2', startedAt: '2027-01-03T13:00:00Z', endedAt: '2027-01-03T14:00:00Z' }),
    );

    await fireListEvent('refresh');

    expect(screen.getByText('Sun, Jan 3')).toBeOnTheScreen();
  });

  test('stays readable when a refresh fails offline', async () => {
    const harness = await openHistory();
    await runStep(() => harness.setNetworkConnected(false));

    await fireListEvent('refresh');

    expect(screen.getByText('Sat, Jan 2')).toBeOnTheScreen();
  });

  test('warns when the server refuses a refresh', async () => {
    const { server } = await openHistory();
    server.refuseNextRequest('GET /shifts', 422, 'validation-failed');

    await fireListEvent('refresh');

    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
  });
});

describe('the trips of a shift', () => {
  test.each([
    ['completed', 'Completed'],
    ['no_show', 'No-show'],
    ['unassigned', 'Returned to dispatch'],
    ['declined', 'Declined'],
  ])('label status %s as "%s"', async (status, expectedLabel) => {
    await openHistory({ trips: [buildTrip({ status })] });

    await pressButton(/Sat, Jan 2/);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('open their details', async () => {
    await openHistory({ trips: [buildTrip({ status: 'declined', declineReason: 'pickup_too_far' })] });
    await pressButton(/Sat, Jan 2/);

    await pressButton(/Declined/);

    expect(screen.getByText('Pickup is too far')).toBeOnTheScreen();
  });

  test('have an empty state', async () => {
    await openHistory();

    await pressButton(/Sat, Jan 2/);

    expect(screen.getByText('No trips in this shift')).toBeOnTheScreen();
  });
});
