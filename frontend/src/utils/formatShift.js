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
  return endedAt ? formatDuration(dayjs(endedAt).diff(startedAt)).replaceAll(' ', '\u00A0') : 'On shift';
}
