import { startOnTrip } from '../../__tests__/support/scenarios.js';

async function startWithChangedNotes() {
  const harness = await startOnTrip();
  await harness.runAction(() => harness.server.updateTrip({ notes: 'Ring twice' }));
  return harness;
}

test('a change by dispatch raises an alert that names the field', async () => {
  const harness = await startWithChangedNotes();

  expect(harness.getAlerts()).toMatchObject([{ type: 'changed', tripId: 'T-1', changedFields: ['notes'] }]);
});

test('a second change joins the undismissed alert', async () => {
  const harness = await startWithChangedNotes();

  await harness.runAction(() => harness.server.updateTrip({ requiresWait: true }));

  expect(harness.getAlerts()).toMatchObject([{ changedFields: ['notes', 'requiresWait'] }]);
});

test('an alert survives a restart', async () => {
  const harness = await startWithChangedNotes();

  await harness.startApp();

  expect(harness.getAlerts()).toHaveLength(1);
});

test('a dismissed alert does not return after a restart', async () => {
  const harness = await startWithChangedNotes();
  await harness.services.trips.dismissAlert(harness.getAlerts()[0].id);

  await harness.startApp();

  expect(harness.getAlerts()).toEqual([]);
});

test.each(['cancelled', 'unassigned'])(
  'a trip %s by dispatch out of coverage alerts on reconnect',
  async (status) => {
    const harness = await startOnTrip();
    await harness.setNetworkConnected(false);
    harness.server.endTrip(status, 'Clinic closed');
    await harness.recordEvent('arrived');

    await harness.setNetworkConnected(true);

    expect(harness.getAlerts()).toMatchObject([{ type: status, reason: 'Clinic closed' }]);
    expect(harness.getState().activeTrip).toBeNull();
  },
);

test("the driver's own cancellation raises no alert", async () => {
  const harness = await startOnTrip();

  await harness.recordEvent('cancelled', { reason: 'passenger_cancelled' });

  expect(harness.getAlerts()).toEqual([]);
});
