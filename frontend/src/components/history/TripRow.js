import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes.js';
import { useRegion } from '../../hooks/useRegion.js';
import { formatTime } from '../../utils/formatDate.js';
import TripRoute from '../trips/TripRoute.js';
import TripStatusBadge from '../trips/TripStatusBadge.js';
import { AppText, Card, Icon, SplitRow } from '../ui/index.js';

/** One trip of a shift, with its outcome. */
export default function TripRow({ trip }) {
  const navigation = useNavigation();
  const { timeZone } = useRegion();

  return (
    <Card onPress={() => navigation.navigate(ROUTES.TRIP_DETAIL, { tripId: trip.id, offerId: trip.offerId })}>
      <SplitRow>
        <AppText variant="title">{formatTime(trip.scheduledPickupAt, timeZone)}</AppText>
        <TripStatusBadge trip={trip} />
      </SplitRow>
      <View style={styles.body}>
        <View style={styles.route}>
          <TripRoute trip={trip} pickupDetail={trip.passengerFirstName} />
        </View>
        <Icon name="chevron-right" color="onSurfaceVariant" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center' },
  route: { flex: 1 },
});
