import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes.js';
import { EVENT_LABELS } from '../../constants/tripLabels.js';
import { TRIP_STAGES } from '../../constants/tripStages.js';
import { useRecordEvent } from '../../hooks/useRecordEvent.js';
import ErrorBanner from '../ErrorBanner.js';
import { Button } from '../ui/index.js';

/** Records the next stage of `trip`, or first asks for the signature that completing it requires. */
export default function StageButton({ trip }) {
  const navigation = useNavigation();
  const { recordEvent, isCoolingDown, errorCode } = useRecordEvent(trip);
  const { nextEventType } = TRIP_STAGES[trip.status];
  const needsSignature = nextEventType === 'completed' && trip.requiresSignature;

  return (
    <>
      <ErrorBanner errorCode={errorCode} />
      <Button
        size="large"
        icon={isCoolingDown ? 'check' : undefined}
        label={isCoolingDown ? 'Saved' : EVENT_LABELS[nextEventType]}
        isDisabled={isCoolingDown}
        onPress={() => (needsSignature ? navigation.navigate(ROUTES.SIGNATURE) : recordEvent(nextEventType))}
      />
    </>
  );
}
