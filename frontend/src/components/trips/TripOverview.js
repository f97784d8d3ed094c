import { StyleSheet } from 'react-native';

import { useDeviceViews } from '../../hooks/useDeviceViews.js';
import { useLastPosition } from '../../hooks/useLastPosition.js';
import { Card } from '../ui/index.js';
import TripRoute from './TripRoute.js';

const MIN_MAP_HEIGHT = 120;

/** The only part of the screen that reads the position, so that a new one renders nothing else. */
function MapCard({ trip }) {
  const { TripMap } = useDeviceViews();
  const position = useLastPosition();

  return (
    <Card isPadded={false} style={styles.map}>
      <TripMap vehicle={position} pickup={trip.pickup} dropoff={trip.dropoff} />
    </Card>
  );
}

/** The map in the screen's free height, or the route on a build without a map. */
export default function TripOverview({ trip }) {
  const { TripMap } = useDeviceViews();

  if (TripMap) return <MapCard trip={trip} />;

  return (
    <Card>
      <TripRoute trip={trip} />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT },
});
