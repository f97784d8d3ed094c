const DISPATCH_EDITABLE_FIELDS = [
  'pickup',
  'dropoff',
  'scheduledPickupAt',
  'appointmentAt',
  'serviceType',
  'passengerFirstName',
  'passengerCount',
  'mobilityType',
  'notes',
  'requiresWait',
  'requiresSignature',
  'noShowWaitMinutes',
];

/** Returns an alert for what dispatch did to the active trip between two server documents, or null. */
export function detectTripAlert(previousDocument, document) {
  const previousTrip = previousDocument.activeTrip;
  if (!previousTrip) return null;
  const { id: tripId, offerId } = previousTrip;
  const { activeTrip, lastEndedTrip, stateVersion } = document;
  const alert = { id: `${offerId}/${stateVersion}`, tripId, offerId, changedFields: [], reason: null };

  if (activeTrip?.offerId === offerId) {
    const changedFields = DISPATCH_EDITABLE_FIELDS.filter(
      (field) => JSON.stringify(previousTrip[field]) !== JSON.stringify(activeTrip[field]),
    );
    return changedFields.length > 0 ? { ...alert, type: 'changed', changedFields } : null;
  }
  if (lastEndedTrip?.offerId === offerId && lastEndedTrip.endedBy === 'dispatch') {
    return { ...alert, type: lastEndedTrip.status, reason: lastEndedTrip.cancelReason };
  }
  return null;
}

/** Keeps one alert per trip. A second change also lists the fields of the undismissed first one. */
export function addTripAlert(alerts, alert) {
  const earlierFields = alerts.find(({ offerId }) => offerId === alert.offerId)?.changedFields ?? [];
  const changedFields =
    alert.type === 'changed' ? [...new Set([...earlierFields, ...alert.changedFields])] : [];
  return [...alerts.filter(({ offerId }) => offerId !== alert.offerId), { ...alert, changedFields }];
}
