import dayjs from 'dayjs';
import { useWindowDimensions } from 'react-native';

import { useLastPosition } from '../../hooks/useLastPosition.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/index.js';
import { formatAge, formatTimer } from '../../utils/formatDuration.js';
import { StatRow, StatTile } from '../ui/index.js';

// From this age on, dispatch sees the driver's tracking as degraded.
const STALE_FIX_AGE_MS = 3 * 60_000;

// Room for "1 min ago", so that a growing age does not wrap the row and move the button below it.
const FIX_AGE_WIDTH = 126;

function ShiftTimer({ startedAt }) {
  const nowMs = useNowMs();

  return <StatTile label="On shift" value={formatTimer(dayjs(nowMs).diff(startedAt))} />;
}

function LastFixAge() {
  const nowMs = useNowMs();
  const lastFixAtMs = useLastPosition()?.lastFixAtMs;
  const { fontScale } = useWindowDimensions();
  const style = { minWidth: FIX_AGE_WIDTH * Math.min(fontScale, MAX_DISPLAY_FONT_SCALE) };

  if (!lastFixAtMs) {
    return <StatTile label="Last location" value="None yet" valueColor="onSurfaceVariant" style={style} />;
  }

  const ageMs = nowMs - lastFixAtMs;
  return (
    <StatTile
      label="Last location"
      value={formatAge(ageMs)}
      valueColor={ageMs >= STALE_FIX_AGE_MS ? 'error' : 'onSurface'}
      style={style}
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
