import { useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { ROUTES } from '../constants/routes.js';
import { useDriverState } from '../hooks/useDriverState.js';
import { closeSheets } from './closeSheets.js';

/** Opens the offer sheet once per offer, however that offer arrived, and keeps Android's back button off it. */
export default function OfferRouter({ navigation, topRouteName }) {
  const { offer } = useDriverState();
  const openOfferId = offer?.status === 'offered' ? offer.offerId : null;
  const presentedOfferIdRef = useRef(null);

  useEffect(() => {
    const isNewOffer = openOfferId !== null && openOfferId !== presentedOfferIdRef.current;
    // An offer never covers the emergency numbers. It opens when that sheet closes.
    if (isNewOffer && topRouteName !== ROUTES.EMERGENCY) {
      presentedOfferIdRef.current = openOfferId;
      Keyboard.dismiss();
      closeSheets(navigation);
      navigation.navigate(ROUTES.TRIP_OFFER, { offerId: openOfferId });
    }
  }, [navigation, openOfferId, topRouteName]);

  useEffect(() => {
    if (Platform.OS !== 'android' || topRouteName !== ROUTES.TRIP_OFFER) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [topRouteName]);

  return null;
}
