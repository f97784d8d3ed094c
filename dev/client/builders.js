/** Request bodies for the dispatch API. Each has unique ids, so that tests can share a server. */
import { randomUUID } from 'node:crypto';

const PICKUP_LEAD_TIME_MS = 15 * 60 * 1000;

function createId(prefix) {
  return `${prefix}-${randomUUID().slice(-12)}`;
}

export function buildVehicle(fields) {
  return {
    id: createId('van'),
    label: 'Van 12',
    plate: 'ABC-1234',
    capacity: 4,
    wheelchair: true,
    ...fields,
  };
}

export function buildDriver(fields) {
  const id = createId('driver');

  return {
    id,
    username: id,
    email: `${id}@example.com`,
    password: 'test-password',
    displayName: 'Dana Whitfield',
    regionCode: 'US-WI',
    ...fields,
  };
}

export function buildTrip(fields) {
  return {
    id: createId('trip'),
    regionCode: 'US-WI',
    serviceType: 'nemt',
    pickup: { address: '412 E Johnson St, Madison', lat: 43.0803, lng: -89.383 },
    dropoff: { address: '202 S Park St, Madison', lat: 43.0655, lng: -89.401 },
    scheduledPickupAt: new Date(Date.now() + PICKUP_LEAD_TIME_MS).toISOString(),
    passengerFirstName: 'Ruth',
    ...fields,
  };
}
