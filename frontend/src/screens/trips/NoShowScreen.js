import ErrorBanner from '../../components/ErrorBanner.js';
import { AppText, Button, Sheet } from '../../components/ui/index.js';
import { useRecordEvent } from '../../hooks/useRecordEvent.js';
import { useScreenTrip } from '../../hooks/useScreenTrip.js';

export default function NoShowScreen({ navigation }) {
  const trip = useScreenTrip();
  const { recordEvent, errorCode } = useRecordEvent(trip);
  const closeSheet = () => navigation.goBack();

  if (!trip) return null;

  // "Keep waiting" comes first: it covers the button that opened this sheet, and so takes a double tap.
  const footer = (
    <>
      <ErrorBanner errorCode={errorCode} />
      <Button variant="tonal" label="Keep waiting" onPress={closeSheet} />
      <Button variant="dangerFilled" label="Record no-show" onPress={() => recordEvent('no_show')} />
    </>
  );

  return (
    <Sheet title="Record a no-show?" footer={footer} onClose={closeSheet}>
      <AppText variant="bodyLarge">
        This ends the trip and tells dispatch that {trip.passengerFirstName} did not come. You cannot undo it.
      </AppText>
    </Sheet>
  );
}
