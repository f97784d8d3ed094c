import { useLastPosition } from '../../hooks/useLastPosition.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { formatAge } from '../../utils/formatDuration.js';
import { AppText, Card, StatRow, StatTile } from '../ui/index.js';

// Five decimals of a degree are about one meter.
const COORDINATE_DECIMAL_COUNT = 5;

function PositionAge({ atMs }) {
  const nowMs = useNowMs();

  return (
    <AppText variant="caption" color="onSurfaceVariant">
      Updated {formatAge(nowMs - atMs)}
    </AppText>
  );
}

/** The vehicle's position for reading out on a call. There is none off shift. */
export default function CoordinatesCard() {
  const position = useLastPosition();

  if (!position) {
    return <AppText variant="bodyLarge">Be ready to give the nearest address or cross street.</AppText>;
  }
  return (
    <Card variant="tinted">
      <AppText variant="row">Read out your location</AppText>
      <StatRow>
        <StatTile label="Latitude" value={position.lat.toFixed(COORDINATE_DECIMAL_COUNT)} />
        <StatTile label="Longitude" value={position.lng.toFixed(COORDINATE_DECIMAL_COUNT)} />
      </StatRow>
      <PositionAge atMs={position.atMs} />
    </Card>
  );
}
