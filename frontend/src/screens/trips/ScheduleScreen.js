import { Fragment } from 'react';

import Screen from '../../components/Screen.js';
import DayLabel from '../../components/trips/DayLabel.js';
import TripBadges from '../../components/trips/TripBadges.js';
import TripCard from '../../components/trips/TripCard.js';
import TripNotes from '../../components/trips/TripNotes.js';
import TripRoute from '../../components/trips/TripRoute.js';
import { EmptyState } from '../../components/ui/index.js';
import { useDriverState } from '../../hooks/useDriverState.js';
import { useRegion } from '../../hooks/useRegion.js';
import { useServices } from '../../hooks/useServices.js';
import { formatTime, getDayKey } from '../../utils/formatDate.js';
import { buildSectionRows } from '../../utils/sections.js';

export default function ScheduleScreen() {
  const { sync } = useServices();
  const { scheduledTrips } = useDriverState();
  const { timeZone } = useRegion();
  const rows = buildSectionRows(scheduledTrips, (trip) => getDayKey(trip.scheduledPickupAt, timeZone));

  return (
    <Screen title="Schedule" onRefresh={() => sync.refresh()}>
      {rows.length === 0 && (
        <EmptyState
          icon="calendar-blank-outline"
          title="Nothing scheduled"
          message="Trips that dispatch plans for you appear here."
        />
      )}
      {rows.map(({ item: trip, isFirst }) => (
        <Fragment key={trip.id}>
          {isFirst && <DayLabel at={trip.scheduledPickupAt} />}
          <TripCard
            title={formatTime(trip.scheduledPickupAt, timeZone)}
            badge={<TripBadges trip={trip} kinds={['service']} />}
          >
            <TripRoute trip={trip} pickupDetail={trip.passengerFirstName} />
            <TripBadges trip={trip} kinds={['mobility', 'passengers', 'wait', 'signature']} />
            <TripNotes notes={trip.notes} />
          </TripCard>
        </Fragment>
      ))}
    </Screen>
  );
}
