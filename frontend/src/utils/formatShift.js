import dayjs from 'dayjs';

import { formatTime } from './formatDate.js';
import { formatDuration } from './formatDuration.js';

/** Returns "7:02 AM – 3:40 PM", or "Since 7:02 AM" for an open shift. */
export function formatShiftHours({ startedAt, endedAt }, timeZone) {
  const startTime = formatTime(startedAt, timeZone);
  return endedAt ? `${startTime} – ${formatTime(endedAt, timeZone)}` : `Since ${startTime}`;
}

/** Returns "8 h 38 min" with spaces that do not break, or "On shift" for an open shift. */
export function formatShiftDuration({ startedAt, endedAt }) {
  if (!endedAt) return 'On shift';

  // The times beside the duration omit seconds, so it must omit them too.
  const durationMs = dayjs(endedAt).diff(dayjs(startedAt).startOf('minute'));
  return formatDuration(durationMs).replaceAll(' ', '\u00A0');
}
