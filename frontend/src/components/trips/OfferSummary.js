import { useIsShortWindow } from '../../hooks/useIsShortWindow.js';
import { useRegion } from '../../hooks/useRegion.js';
import { formatTime } from '../../utils/formatDate.js';
import { joinDetails } from '../../utils/tripText.js';
import { Card, StatRow, StatTile } from '../ui/index.js';
import TripRoute from './TripRoute.js';

/** The pickup time, passenger and addresses of `offer`. A short window shows them in one card. */
export default function OfferSummary({ offer }) {
  const { timeZone } = useRegion();
  const isShortWindow = useIsShortWindow();
  const pickupTime = formatTime(offer.scheduledPickupAt, timeZone);

  return (
    <>
      {!isShortWindow && (
        <Card variant="tinted">
          <StatRow>
            <StatTile label="Pickup time" value={pickupTime} valueVariant="title" />
            <StatTile label="Passenger" value={offer.passengerFirstName} valueVariant="title" />
          </StatRow>
        </Card>
      )}
      <Card>
        <TripRoute
          trip={offer}
          pickupDetail={isShortWindow && joinDetails(pickupTime, offer.passengerFirstName)}
        />
      </Card>
    </>
  );
}
