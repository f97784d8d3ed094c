import ConfirmationSheet from '../../components/ConfirmationSheet.js';
import { AppText } from '../../components/ui/index.js';
import { useScreenTrip } from '../../hooks/useScreenTrip.js';
import { useServices } from '../../hooks/useServices.js';

export default function NoShowScreen() {
  const trip = useScreenTrip();
  const { trips } = useServices();

  if (!trip) return null;

  return (
    <ConfirmationSheet
      title="Record a no-show?"
      confirmLabel="Record no-show"
      cancelLabel="Keep waiting"
      onConfirm={() => trips.recordEvent(trip, 'no_show')}
    >
      <AppText variant="bodyLarge">
        This ends the trip and tells dispatch that {trip.passengerFirstName} did not come. You cannot undo it.
      </AppText>
    </ConfirmationSheet>
  );
}
