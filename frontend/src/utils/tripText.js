import { REASON_LABELS, STATUS_LABELS } from '../constants/tripLabels.js';
import { formatTime } from './formatDate.js';

/** Joins the non-empty `parts` of a one-line summary. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "Appointment 10:15 AM", or null when `trip` has none. */
export function formatAppointment(trip, timeZone) {
  return trip.appointmentAt ? `Appointment ${formatTime(trip.appointmentAt, timeZone)}` : null;
}

export function isOfferWithdrawn(trip) {
  return trip.status === 'expired' && trip.endedBy === 'dispatch';
}

export function getStatusLabel(trip) {
  return isOfferWithdrawn(trip) ? 'Withdrawn' : STATUS_LABELS[trip.status];
}

/** Returns why `trip` ended early, or null. A driver's reason is a code; dispatch's is free text. */
export function getReasonText(trip) {
  if (trip.endedBy === 'dispatch') return trip.cancelReason;
  return REASON_LABELS[trip.cancelReason ?? trip.declineReason] ?? null;
}
