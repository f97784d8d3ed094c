import EmergencyButton from '../../components/EmergencyButton.js';
import Screen from '../../components/Screen.js';
import ContactButtons from '../../components/trips/ContactButtons.js';
import NoShowButton from '../../components/trips/NoShowButton.js';
import StageButton from '../../components/trips/StageButton.js';
import StageProgress from '../../components/trips/StageProgress.js';
import TargetCard from '../../components/trips/TargetCard.js';
import TripMapCard from '../../components/trips/TripMapCard.js';
import TripRoute from '../../components/trips/TripRoute.js';
import WaitCard from '../../components/trips/WaitCard.js';
import { Card, IconButton } from '../../components/ui/index.js';
import { ROUTES } from '../../constants/routes.js';
import { STATUS_LABELS } from '../../constants/tripLabels.js';
import { useDeviceViews } from '../../hooks/useDeviceViews.js';
import { useScreenTrip } from '../../hooks/useScreenTrip.js';
import { getNextStatus } from '../../utils/tripRules.js';

export default function ActiveTripScreen({ navigation }) {
  const trip = useScreenTrip();
  const { TripMap, KeepAwake } = useDeviceViews();

  if (!trip) return null;

  const canWait = trip.requiresWait && Boolean(getNextStatus(trip.status, 'wait_start'));
  const headerButtons = (
    <>
      <IconButton
        icon="dots-vertical"
        label="Trip menu"
        onPress={() => navigation.navigate(ROUTES.TRIP_MENU)}
      />
      <EmergencyButton />
    </>
  );

  return (
    <Screen title={STATUS_LABELS[trip.status]} trailing={headerButtons} footer={<StageButton trip={trip} />}>
      <KeepAwake />
      <StageProgress status={trip.status} />
      {TripMap && <TripMapCard trip={trip} />}
      <TargetCard trip={trip} />
      {canWait && <WaitCard trip={trip} />}
      <ContactButtons trip={trip} />
      {trip.status === 'arrived' && <NoShowButton trip={trip} />}
      {!TripMap && (
        <Card>
          <TripRoute trip={trip} />
        </Card>
      )}
    </Screen>
  );
}
