import dayjs from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration.js';

dayjs.extend(durationPlugin);

/** A negative `durationMs`, which a clock correction can cause, counts as zero. Hours do not wrap at 24. */
function splitDuration(durationMs) {
  const duration = dayjs.duration(Math.max(durationMs, 0));
  return { hours: Math.floor(duration.asHours()), minutes: duration.minutes(), seconds: duration.seconds() };
}

function padNumber(value) {
  return String(value).padStart(2, '0');
}

/** Returns "02:30", or "2:14:08" from one hour on. */
export function formatTimer(durationMs) {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const minutesAndSeconds = `${padNumber(minutes)}:${padNumber(seconds)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns "38 min" or "8 h 38 min". */
export function formatDuration(durationMs) {
  const { hours, minutes } = splitDuration(durationMs);
  return hours > 0 ? `${hours} h ${minutes} min` : `${minutes} min`;
}

/** Returns "12 s ago", "4 min ago" or "2 h ago". */
export function formatAge(ageMs) {
  const { hours, minutes, seconds } = splitDuration(ageMs);
  if (hours > 0) {
    return `${hours} h ago`;
  }
  return minutes > 0 ? `${minutes} min ago` : `${seconds} s ago`;
}
