import { EVENT_LABELS } from '../constants/tripLabels.js';
import { getStatusLabel } from './tripText.js';

const DISPATCH_END_LABELS = {
  cancelled: 'Cancelled by dispatch',
  unassigned: 'Taken back by dispatch',
};

/** Returns the `{ key, label, at }` entries of the timeline of `trip`, in recorded order. */
export function buildTimeline(trip) {
  if (trip.events.length === 0) return buildOfferTimeline(trip);

  const entries = trip.events.map(({ id, type, at }) => ({ key: id, label: EVENT_LABELS[type], at }));
  // `events` holds only what the driver recorded.
  if (trip.endedBy === 'dispatch') {
    entries.push({ key: 'ended', label: DISPATCH_END_LABELS[trip.status], at: trip.endedAt });
  }
  return entries;
}

function buildOfferTimeline(offer) {
  const entries = [{ key: 'offered', label: 'Offered', at: offer.offeredAt }];
  if (offer.status !== 'offered') {
    entries.push({ key: 'ended', label: getStatusLabel(offer), at: offer.endedAt ?? offer.offerExpiresAt });
  }
  return entries;
}
