import RefreshErrorBanner from '../../components/history/RefreshErrorBanner.js';
import TripFacts from '../../components/history/TripFacts.js';
import TripTimeline from '../../components/history/TripTimeline.js';
import TripTotals from '../../components/history/TripTotals.js';
import MessagesButton from '../../components/messages/MessagesButton.js';
import QueryStatus from '../../components/QueryStatus.js';
import Screen from '../../components/Screen.js';
import NotesCard from '../../components/trips/NotesCard.js';
import TripBadges from '../../components/trips/TripBadges.js';
import TripRoute from '../../components/trips/TripRoute.js';
import TripStatusBadge from '../../components/trips/TripStatusBadge.js';
import { Card, SectionLabel } from '../../components/ui/index.js';
import { useRegion } from '../../hooks/useRegion.js';
import { useTrip } from '../../hooks/useTrip.js';
import { formatDayAndTime } from '../../utils/formatDate.js';

export default function TripDetailScreen({ route }) {
  const { timeZone } = useRegion();
  const query = useTrip(route.params);
  const trip = query.data;

  if (!trip) {
    return (
      <Screen title="Trip details">
        <QueryStatus query={query} subject="this trip" />
      </Screen>
    );
  }

  const wasAccepted = trip.events.length > 0;

  return (
    <Screen
      title="Trip details"
      footer={wasAccepted && <MessagesButton trip={trip} />}
      onRefresh={() => query.refetch()}
    >
      <RefreshErrorBanner query={query} />
      <Card>
        <TripBadges trip={trip} kinds={['service', 'mobility', 'passengers']}>
          <TripStatusBadge trip={trip} />
        </TripBadges>
        <TripRoute trip={trip} pickupDetail={formatDayAndTime(trip.scheduledPickupAt, timeZone)} />
      </Card>
      {wasAccepted && <TripTotals trip={trip} />}
      <SectionLabel>Timeline</SectionLabel>
      <TripTimeline trip={trip} />
      <TripFacts trip={trip} />
      <NotesCard notes={trip.notes} />
    </Screen>
  );
}
