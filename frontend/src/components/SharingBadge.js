import { StyleSheet, useWindowDimensions } from 'react-native';

import { useTracking } from '../hooks/useTracking.js';
import { Badge } from './ui/index.js';

const MIN_FULL_LABEL_WINDOW_WIDTH = 360;

/** Says whether dispatch receives this phone's location. */
export default function SharingBadge() {
  const { isTracking, isLocationOff } = useTracking();
  const { width, fontScale } = useWindowDimensions();

  if (isTracking && !isLocationOff) {
    const label = width / fontScale < MIN_FULL_LABEL_WINDOW_WIDTH ? 'Sharing' : 'Sharing location';
    return <Badge tone="success" icon="map-marker" label={label} style={styles.badge} />;
  }
  return (
    <Badge
      tone={isLocationOff ? 'error' : 'neutral'}
      icon="map-marker-off"
      label="Not sharing"
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1 },
});
