import RefreshErrorBanner from '../../components/history/RefreshErrorBanner.js';
import TripRow from '../../components/history/TripRow.js';
import QueryStatus from '../../components/QueryStatus.js';
import Screen from '../../components/Screen.js';
import { Card, EmptyState, StatRow, StatTile } from '../../components/ui/index.js';
import { useRegion } from '../../hooks/useRegion.js';
import { useShiftTrips } from '../../hooks/useShiftTrips.js';
import { formatCount } from '../../utils/formatCount.js';
import { formatDay } from '../../utils/formatDate.js';
import { formatShiftDuration, formatShiftHours } from '../../utils/formatShift.js';

export default function ShiftTripsScreen({ route }) {
  const { shift } = route.params;
  const { timeZone } = useRegion();
  const query = useShiftTrips(shift.id);
  const trips = query.data;
  const completedCount = trips?.filter((trip) => trip.status === 'completed').length ?? shift.tripCount;

  return (
    <Screen title={formatDay(shift.startedAt, timeZone)} onRefresh={() => query.refetch()}>
      <RefreshErrorBanner query={query} />
      <Card variant="tinted">
        <StatRow>
          <StatTile
            label={formatShiftHours(shift, timeZone)}
            value={formatShiftDuration(shift)}
            valueVariant="title"
          />
          <StatTile label="You completed" value={formatCount(completedCount, 'trip')} valueVariant="title" />
        </StatRow>
      </Card>
      {!trips && <QueryStatus query={query} subject="these trips" />}
      {trips?.length === 0 && <EmptyState icon="sign-direction" title="No trips in this shift" />}
      {trips?.map((trip) => (
        <TripRow key={trip.offerId} trip={trip} />
      ))}
    </Screen>
  );
}
