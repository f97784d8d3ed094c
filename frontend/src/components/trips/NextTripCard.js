import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes.js';
import { useRegion } from '../../hooks/useRegion.js';
import { formatCount } from '../../utils/formatCount.js';
import { formatTime } from '../../utils/formatDate.js';
import { joinDetails } from '../../utils/tripText.js';
import { AppText } from '../ui/index.js';
import DayLabel from './DayLabel.js';
import TripBadges from './TripBadges.js';
import TripCard from './TripCard.js';
import TripRoute from './TripRoute.js';

/** Home's card for the earliest of `scheduledTrips`, which must not be empty. */
export default function NextTripCard({ scheduledTrips, isOnShift }) {
  const navigation = useNavigation();
  const { timeZone } = useRegion();
  const [trip] = scheduledTrips;

  return (
    <>
      <DayLabel prefix="Next trip" at={trip.scheduledPickupAt} />
      <TripCard
        title={formatTime(trip.scheduledPickupAt, timeZone)}
        badge={<TripBadges trip={trip} kinds={['service']} />}
        linkLabel={joinDetails('Schedule', formatCount(scheduledTrips.length, 'trip'))}
        onPress={() => navigation.navigate(ROUTES.SCHEDULE)}
      >
        <TripRoute trip={trip} pickupDetail={trip.passengerFirstName} />
        <AppText variant="caption" color="onSurfaceVariant">
          {isOnShift ? 'You will get the offer before pickup.' : 'Go online before pickup to get the offer.'}
        </AppText>
      </TripCard>
    </>
  );
}
