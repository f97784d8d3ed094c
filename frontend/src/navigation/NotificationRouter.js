import { useEffect, useEffectEvent } from 'react';

import { ROUTES } from '../constants/routes.js';
import { useDriverState } from '../hooks/useDriverState.js';
import { useServices } from '../hooks/useServices.js';
import { closeSheets } from './closeSheets.js';

function getTargetRoute({ type, tripId, offerId, channel }, activeTrip) {
  if (type === 'message') {
    return { name: ROUTES.MESSAGES, params: { tripId, offerId, channel } };
  }
  if (type === 'unsent-updates') {
    return { name: ROUTES.PENDING_UPDATES };
  }
  if (type === 'trip-alert' && activeTrip) {
    return { name: ROUTES.ACTIVE_TRIP };
  }
  return { name: ROUTES.HOME };
}

/** Opens the screen that a tapped notification is about. */
export default function NotificationRouter({ navigation }) {
  const { notifications } = useServices();
  const { activeTrip, offer } = useDriverState();

  const handleOpen = useEffectEvent((data) => {
    // OfferRouter shows an open offer, and no notification may close that sheet.
    if (data.type === 'offer' || offer?.status === 'offered') {
      return;
    }
    const { name, params } = getTargetRoute(data, activeTrip);
    closeSheets(navigation);
    navigation.navigate(name, params, { pop: true });
  });

  useEffect(() => notifications.addOpenListener((data) => handleOpen(data)), [notifications]);

  return null;
}
