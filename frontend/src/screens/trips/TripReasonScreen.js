import { useForm } from 'react-hook-form';

import ErrorBanner from '../../components/ErrorBanner.js';
import ReasonPicker from '../../components/trips/ReasonPicker.js';
import { AppText, Button, Sheet } from '../../components/ui/index.js';
import { CANCEL_REASONS, DECLINE_REASONS } from '../../constants/tripReasons.js';
import { useAction } from '../../hooks/useAction.js';
import { useCloseScreenWhen } from '../../hooks/useCloseScreenWhen.js';
import { useDriverState } from '../../hooks/useDriverState.js';
import { useServices } from '../../hooks/useServices.js';

const FORMS = {
  decline: {
    title: 'Decline this trip?',
    message: 'Dispatch will offer it to another driver.',
    submitLabel: 'Decline trip',
    reasons: DECLINE_REASONS,
    submitReason: (trips, offer, reason) => trips.declineOffer(offer, reason),
  },
  hand_back: {
    title: 'Hand back this trip?',
    message: 'Dispatch will find another driver for the passenger.',
    submitLabel: 'Hand back trip',
    reasons: DECLINE_REASONS,
    submitReason: (trips, trip, reason) => trips.recordEvent(trip, 'unassigned', { reason }),
  },
  cancel: {
    title: 'Cancel this trip?',
    message: 'The ride will not happen. You cannot undo this.',
    submitLabel: 'Cancel trip',
    reasons: CANCEL_REASONS,
    submitReason: (trips, trip, reason) => trips.recordEvent(trip, 'cancelled', { reason }),
  },
};

export default function TripReasonScreen({ navigation, route }) {
  const { action, offerId } = route.params;
  const { title, message, submitLabel, reasons, submitReason } = FORMS[action];
  const { trips } = useServices();
  const { offer, activeTrip } = useDriverState();
  const trip = action === 'decline' ? offer : activeTrip;
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const submission = useAction(({ reason }) => submitReason(trips, trip, reason));

  useCloseScreenWhen(trip?.offerId !== offerId || trip.status === 'expired');

  const footer = (
    <>
      <ErrorBanner errorCode={submission.errorCode} />
      <Button
        variant="dangerFilled"
        label={submitLabel}
        isLoading={submission.isPending}
        onPress={handleSubmit(submission.runAction)}
      />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={() => navigation.goBack()}>
      <AppText variant="bodyLarge">{message}</AppText>
      <ReasonPicker control={control} reasons={reasons} />
    </Sheet>
  );
}
