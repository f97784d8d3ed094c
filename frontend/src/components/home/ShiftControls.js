import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ROUTES } from '../../constants/routes.js';
import { useAction } from '../../hooks/useAction.js';
import { useCooldown } from '../../hooks/useCooldown.js';
import { useServices } from '../../hooks/useServices.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import ErrorBanner from '../ErrorBanner.js';
import { Button } from '../ui/index.js';

/** GO ONLINE and GO OFFLINE. An open shift that this phone does not track offers both. */
export default function ShiftControls({ shift, activeTrip, canTakeOverShift }) {
  const navigation = useNavigation();
  const { haptics, permissions, shifts } = useServices();
  const { isOffline, waitingCount } = useSyncStatus();
  const { isCoolingDown, startCooldown } = useCooldown();
  // The refusal is tied to one trip, so that it disappears when that trip ends.
  const [blockingOfferId, setBlockingOfferId] = useState(null);

  const shiftChange = useAction(async (changeShift) => {
    await changeShift();
    startCooldown();
    haptics.playSuccess();
  });

  const permissionCheck = useAction(async () => {
    const { blocker } = await permissions.refreshPermissions();
    if (blocker) {
      navigation.navigate(ROUTES.PERMISSIONS, { shouldGoOnline: true });
    } else {
      await shiftChange.runAction(shifts.goOnline);
    }
  });

  function handleGoOffline() {
    if (activeTrip) {
      setBlockingOfferId(activeTrip.offerId);
      haptics.playWarning();
    } else if (isOffline && waitingCount > 0) {
      navigation.navigate(ROUTES.GO_OFFLINE);
    } else {
      shiftChange.runAction(shifts.goOffline);
    }
  }

  const isBlockedByTrip = activeTrip?.offerId === blockingOfferId;
  const buttonProps = { icon: 'power', isDisabled: isCoolingDown, isLoading: shiftChange.isPending };

  return (
    <>
      {/* Below the buttons, the error could be outside a small screen. */}
      {isBlockedByTrip && <ErrorBanner tone="warning" errorCode="trip-in-progress" />}
      <ErrorBanner errorCode={shiftChange.errorCode ?? permissionCheck.errorCode} />
      {(!shift || canTakeOverShift) && (
        <Button size="large" label="GO ONLINE" onPress={permissionCheck.runAction} {...buttonProps} />
      )}
      {shift && <Button variant="danger" label="GO OFFLINE" onPress={handleGoOffline} {...buttonProps} />}
    </>
  );
}
