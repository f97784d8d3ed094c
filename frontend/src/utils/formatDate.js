// Zones are formatted with Intl, because the dayjs timezone plugin gives wrong results on Hermes.
const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  day: { weekday: 'short', month: 'short', day: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  numericDate: { year: 'numeric', month: '2-digit', day: '2-digit' },
};

// Constructing a formatter costs far more than using one, and lists format several dates per row.
const formatters = new Map();

function formatInZone(formatName, at, timeZone) {
  const key = `${formatName} ${timeZone}`;
  if (!formatters.has(key)) {
    formatters.set(key, new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS[formatName], timeZone }));
  }
  return formatters.get(key).format(new Date(at));
}

/** Returns "9:40 AM". Here and below, `at` is an ISO 8601 string or epoch milliseconds. */
export function formatTime(at, timeZone) {
  // A no-break space keeps AM or PM on the line of its time.
  return formatInZone('time', at, timeZone).replace(/\s/, '\u00A0');
}

/** Returns "Thu, Jan 7". */
export function formatDay(at, timeZone) {
  return formatInZone('day', at, timeZone);
}

/** Returns "Thu, Jan 7, 9:40 AM". */
export function formatDayAndTime(at, timeZone) {
  return `${formatDay(at, timeZone)}, ${formatTime(at, timeZone)}`;
}

/** Returns "January 2027". */
export function formatMonth(at, timeZone) {
  return formatInZone('month', at, timeZone);
}

/** Returns the calendar date in `timeZone` as "2027-01-07". */
export function getDayKey(at, timeZone) {
  const [month, day, year] = formatInZone('numericDate', at, timeZone).split('/');
  return `${year}-${month}-${day}`;
}
