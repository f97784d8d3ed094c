export const START_TIME_MS = Date.parse('2027-01-04T15:00:00Z');
export const PASSWORD = 'test-password';

export const PICKUP = { address: '12 Lake Street, Madison', lat: 43.0747, lng: -89.3841 };
export const DROPOFF = { address: '600 Highland Avenue, Madison', lat: 43.0766, lng: -89.4312 };

const METERS_PER_LAT_DEGREE = 111_195;

export const formatTimestamp = (atMs) => new Date(atMs).toISOString();

/** Returns the position `distanceM` north of the pickup, where the fake phone is by default. */
export function buildPosition(distanceM) {
  return { lat: PICKUP.lat + distanceM / METERS_PER_LAT_DEGREE, lng: PICKUP.lng };
}

/** Returns `count` samples, `intervalMs` apart from `startMs`. */
export function buildSamples({ count, intervalMs, startMs = START_TIME_MS, ...fields }) {
  return Array.from({ length: count }, (_, index) => ({
    timestampMs: startMs + index * intervalMs,
    ...fields,
  }));
}

export function buildDriver(fields = {}) {
  return {
    id: 'D-1',
    displayName: 'Maria Lopez',
    username: 'maria',
    email: 'maria@example.com',
    regionCode: 'US-WI',
    vehicleId: 'V-1',
    status: 'active',
    deletionRequestedAt: null,
    vehicle: { id: 'V-1', label: 'Van 12', plate: 'ABC-1234', capacity: 4, wheelchair: true },
    region: {
      code: 'US-WI',
      name: 'Wisconsin',
      timeZone: 'America/Chicago',
      distanceUnit: 'mi',
      dispatchPhone: '+16085550100',
      emergencyNumbers: [{ label: 'Emergency services', phone: '911' }],
    },
    ...fields,
  };
}

export function buildShift(fields = {}) {
  return {
    id: 'shift-1',
    driverId: 'D-1',
    startedAt: formatTimestamp(START_TIME_MS),
    endedAt: null,
    availability: 'available',
    tripCount: 0,
    ...fields,
  };
}

export function buildScheduledTrip(fields = {}) {
  return {
    id: 'T-1',
    serviceType: 'nemt',
    pickup: PICKUP,
    dropoff: DROPOFF,
    scheduledPickupAt: formatTimestamp(START_TIME_MS + 30 * 60_000),
    passengerFirstName: 'Dorothy',
    notes: '',
    requiresWait: false,
    noShowWaitMinutes: 10,
    mobilityType: 'ambulatory',
    passengerCount: 1,
    appointmentAt: null,
    requiresSignature: false,
    externalReference: null,
    ...fields,
  };
}

export function buildTrip(fields = {}) {
  return buildScheduledTrip({
    offerId: 'offer-1',
    shiftId: 'shift-1',
    status: 'offered',
    offeredAt: formatTimestamp(START_TIME_MS),
    offerExpiresAt: formatTimestamp(START_TIME_MS + 60_000),
    declineReason: null,
    cancelReason: null,
    endedAt: null,
    endedBy: null,
    events: [],
    waitMinutes: 0,
    distanceM: null,
    signatureStatus: null,
    ...fields,
  });
}

export function buildMessage(fields = {}) {
  return {
    id: crypto.randomUUID(),
    tripId: 'T-1',
    offerId: 'offer-1',
    channel: 'dispatch',
    sender: fields.channel ?? 'dispatch',
    body: 'Use the side entrance',
    sentAt: formatTimestamp(START_TIME_MS),
    state: 'sent',
    isRelayed: true,
    ...fields,
  };
}
