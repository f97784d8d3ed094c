import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes.js';
import { useDeviceViews } from '../../hooks/useDeviceViews.js';
import { useLastPosition } from '../../hooks/useLastPosition.js';
import { SIZES, SPACING } from '../../theme/index.js';
import { getTripTarget } from '../../utils/tripRules.js';
import { Card, IconButton } from '../ui/index.js';
import TripRoute from './TripRoute.js';

const MIN_MAP_HEIGHT = 128;

/** The only part of the screen that reads the position, so that a new one renders nothing else. */
function MapCard({ trip }) {
  const { TripMap } = useDeviceViews();
  const position = useLastPosition();

  return (
    <Card isPadded={false} style={styles.map}>
      <TripMap vehicle={position} pickup={trip.pickup} dropoff={trip.dropoff} target={getTripTarget(trip)} />
    </Card>
  );
}

/** The map in the screen's free height, or the route on a build without a map, under the menu button. */
export default function TripOverview({ trip }) {
  const navigation = useNavigation();
  const hasMap = Boolean(useDeviceViews().TripMap);

  return (
    <View style={hasMap && styles.map}>
      {hasMap ? (
        <MapCard trip={trip} />
      ) : (
        <Card style={styles.route}>
          <TripRoute trip={trip} />
        </Card>
      )}
      <View style={styles.menuButton}>
        <IconButton
          icon="dots-vertical"
          label="Trip menu"
          onPress={() => navigation.navigate(ROUTES.TRIP_MENU)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT },
  route: { paddingRight: SIZES.touchTarget + SPACING.md },
  menuButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
