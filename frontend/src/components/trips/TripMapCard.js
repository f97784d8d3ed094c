import { StyleSheet } from 'react-native';

import { useDeviceViews } from '../../hooks/useDeviceViews.js';
import { useLastPosition } from '../../hooks/useLastPosition.js';
import { getTripTarget } from '../../utils/tripRules.js';
import { Card } from '../ui/index.js';

const MIN_MAP_HEIGHT = 128;

/** The map, in whatever height its siblings leave free. No other part of the screen reads the position. */
export default function TripMapCard({ trip }) {
  const { TripMap } = useDeviceViews();
  const position = useLastPosition();

  return (
    <Card isPadded={false} style={styles.card}>
      <TripMap vehicle={position} pickup={trip.pickup} dropoff={trip.dropoff} target={getTripTarget(trip)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT },
});
