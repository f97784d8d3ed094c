import EmergencyButton from '../../components/EmergencyButton.js';
import Screen from '../../components/Screen.js';
import ContactButtons from '../../components/trips/ContactButtons.js';
import NoShowButton from '../../components/trips/NoShowButton.js';
import StageButton from '../../components/trips/StageButton.js';
import StageProgress from '../../components/trips/StageProgress.js';
import TargetCard from '../../components/trips/TargetCard.js';
import TripOverview from '../../components/trips/TripOverview.js';
import WaitCard from '../../components/trips/WaitCard.js';
import { STATUS_LABELS } from '../../constants/tripLabels.js';
import { useDeviceViews } from '../../hooks/useDeviceViews.js';
import { useScreenTrip } from '../../hooks/useScreenTrip.js';
import { getNextStatus } from '../../utils/tripRules.js';

export default function ActiveTripScreen() {
  const trip = useScreenTrip();
  const { KeepAwake } = useDeviceViews();

  if (!trip) return null;

  const canWait = trip.requiresWait && Boolean(getNextStatus(trip.status, 'wait_start'));

  return (
    <Screen
      title={STATUS_LABELS[trip.status]}
      trailing={<EmergencyButton />}
      footer={<StageButton trip={trip} />}
    >
      <KeepAwake />
      <StageProgress status={trip.status} />
      <TripOverview trip={trip} />
      <TargetCard trip={trip} />
      {canWait && <WaitCard trip={trip} />}
      <ContactButtons trip={trip} />
      {trip.status === 'arrived' && <NoShowButton trip={trip} />}
    </Screen>
  );
}
