// Notifications show on a locked screen, so none holds a passenger's name, an address or a message's text.

const TRIP_ALERT_TITLES = {
  confirmed: 'Your trip is confirmed',
  changed: 'Your trip changed',
  cancelled: 'Your trip was cancelled',
  unassigned: 'Dispatch took your trip back',
};

const MESSAGE_TITLES = {
  dispatch: 'New message from dispatch',
  passenger: 'New message from your passenger',
};

export const UNSENT_UPDATES_NOTIFICATION = {
  id: 'unsent-updates',
  title: 'Updates still waiting',
  body: 'Open Curbline when you have a connection, so that dispatch receives your shift.',
  data: { type: 'unsent-updates' },
};

export const STORAGE_ERROR_NOTIFICATION = {
  id: 'storage-error',
  title: 'An update was not saved',
  body: 'Free up storage space on this phone so Curbline can record your work.',
  data: { type: 'unsent-updates' },
};

export const LOCATION_OFF_NOTIFICATION = {
  id: 'location-off',
  title: 'Dispatch can no longer see you',
  body: 'Location sharing has stopped. Open Curbline to check your shift.',
  data: { type: 'location-off' },
};

export const SHIFT_REMINDER_NOTIFICATION = {
  id: 'shift-reminder',
  title: 'Still on shift?',
  body: 'You have been online for 12 hours. Go offline if you have finished.',
  data: { type: 'shift-reminder' },
};

export const OFFER_NOTIFICATION_ID = 'offer';
export const TRIP_ALERT_NOTIFICATION_ID = 'trip-alert';

export function buildOfferNotification({ id: tripId, offerId }) {
  return {
    id: OFFER_NOTIFICATION_ID,
    title: 'New trip offer',
    body: 'Open Curbline to answer before it expires.',
    data: { type: 'offer', tripId, offerId },
  };
}

export function buildTripAlertNotification({ type, tripId, offerId }) {
  return {
    id: TRIP_ALERT_NOTIFICATION_ID,
    title: TRIP_ALERT_TITLES[type],
    body: 'Open Curbline for the details.',
    data: { type: 'trip-alert', tripId, offerId },
  };
}

export function buildMessageNotification({ tripId, offerId, channel }) {
  return {
    id: `message-${channel}`,
    title: MESSAGE_TITLES[channel],
    body: 'Open Curbline to read it when it is safe.',
    data: { type: 'message', tripId, offerId, channel },
  };
}
