import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { ROUTES } from '../../constants/routes.js';
import { useAction } from '../../hooks/useAction.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useServices } from '../../hooks/useServices.js';
import ErrorBanner from '../ErrorBanner.js';
import { Banner, Button, Sheet } from '../ui/index.js';
import NotesCard from './NotesCard.js';
import OfferCountdown from './OfferCountdown.js';
import OfferSummary from './OfferSummary.js';
import PickupDistance from './PickupDistance.js';
import TripBadges from './TripBadges.js';

/** An offer that can still be accepted. */
export default function OpenOfferSheet({ offer }) {
  const navigation = useNavigation();
  const { trips, haptics } = useServices();
  const { isOffline } = useConnectivity();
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
      {/* The stage button replaces the bottom row, so a repeated tap on Accept there would record a stage. */}
      <Button size="large" label="Accept" isLoading={acceptance.isPending} onPress={acceptance.runAction} />
      <Button
        variant="danger"
        label="Decline"
        isDisabled={acceptance.isPending}
        onPress={() => navigation.navigate(ROUTES.TRIP_REASON, { action: 'decline', offerId: offer.offerId })}
      />
    </>
  );

  return (
    <Sheet
      title="New trip offer"
      subtitle={<PickupDistance pickup={offer.pickup} />}
      trailing={<OfferCountdown offer={offer} />}
      footer={footer}
    >
      <TripBadges trip={offer} kinds={['service', 'mobility', 'passengers', 'wait', 'signature']} />
      <OfferSummary offer={offer} />
      <NotesCard notes={offer.notes} />
    </Sheet>
  );
}
