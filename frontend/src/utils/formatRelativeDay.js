import dayjs from 'dayjs';

import { formatDay, getDayKey } from './formatDate.js';

const LABELS_BY_DAY_OFFSET = ['Today', 'Tomorrow'];

/** Returns "Today", "Tomorrow" or "Thu, Jan 7", by the calendar of `timeZone`. */
export function formatRelativeDay(at, nowMs, timeZone) {
  const dayOffset = dayjs(getDayKey(at, timeZone)).diff(getDayKey(nowMs, timeZone), 'day');
  return LABELS_BY_DAY_OFFSET[dayOffset] ?? formatDay(at, timeZone);
}
