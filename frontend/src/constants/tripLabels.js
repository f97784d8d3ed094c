export const STATUS_LABELS = {
  offered: 'Offered',
  declined: 'Declined',
  expired: 'Expired',
  en_route_pickup: 'Heading to pickup',
  arrived: 'At pickup',
  on_board: 'Heading to drop-off',
  completed: 'Completed',
  cancelled: 'Cancelled',
  no_show: 'No-show',
  unassigned: 'Returned to dispatch',
};

export const EVENT_LABELS = {
  accepted: 'Accepted',
  arrived: 'Arrived at pickup',
  wait_start: 'Wait started',
  wait_stop: 'Wait stopped',
  on_board: 'Passenger on board',
  completed: 'Completed',
  no_show: 'Passenger no-show',
  cancelled: 'Cancelled',
  unassigned: 'Handed back',
};

export const REASON_LABELS = {
  pickup_too_far: 'Pickup is too far',
  vehicle_unsuitable: 'Vehicle is not suitable',
  vehicle_fault: 'Vehicle problem',
  shift_ending: 'My shift is ending',
  passenger_cancelled: 'Passenger cancelled',
  address_not_found: 'Cannot find the address',
  passenger_unwell: 'Passenger is unwell',
  safety_concern: 'Safety concern',
  other: 'Other',
};

export const SIGNATURE_LABELS = {
  signed: 'Signed',
  unable: 'Unable to sign',
  declined: 'Declined to sign',
};

export const SERVICE_LABELS = {
  nemt: 'Medical',
  private_hire: 'Private hire',
};

/** Keyed by Trip field name, in lower case for use inside a sentence. */
export const FIELD_LABELS = {
  pickup: 'pickup address',
  dropoff: 'drop-off address',
  scheduledPickupAt: 'pickup time',
  appointmentAt: 'appointment time',
  passengerFirstName: 'passenger name',
  passengerCount: 'number of passengers',
  mobilityType: 'mobility needs',
  notes: 'notes',
  serviceType: 'service type',
  requiresWait: 'need for wait time',
  requiresSignature: 'need for a signature',
  noShowWaitMinutes: 'no-show wait',
};
