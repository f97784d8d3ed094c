import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { isOfferWithdrawn } from '../../utils/tripText.js';
import ErrorBanner from '../ErrorBanner.js';
import { AppText, Button, Card, Sheet } from '../ui/index.js';
import TripRoute from './TripRoute.js';
import TripStatusBadge from './TripStatusBadge.js';

/** An offer whose countdown ended, or that dispatch withdrew. */
export default function ExpiredOfferSheet({ offer }) {
  const { trips } = useServices();
  const dismissal = useAction(() => trips.dismissOffer(offer));
  const cause = isOfferWithdrawn(offer) ? 'Dispatch withdrew this offer.' : 'The time to accept ran out.';

  const footer = (
    <>
      <ErrorBanner errorCode={dismissal.errorCode} />
      <Button label="Close" onPress={dismissal.runAction} />
    </>
  );

  return (
    <Sheet title="Trip offer" trailing={<TripStatusBadge trip={offer} />} footer={footer}>
      <AppText variant="bodyLarge">{cause} Stay online to get the next one.</AppText>
      <Card>
        <TripRoute trip={offer} />
      </Card>
    </Sheet>
  );
}
