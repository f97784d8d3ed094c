import { useLastPosition } from '../../hooks/useLastPosition.js';
import { useRegion } from '../../hooks/useRegion.js';
import { getDistanceM } from '../../utils/distance.js';
import { formatDistance } from '../../utils/formatDistance.js';

/** The straight-line distance from the vehicle to `pickup`, as a string for the inside of a text element. */
export default function PickupDistance({ pickup }) {
  const position = useLastPosition();
  const { distanceUnit } = useRegion();

  return position && `${formatDistance(getDistanceM(position, pickup), distanceUnit)} to pickup`;
}
