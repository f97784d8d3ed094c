import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes.js';
import { useRegion } from '../../hooks/useRegion.js';
import { formatTime } from '../../utils/formatDate.js';
import { SectionLabel } from '../ui/index.js';
import TripCard from './TripCard.js';
import TripRoute from './TripRoute.js';
import TripStatusBadge from './TripStatusBadge.js';

/** Home's card for the trip in progress. */
export default function ActiveTripCard({ trip }) {
  const navigation = useNavigation();
  const { timeZone } = useRegion();

  return (
    <>
      <SectionLabel>Current trip</SectionLabel>
      <TripCard
        title={trip.passengerFirstName}
        badge={<TripStatusBadge trip={trip} />}
        linkLabel="Open trip"
        onPress={() => navigation.navigate(ROUTES.ACTIVE_TRIP)}
      >
        <TripRoute trip={trip} pickupDetail={formatTime(trip.scheduledPickupAt, timeZone)} />
      </TripCard>
    </>
  );
}
