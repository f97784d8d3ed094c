import { EVENT_LABELS } from '../constants/tripLabels.js';
import { formatCount } from './formatCount.js';

const UPDATE_TITLES = {
  shift_start: 'Shift started',
  shift_end: 'Shift ended',
  decline: 'Trip offer declined',
  deletion_request: 'Account deletion request',
  message: 'Message',
  signature: 'Passenger signature',
  unreadable: 'Damaged update',
};

/** Returns what a driver calls a queued `update`. */
export function getUpdateTitle({ type, eventType, count }) {
  if (type === 'trip_event') {
    return `Trip: ${EVENT_LABELS[eventType]}`;
  }
  if (type === 'fixes') {
    return formatCount(count, 'location update');
  }
  return UPDATE_TITLES[type];
}
