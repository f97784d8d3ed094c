import { useEffect } from 'react';

import ExpiredOfferSheet from '../../components/trips/ExpiredOfferSheet.js';
import OpenOfferSheet from '../../components/trips/OpenOfferSheet.js';
import { ROUTES } from '../../constants/routes.js';
import { useCloseScreenWhen } from '../../hooks/useCloseScreenWhen.js';
import { useDriverState } from '../../hooks/useDriverState.js';
import { useLastDefinedValue } from '../../hooks/useLastDefinedValue.js';

export default function TripOfferScreen({ navigation }) {
  const { offer: currentOffer, activeTrip } = useDriverState();
  const offer = useLastDefinedValue(currentOffer);
  // The state decides this, not the Accept request, whose response can be lost after the server accepted.
  const isAccepted = Boolean(activeTrip);
  const isAnswered = isAccepted || (!currentOffer && offer?.status === 'offered');

  // The sheet closes separately, because unsaved input on a screen below it blocks the return to Home.
  useCloseScreenWhen(!currentOffer);

  useEffect(() => {
    if (isAnswered) navigation.popTo(ROUTES.HOME);
    if (isAccepted) navigation.navigate(ROUTES.ACTIVE_TRIP);
  }, [navigation, isAnswered, isAccepted]);

  if (!offer) return null;
  if (offer.status === 'expired') return <ExpiredOfferSheet offer={offer} />;
  return <OpenOfferSheet offer={offer} />;
}
