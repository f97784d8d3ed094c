import { fireEvent, screen } from '@testing-library/react-native';
import { parse as parseCsv } from 'csv-parse/sync';
import { Buffer } from 'node:buffer';

import { SAMPLE_PNG_URI } from '../../dev/fakes/fakeFiles.js';
import { advanceTime, MINUTE_MS, SECOND_MS, server } from './support/environment.js';
import { startOnShift } from './support/scenarios.js';
import { findButton, findText, pressButton } from './support/screenSteps.js';

// The drop-off is 0.01 degrees of latitude, or 1,112 m, north of the pickup.
const PICKUP = { address: '412 E Johnson St, Madison', lat: 43.08, lng: -89.383 };
const DROPOFF = { address: '1 Clinic Way, Madison', lat: 43.09, lng: -89.383 };
const ROUTE_LATITUDES = [43.081, 43.082, 43.083, 43.084, 43.085, 43.086, 43.087, 43.088, 43.089, 43.09];

const WHEELCHAIR_TRIP = {
  externalReference: 'BRK-20417',
  pickup: PICKUP,
  dropoff: DROPOFF,
  scheduledPickupAt: '2027-01-04T09:05:00-06:00',
  appointmentAt: '2027-01-04T09:30:00-06:00',
  mobilityType: 'wheelchair',
  passengerCount: 2,
  requiresWait: true,
  requiresSignature: true,
};

async function acceptScheduledTrip({ driver, phone }) {
  phone.setPosition(PICKUP);
  await advanceTime(MINUTE_MS);
  const trip = await server.dispatch.createTrip({ ...WHEELCHAIR_TRIP, scheduledDriverId: driver.id });
  await server.offerScheduledTrips();
  await pressButton('Accept');
  return trip;
}

async function driveToDropoff(phone) {
  for (const lat of ROUTE_LATITUDES) {
    phone.setPosition({ lat, lng: DROPOFF.lng });
    await advanceTime(5 * SECOND_MS);
  }
}

async function drawSignature() {
  await findButton('Save and complete');
  const pad = screen.getByLabelText('Signature pad');
  await fireEvent(pad, 'responderGrant', {
    nativeEvent: { pageX: 30, pageY: 220, locationX: 14, locationY: 20 },
  });
  await fireEvent(pad, 'responderMove', { nativeEvent: { pageX: 130, pageY: 260 } });
}

async function listTripLogRows() {
  const tripLog = await server.dispatch.getTripLog({ startDate: '2027-01-04', endDate: '2027-01-04' });
  return parseCsv(tripLog, { bom: true, columns: true });
}

async function getSignatureUri(trip) {
  const image = Buffer.from(await server.dispatch.getSignature(trip.id));
  return `data:image/png;base64,${image.toString('base64')}`;
}

test('a scheduled wheelchair trip worked offline reaches the trip log with its signature', async () => {
  const { driver, phone } = await startOnShift();
  const trip = await acceptScheduledTrip({ driver, phone });

  await phone.setAirplaneMode(true);
  await pressButton('Arrived at pickup');
  await pressButton('Start wait');
  await advanceTime(90 * SECOND_MS);
  await pressButton('Passenger on board');
  await advanceTime(25 * SECOND_MS);
  await driveToDropoff(phone);
  await pressButton('Completed');
  await drawSignature();
  await pressButton('Save and complete');

  expect(await findText('Trip completed')).toBeOnTheScreen();
  expect(await listTripLogRows()).toEqual([]);

  await advanceTime(MINUTE_MS);
  await phone.setAirplaneMode(false);
  await phone.waitForNetworkIdle();

  expect(await getSignatureUri(trip)).toBe(SAMPLE_PNG_URI);
  expect(await listTripLogRows()).toEqual([
    {
      tripId: trip.id,
      externalReference: 'BRK-20417',
      regionCode: 'US-WI',
      serviceType: 'nemt',
      mobilityType: 'wheelchair',
      passengerCount: '2',
      driverId: driver.id,
      driverName: driver.displayName,
      vehicleId: driver.vehicleId,
      vehiclePlate: 'ABC-1234',
      pickupAddress: PICKUP.address,
      dropoffAddress: DROPOFF.address,
      timeZone: 'America/Chicago',
      scheduledPickupAt: '2027-01-04 09:05:00',
      appointmentAt: '2027-01-04 09:30:00',
      arrivedAt: '2027-01-04 09:01:00',
      onBoardAt: '2027-01-04 09:02:30',
      endedAt: '2027-01-04 09:03:45',
      arrivedLat: '43.08',
      arrivedLng: '-89.383',
      onBoardLat: '43.08',
      onBoardLng: '-89.383',
      endedLat: '43.09',
      endedLng: '-89.383',
      waitMinutes: '2',
      distanceM: '1112',
      distance: '0.69',
      distanceUnit: 'mi',
      outcome: 'completed',
      driverOutcome: 'completed',
      cancelReason: '',
      signatureStatus: 'signed',
      hasSignatureImage: 'true',
      needsReview: 'false',
    },
  ]);
});
