import { useEffect } from 'react';

import ShiftCard from '../../components/home/ShiftCard.js';
import TabScreen from '../../components/TabScreen.js';
import ActiveTripCard from '../../components/trips/ActiveTripCard.js';
import EndedTripCard from '../../components/trips/EndedTripCard.js';
import NextTripCard from '../../components/trips/NextTripCard.js';
import { Banner, Card, EmptyState } from '../../components/ui/index.js';
import VehicleCard from '../../components/VehicleCard.js';
import { useDriver } from '../../hooks/useDriver.js';
import { useDriverState } from '../../hooks/useDriverState.js';
import { useLatestShiftTrip } from '../../hooks/useLatestShiftTrip.js';
import { useServices } from '../../hooks/useServices.js';
import { useTracking } from '../../hooks/useTracking.js';

export default function HomeScreen({ navigation }) {
  const { sync, tracking } = useServices();
  const { data: driver } = useDriver();
  const { shift, activeTrip, scheduledTrips } = useDriverState();
  const latestTrip = useLatestShiftTrip();
  const { wasResumed, isLocationOff } = useTracking();
  const hasScheduledTrips = scheduledTrips.length > 0;

  useEffect(
    () => navigation.addListener('blur', () => tracking.dismissResumeNotice()),
    [navigation, tracking],
  );

  return (
    <TabScreen onRefresh={sync.refresh}>
      {wasResumed && !isLocationOff && (
        <Banner
          tone="primary"
          title="You are still on shift"
          message="Location sharing has resumed."
          onDismiss={() => tracking.dismissResumeNotice()}
        />
      )}
      {activeTrip && <ActiveTripCard trip={activeTrip} />}
      <ShiftCard />
      {!activeTrip && latestTrip && <EndedTripCard trip={latestTrip} />}
      {hasScheduledTrips && <NextTripCard scheduledTrips={scheduledTrips} isOnShift={Boolean(shift)} />}
      {!activeTrip && !hasScheduledTrips && (
        <Card>
          <EmptyState icon="sign-direction" title="No trips assigned. Stay online to receive trips." />
        </Card>
      )}
      <VehicleCard vehicle={driver.vehicle} />
    </TabScreen>
  );
}
