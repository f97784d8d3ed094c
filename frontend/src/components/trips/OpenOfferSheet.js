import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ROUTES } from '../../constants/routes.js';
import { useAction } from '../../hooks/useAction.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useRegion } from '../../hooks/useRegion.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/index.js';
import { formatTime } from '../../utils/formatDate.js';
import ErrorBanner from '../ErrorBanner.js';
import { Banner, Button, Card, Sheet, StatRow, StatTile } from '../ui/index.js';
import NotesCard from './NotesCard.js';
import OfferCountdown from './OfferCountdown.js';
import PickupDistance from './PickupDistance.js';
import TripBadges from './TripBadges.js';
import TripRoute from './TripRoute.js';

// In a shorter window the buttons share a row, so that the pickup address stays in view.
const MIN_STACKED_WINDOW_HEIGHT = 700;

/** An offer that can still be accepted. */
export default function OpenOfferSheet({ offer }) {
  const navigation = useNavigation();
  const { trips, haptics } = useServices();
  const { timeZone } = useRegion();
  const { isOffline } = useConnectivity();
  const isShortWindow = useWindowDimensions().height < MIN_STACKED_WINDOW_HEIGHT;
  const acceptance = useAction(async () => {
    await trips.acceptOffer(offer);
    haptics.playSuccess();
  });

  useEffect(() => {
    haptics.playWarning();
  }, [haptics]);

  // Accept stays enabled while offline: the signal may be back before the app has noticed.
  const footer = (
    <>
      <ErrorBanner errorCode={acceptance.errorCode} />
      {isOffline && !acceptance.errorCode && (
        <Banner tone="warning" icon="cloud-off-outline" title="You need a connection to accept" />
      )}
      <View style={[styles.buttons, isShortWindow && styles.buttonRow]}>
        <Button
          size="large"
          label="Accept"
          isLoading={acceptance.isPending}
          onPress={acceptance.runAction}
          style={styles.acceptButton}
        />
        <Button
          variant="danger"
          label="Decline"
          isDisabled={acceptance.isPending}
          onPress={() =>
            navigation.navigate(ROUTES.TRIP_REASON, { action: 'decline', offerId: offer.offerId })
          }
        />
      </View>
    </>
  );

  return (
    <Sheet
      title="New trip offer"
      subtitle={<PickupDistance pickup={offer.pickup} />}
      trailing={<OfferCountdown offer={offer} />}
      footer={footer}
    >
      <TripBadges trip={offer} kinds={['service', 'mobility']} />
      <Card variant="tinted">
        <StatRow>
          <StatTile
            label="Pickup time"
            value={formatTime(offer.scheduledPickupAt, timeZone)}
            valueVariant="title"
          />
          <StatTile label="Passenger" value={offer.passengerFirstName} valueVariant="title" />
        </StatRow>
      </Card>
      <Card>
        <TripRoute trip={offer} />
      </Card>
      <TripBadges trip={offer} kinds={['wait', 'signature', 'passengers']} />
      <NotesCard notes={offer.notes} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.gap },
  buttonRow: { flexDirection: 'row-reverse' },
  acceptButton: { flexGrow: 1 },
});
