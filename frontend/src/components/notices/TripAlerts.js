import { useAction } from '../../hooks/useAction.js';
import { useDriverState } from '../../hooks/useDriverState.js';
import { useRegion } from '../../hooks/useRegion.js';
import { useServices } from '../../hooks/useServices.js';
import { useTripAlerts } from '../../hooks/useTripAlerts.js';
import { formatChangedValues, formatChangeSummary } from '../../utils/tripChangeText.js';
import Notice from './Notice.js';

const END_TITLES = {
  cancelled: 'Dispatch cancelled your trip',
  unassigned: 'Dispatch took your trip back',
};

function TripAlert({ alert }) {
  const { trips } = useServices();
  const { activeTrip } = useDriverState();
  const { timeZone } = useRegion();
  const dismissal = useAction(() => trips.dismissAlert(alert.id));

  if (alert.type !== 'changed') {
    return (
      <Notice
        isProminent
        title={END_TITLES[alert.type]}
        message={alert.reason}
        onDismiss={dismissal.runAction}
      />
    );
  }

  const isActiveTrip = activeTrip?.offerId === alert.offerId;
  return (
    <Notice
      isProminent
      tone="warning"
      icon="pencil-outline"
      title={formatChangeSummary(alert.changedFields)}
      message={isActiveTrip && formatChangedValues(alert.changedFields, activeTrip, timeZone)}
      onDismiss={dismissal.runAction}
    />
  );
}

/** One banner for each change, cancellation or take-back by dispatch that the driver has not dismissed. */
export default function TripAlerts() {
  return useTripAlerts().map((alert) => <TripAlert key={alert.id} alert={alert} />);
}
