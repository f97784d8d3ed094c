import { StyleSheet } from 'react-native';

import { useDriverState } from '../../hooks/useDriverState.js';
import { useTracking } from '../../hooks/useTracking.js';
import { AppText, Badge, Card } from '../ui/index.js';
import ShiftControls from './ShiftControls.js';
import ShiftStats from './ShiftStats.js';

const AVAILABILITY_BADGES = {
  offline: { label: 'Offline', tone: 'neutral' },
  available: { label: 'Online–Available', tone: 'success' },
  on_trip: { label: 'Online–On trip', tone: 'primary' },
};

/** The driver's availability, the shift's timers and the controls that start and end it. */
export default function ShiftCard() {
  const { shift, availability, activeTrip } = useDriverState();
  const { isTracking, isLocationOff } = useTracking();
  const canTakeOverShift = isLocationOff && !isTracking;

  return (
    <Card>
      <Badge isLarge hasDot {...AVAILABILITY_BADGES[availability]} style={styles.badge} />
      {shift ? (
        <ShiftStats shift={shift} />
      ) : (
        <AppText color="onSurfaceVariant">You are off shift. Your location is not being recorded.</AppText>
      )}
      {canTakeOverShift && (
        <AppText color="onSurfaceVariant">
          Your shift is open, but this phone is not sharing your location.
        </AppText>
      )}
      <ShiftControls shift={shift} activeTrip={activeTrip} canTakeOverShift={canTakeOverShift} />
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
