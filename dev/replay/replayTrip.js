import { createServices } from '../../frontend/src/services/createServices.js';
import { createFakeDevice } from '../fakes/createFakeDevice.js';

function buildTripFields(samples) {
  const [firstSample, lastSample] = [samples[0], samples.at(-1)];
  return {
    pickup: { address: 'Start of the trace', lat: firstSample.lat, lng: firstSample.lng },
    dropoff: { address: 'End of the trace', lat: lastSample.lat, lng: lastSample.lng },
    scheduledPickupAt: new Date(firstSample.timestampMs).toISOString(),
  };
}

async function fetchResult(dispatch, driverId, tripId) {
  const [shift] = await dispatch.listShifts(driverId);
  const fixes = await dispatch.listLocationFixes(shift.id);
  const { status, distanceM } = await dispatch.getTrip(tripId);
  return { status, fixCount: fixes.filter((fix) => fix.tripId === tripId).length, distanceM };
}

/**
 * Works one trip through the app's services against the test server `server`, with the passenger on board
 * for all of `samples`. Resolves with `status`, `fixCount` and `distanceM` from the dispatch API.
 */
export async function replayTrip(server, samples) {
  const { apiUrl, dispatch } = server;
  let nowMs = samples[0].timestampMs;
  const device = createFakeDevice({ getBaseTimeMs: () => nowMs });
  const services = createServices({ apiUrl, device });
  device.location.defineTask(services.tracking.handleLocationSamples);

  async function recordEvent(type) {
    await services.trips.recordEvent(services.driverState.getSnapshot().activeTrip, type);
    await services.sync.refresh();
  }

  async function startShift() {
    const { id, username, password } = await dispatch.createDriver();
    await services.auth.signIn({ username, password });
    await services.shifts.goOnline();
    await services.sync.refresh();
    return id;
  }

  async function acceptTrip(driverId) {
    const { id } = await dispatch.createTrip(buildTripFields(samples));
    await dispatch.offerTrip(id, { driverId });
    await services.sync.refresh();
    await services.trips.acceptOffer(services.driverState.getSnapshot().offer);
    return id;
  }

  async function emitSample(sample) {
    // A logger can write samples out of order, and the clocks must not follow them back.
    const nextTimeMs = Math.max(nowMs, sample.timestampMs);
    await server.setClock(nextTimeMs);
    nowMs = nextTimeMs;
    await device.location.emitSample(sample);
  }

  try {
    await server.setClock(nowMs);
    await services.start();
    const driverId = await startShift();
    const tripId = await acceptTrip(driverId);
    await recordEvent('arrived');
    await recordEvent('on_board');
    for (const sample of samples) await emitSample(sample);
    await recordEvent('completed');
    return await fetchResult(dispatch, driverId, tripId);
  } finally {
    services.stop();
  }
}
