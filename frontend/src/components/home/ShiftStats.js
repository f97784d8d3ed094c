import dayjs from 'dayjs';

import { useLastPosition } from '../../hooks/useLastPosition.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { formatAge, formatTimer } from '../../utils/formatDuration.js';
import { StatRow, StatTile } from '../ui/index.js';

// From this age on, dispatch sees the driver's tracking as degraded.
const STALE_FIX_AGE_MS = 3 * 60_000;

function ShiftTimer({ startedAt }) {
  const nowMs = useNowMs();

  return <StatTile label="On shift" value={formatTimer(dayjs(nowMs).diff(startedAt))} />;
}

function LastFixAge() {
  const nowMs = useNowMs();
  const lastFixAtMs = useLastPosition()?.lastFixAtMs;

  if (!lastFixAtMs) {
    return <StatTile label="Last location" value="None yet" valueColor="onSurfaceVariant" />;
  }

  const ageMs = nowMs - lastFixAtMs;
  return (
    <StatTile
      label="Last location"
      value={formatAge(ageMs)}
      valueColor={ageMs >= STALE_FIX_AGE_MS ? 'error' : 'onSurface'}
    />
  );
}

/** The shift timer and the age of the last fix. Each ticks by itself, so that a tick renders nothing else. */
export default function ShiftStats({ shift }) {
  return (
    <StatRow>
      <ShiftTimer startedAt={shift.startedAt} />
      <LastFixAge />
    </StatRow>
  );
}
