/** Reason codes for a decline or a hand back. Dispatch can still give the trip to another driver. */
export const DECLINE_REASONS = [
  'pickup_too_far',
  'vehicle_unsuitable',
  'vehicle_fault',
  'shift_ending',
  'safety_concern',
  'other',
];

/** Reason codes for a ride that will not happen. */
export const CANCEL_REASONS = [
  'passenger_cancelled',
  'address_not_found',
  'passenger_unwell',
  'safety_concern',
  'other',
];
