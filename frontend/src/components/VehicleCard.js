import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/index.js';
import { formatCount } from '../utils/formatCount.js';
import { AppText, Card, IconTile } from './ui/index.js';

/** The driver's vehicle, with its plate and what it can carry. */
export default function VehicleCard({ vehicle }) {
  const seatsText = formatCount(vehicle.capacity, 'seat');

  return (
    <Card accessible style={styles.card}>
      <IconTile icon="van-passenger" />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="row" style={styles.label}>
            {vehicle.label}
          </AppText>
          <AppText variant="mono">{vehicle.plate}</AppText>
        </View>
        <AppText variant="caption" color="onSurfaceVariant">
          {vehicle.wheelchair ? `${seatsText} · Wheelchair accessible` : seatsText}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
