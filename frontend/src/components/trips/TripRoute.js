import { View } from 'react-native';

import { useRegion } from '../../hooks/useRegion.js';
import { formatAppointment, joinDetails } from '../../utils/tripText.js';
import { AppText, StepRow } from '../ui/index.js';

function RouteStop({ caption, address, ...stepProps }) {
  return (
    <StepRow {...stepProps}>
      <AppText variant="caption" color="onSurfaceVariant">
        {caption}
      </AppText>
      <AppText variant="row">{address}</AppText>
    </StepRow>
  );
}

/** The pickup and drop-off of `trip`. `pickupDetail` is added to the pickup's caption. */
export default function TripRoute({ trip, pickupDetail }) {
  const { timeZone } = useRegion();

  return (
    <View>
      <RouteStop isHollow caption={joinDetails('Pickup', pickupDetail)} address={trip.pickup.address} />
      <RouteStop
        isLast
        caption={joinDetails('Drop-off', formatAppointment(trip, timeZone))}
        address={trip.dropoff.address}
      />
    </View>
  );
}
