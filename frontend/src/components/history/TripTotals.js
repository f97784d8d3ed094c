import { StyleSheet } from 'react-native';

import { useRegion } from '../../hooks/useRegion.js';
import { formatDistance } from '../../utils/formatDistance.js';
import { Card, SplitRow, StatTile } from '../ui/index.js';

/** The wait minutes of `trip` and, once the server has measured it, the distance with the passenger. */
export default function TripTotals({ trip }) {
  const { distanceUnit } = useRegion();

  return (
    <SplitRow>
      <Card style={styles.total}>
        <StatTile label="Wait time" value={`${trip.waitMinutes} min`} style={styles.tile} />
      </Card>
      {trip.distanceM !== null && (
        <Card style={styles.total}>
          <StatTile
            label="Distance"
            value={formatDistance(trip.distanceM, distanceUnit)}
            style={styles.tile}
          />
        </Card>
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, minWidth: '48%' },
  // Yoga resolves a tile's default sizes against the whole row, which would wrap and stretch the cards.
  tile: { flexGrow: 0, minWidth: 0 },
});
