import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes.js';
import { useRegion } from '../../hooks/useRegion.js';
import { formatTime } from '../../utils/formatDate.js';
import { joinDetails } from '../../utils/tripText.js';
import { Card, IconTile, ListRow } from '../ui/index.js';

const OUTCOMES = {
  completed: { title: 'Trip completed', icon: 'check-bold', tone: 'success' },
  cancelled: { title: 'Trip cancelled', icon: 'close-thick', tone: 'error' },
  no_show: { title: 'No-show recorded', icon: 'account-off', tone: 'warning' },
  unassigned: { title: 'Trip returned to dispatch', icon: 'undo-variant', tone: 'neutral' },
};

/** Home's confirmation of how the last trip ended. */
export default function EndedTripCard({ trip }) {
  const navigation = useNavigation();
  const { timeZone } = useRegion();
  const { title, icon, tone } = OUTCOMES[trip.status];

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={joinDetails(trip.passengerFirstName, formatTime(trip.endedAt, timeZone))}
        onPress={() => navigation.navigate(ROUTES.TRIP_DETAIL, { tripId: trip.id, offerId: trip.offerId })}
      />
    </Card>
  );
}
