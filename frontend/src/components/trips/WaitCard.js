import { StyleSheet } from 'react-native';

import { useNowMs } from '../../hooks/useNowMs.js';
import { useRecordEvent } from '../../hooks/useRecordEvent.js';
import { SPACING } from '../../theme/index.js';
import { formatTimer } from '../../utils/formatDuration.js';
import { getWaitDurationMs, getWaitMinutes, isWaitOpen } from '../../utils/tripRules.js';
import { joinDetails } from '../../utils/tripText.js';
import ErrorBanner from '../ErrorBanner.js';
import { Button, Card, SplitRow, StatTile } from '../ui/index.js';

const START_WAIT = { eventType: 'wait_start', label: 'Start wait', icon: 'play' };
const STOP_WAIT = { eventType: 'wait_stop', label: 'Stop wait', icon: 'pause' };

function WaitTotal({ events }) {
  const nowMs = useNowMs();

  return (
    <StatTile
      label={joinDetails('Wait time', `${getWaitMinutes(events, nowMs)} min`)}
      value={formatTimer(getWaitDurationMs(events, nowMs))}
      valueColor={isWaitOpen(events) ? 'onSurface' : 'onSurfaceVariant'}
    />
  );
}

/** The running total of all waits of `trip`, and the button that starts or stops one. */
export default function WaitCard({ trip }) {
  const { recordEvent, isCoolingDown, errorCode } = useRecordEvent(trip);
  const { eventType, label, icon } = isWaitOpen(trip.events) ? STOP_WAIT : START_WAIT;

  return (
    <Card>
      <SplitRow>
        <WaitTotal events={trip.events} />
        <Button
          variant="tonal"
          icon={isCoolingDown ? 'check' : icon}
          label={isCoolingDown ? 'Saved' : label}
          isDisabled={isCoolingDown}
          onPress={() => recordEvent(eventType)}
          style={styles.button}
        />
      </SplitRow>
      <ErrorBanner errorCode={errorCode} />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: SPACING.xs },
});
