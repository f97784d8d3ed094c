import { getStatusLabel } from '../../utils/tripText.js';
import { Badge } from '../ui/index.js';

const FINAL_STATUS_TONES = {
  completed: 'success',
  cancelled: 'error',
  no_show: 'warning',
  unassigned: 'neutral',
  declined: 'neutral',
  expired: 'neutral',
};

/** The stage or the outcome of `trip`. */
export default function TripStatusBadge({ trip }) {
  return <Badge hasDot label={getStatusLabel(trip)} tone={FINAL_STATUS_TONES[trip.status]} />;
}
