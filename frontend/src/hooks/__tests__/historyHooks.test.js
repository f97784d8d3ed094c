import { buildShift } from '../../services/__tests__/support/builders.js';
import {
  startOnShift,
  startSignedIn,
  startWithOffer,
  startWithPassengerOnBoard,
} from '../../services/__tests__/support/scenarios.js';
import { useShifts } from '../useShifts.js';
import { useShiftTrips } from '../useShiftTrips.js';
import { useTrip } from '../useTrip.js';
import { renderServiceHook, runAndRender } from './renderServiceHook.js';

const buildEndedShifts = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildShift({ id: `shift-${index}`, endedAt: '2027-01-04T16:00:00Z' }),
  );

test('useShifts appends the next page', async () => {
  const harness = await startSignedIn();
  harness.server.account.shifts.push(...buildEndedShifts(60));
  const result = await renderServiceHook(harness, useShifts);

  await runAndRender(result.current.fetchNextPage);

  expect(result.current.shifts).toHaveLength(60);
});

test('loaded shifts stay readable after a restart without a network', async () => {
  const harness = await startOnShift();
  await harness.services.queryClient.fetchInfiniteQuery(harness.services.history.shiftsQuery);
  await harness.setNetworkConnected(false);
  await harness.startApp();

  const result = await renderServiceHook(harness, useShifts);

  expect(result.current.shifts).toHaveLength(1);
});

test('shifts that failed to load are fetched when the network returns', async () => {
  const harness = await startOnShift();
  await harness.setNetworkConnected(false);
  const result = await renderServiceHook(harness, useShifts);

  await runAndRender(() => harness.setNetworkConnected(true));

  expect(result.current.shifts).toHaveLength(1);
});

test('useShifts refreshes when a trip ends', async () => {
  const harness = await startWithPassengerOnBoard();
  const result = await renderServiceHook(harness, useShifts);

  await runAndRender(() => harness.recordEvent('completed'));

  expect(result.current.shifts).toMatchObject([{ tripCount: 1 }]);
});

test('useShiftTrips refreshes when an offer is declined', async () => {
  const harness = await startWithOffer();
  const shiftId = harness.getState().shift.id;
  const result = await renderServiceHook(harness, () => useShiftTrips(shiftId).data);

  await runAndRender(() => harness.declineOffer('other'));

  expect(result.current).toMatchObject([{ status: 'declined' }]);
});

test('useTrip includes queued events', async () => {
  const harness = await startWithPassengerOnBoard();
  await harness.setNetworkConnected(false);
  await harness.recordEvent('completed');

  const result = await renderServiceHook(harness, () => useTrip(harness.getThreadIds()).data);

  expect(result.current.status).toBe('completed');
});

test('useTrip opens a trip of a loaded list without a network', async () => {
  const harness = await startWithOffer();
  const { queryClient, history } = harness.services;
  await harness.declineOffer('other');
  await queryClient.fetchQuery(history.getShiftTripsQuery(harness.getState().shift.id));
  await harness.setNetworkConnected(false);

  const result = await renderServiceHook(harness, () => useTrip(harness.getThreadIds()).data);

  expect(result.current.status).toBe('declined');
});
