import EmergencyButton from '../../components/EmergencyButton.js';
import Screen from '../../components/Screen.js';
import ContactButtons from '../../components/trips/ContactButtons.js';
import NoShowButton from '../../components/trips/NoShowButton.js';
import StageButton from '../../components/trips/StageButton.js';
import TargetCard from '../../components/trips/TargetCard.js';
import TripOverview from '../../components/trips/TripOverview.js';
import TripToolbar from '../../components/trips/TripToolbar.js';
import WaitCard from '../../components/trips/WaitCard.js';
import { STATUS_LABELS } from '../../constants/tripLabels.js';
import { useDeviceViews } from '../../hooks/useDeviceViews.js';
import { useIsShortWindow } from '../../hooks/useIsShortWindow.js';
import { useScreenTrip } from '../../hooks/useScreenTrip.js';
import { getNextStatus } from '../../utils/tripRules.js';

export default function ActiveTripScreen() {
  const trip = useScreenTrip();
  const { KeepAwake } = useDeviceViews();
  const isShortWindow = useIsShortWindow();

  if (!trip) return null;

  const canWait = trip.requiresWait && Boolean(getNextStatus(trip.status, 'wait_start'));
  const isAtPickup = trip.status === 'arrived';

  return (
    <Screen
      title={STATUS_LABELS[trip.status]}
      trailing={<EmergencyButton />}
      footer={<StageButton trip={trip} />}
    >
      <KeepAwake />
      <TripToolbar trip={trip} />
      {!isShortWindow && <TripOverview trip={trip} />}
      {/* At the pickup the wait matters more than the address, and a small screen shows only one. */}
      {canWait && isAtPickup && <WaitCard trip={trip} />}
      <TargetCard trip={trip} />
      {canWait && !isAtPickup && <WaitCard trip={trip} />}
      <ContactButtons trip={trip} />
      {isAtPickup && <NoShowButton trip={trip} />}
      {isShortWindow && <TripOverview trip={trip} />}
    </Screen>
  );
}
