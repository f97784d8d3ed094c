import { StyleSheet, View } from 'react-native';

import { SERVICE_LABELS } from '../../constants/tripLabels.js';
import { SPACING } from '../../theme/index.js';
import { formatCount } from '../../utils/formatCount.js';
import { Badge } from '../ui/index.js';

const SERVICE_ICONS = { nemt: 'medical-bag', private_hire: 'car' };

// Each returns the props of its badge, or false when the badge does not apply to the trip.
const BADGE_BUILDERS = {
  service: (trip) => ({ label: SERVICE_LABELS[trip.serviceType], icon: SERVICE_ICONS[trip.serviceType] }),
  mobility: (trip) =>
    trip.mobilityType === 'wheelchair' && { label: 'Wheelchair', icon: 'wheelchair-accessibility' },
  passengers: (trip) =>
    trip.passengerCount > 1 && {
      label: formatCount(trip.passengerCount, 'passenger'),
      icon: 'account-multiple',
    },
  wait: (trip) => trip.requiresWait && { label: 'Wait time needed', icon: 'timer-sand', tone: 'warning' },
  signature: (trip) => trip.requiresSignature && { label: 'Signature', icon: 'draw', tone: 'warning' },
};

/** The badges among `kinds` that apply to `trip`: its service type and needs, after any `children`. */
export default function TripBadges({ trip, kinds, children }) {
  const badges = kinds.map((kind) => BADGE_BUILDERS[kind](trip)).filter(Boolean);
  if (badges.length === 0) return null;

  return (
    <View style={styles.badges}>
      {children}
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, maxWidth: '100%' },
});
