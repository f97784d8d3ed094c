import { FIELD_LABELS } from '../constants/tripLabels.js';
import { formatTime } from './formatDate.js';

// Only the fields that decide where to drive and when have their new value repeated in an alert.
const VALUE_FORMATTERS = {
  pickup: (place) => `Pickup: ${place.address}`,
  dropoff: (place) => `Drop-off: ${place.address}`,
  scheduledPickupAt: (at, timeZone) => `Pickup time: ${formatTime(at, timeZone)}`,
  appointmentAt: (at, timeZone) => `Appointment: ${at ? formatTime(at, timeZone) : 'none'}`,
};

/** Returns "Dispatch changed the pickup time and notes" for the Trip fields `fieldNames`. */
export function formatChangeSummary(fieldNames) {
  const labels = fieldNames.map((fieldName) => FIELD_LABELS[fieldName]);
  const lastLabel = labels.pop();
  const labelList = labels.length > 0 ? `${labels.join(', ')} and ${lastLabel}` : lastLabel;
  return `Dispatch changed the ${labelList}`;
}

/** Returns one line for each address or time among `fieldNames`, with its value in `trip`. */
export function formatChangedValues(fieldNames, trip, timeZone) {
  return fieldNames
    .filter((fieldName) => fieldName in VALUE_FORMATTERS)
    .map((fieldName) => VALUE_FORMATTERS[fieldName](trip[fieldName], timeZone))
    .join('\n');
}
