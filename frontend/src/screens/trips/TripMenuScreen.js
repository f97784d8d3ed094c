import { Card, IconTile, ListRow, Sheet } from '../../components/ui/index.js';
import { ROUTES } from '../../constants/routes.js';
import { useScreenTrip } from '../../hooks/useScreenTrip.js';
import { getNextStatus } from '../../utils/tripRules.js';

export default function TripMenuScreen({ navigation }) {
  const trip = useScreenTrip();

  if (!trip) return null;

  const { id: tripId, offerId } = trip;
  const canHandBack = Boolean(getNextStatus(trip.status, 'unassigned'));

  return (
    <Sheet title="Trip options" onClose={() => navigation.goBack()}>
      <Card isPadded={false}>
        <ListRow
          leading={<IconTile icon="text-box-outline" />}
          title="Trip details"
          subtitle="Both addresses, notes and timeline"
          onPress={() => navigation.replace(ROUTES.TRIP_DETAIL, { tripId, offerId })}
        />
        {canHandBack && (
          <ListRow
            hasDivider
            leading={<IconTile icon="undo-variant" tone="warning" />}
            title="Hand back"
            subtitle="Another driver takes the passenger"
            onPress={() => navigation.replace(ROUTES.TRIP_REASON, { action: 'hand_back', offerId })}
          />
        )}
        <ListRow
          hasDivider
          leading={<IconTile icon="cancel" tone="error" />}
          title="Cancel trip"
          subtitle="The ride will not happen"
          onPress={() => navigation.replace(ROUTES.TRIP_REASON, { action: 'cancel', offerId })}
        />
      </Card>
    </Sheet>
  );
}
