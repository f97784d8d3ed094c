import dayjs from 'dayjs';

const MS_PER_MINUTE = 60_000;

// The server has the same table. tests/trip-rule-cases.json keeps the two equal.
const TRANSITIONS = {
  offered: { accepted: 'en_route_pickup' },
  en_route_pickup: { arrived: 'arrived', cancelled: 'cancelled', unassigned: 'unassigned' },
  arrived: {
    wait_start: 'arrived',
    wait_stop: 'arrived',
    on_board: 'on_board',
    no_show: 'no_show',
    cancelled: 'cancelled',
    unassigned: 'unassigned',
  },
  on_board: { wait_start: 'on_board', wait_stop: 'on_board', completed: 'completed', cancelled: 'cancelled' },
};

const ACTIVE_STATUSES = ['en_route_pickup', 'arrived', 'on_board'];

/** Returns the status after `eventType`, or null when `status` does not allow that event. */
export function getNextStatus(status, eventType) {
  return TRANSITIONS[status]?.[eventType] ?? null;
}

export function isTripActive(trip) {
  return ACTIVE_STATUSES.includes(trip.status);
}

export function getTripTarget(trip) {
  return trip.status === 'on_board' ? 'dropoff' : 'pickup';
}

/** Every event that may follow `wait_start` closes the wait, so only the last event can be an open one. */
export function isWaitOpen(events) {
  return events.at(-1)?.type === 'wait_start';
}

/** Returns the sum of all waits. An open wait counts up to `nowMs`, or as zero without `nowMs`. */
export function getWaitDurationMs(events, nowMs) {
  let durationMs = 0;
  events.forEach((event, index) => {
    if (event.type === 'wait_start') {
      const endedAt = events[index + 1]?.at ?? nowMs ?? event.at;
      durationMs += Math.max(0, dayjs(endedAt).diff(event.at));
    }
  });
  return durationMs;
}

export function getWaitMinutes(events, nowMs) {
  return Math.ceil(getWaitDurationMs(events, nowMs) / MS_PER_MINUTE);
}

/** Returns the time until a no-show is allowed. Before arrival that is the whole minimum wait. */
export function getNoShowRemainingMs(trip, nowMs) {
  const arrivedEvent = trip.events.find((event) => event.type === 'arrived');
  const elapsedMs = arrivedEvent ? dayjs(nowMs).diff(arrivedEvent.at) : 0;
  return Math.max(0, trip.noShowWaitMinutes * MS_PER_MINUTE - elapsedMs);
}

/** Returns the code with which the server would refuse `eventType` at `atMs`, or null. */
export function getEventErrorCode(trip, eventType, atMs) {
  if (getNextStatus(trip.status, eventType) === null) return 'invalid-transition';
  if (eventType === 'wait_start' && (!trip.requiresWait || isWaitOpen(trip.events)))
    return 'invalid-transition';
  if (eventType === 'wait_stop' && !isWaitOpen(trip.events)) return 'invalid-transition';
  if (eventType === 'no_show' && getNoShowRemainingMs(trip, atMs) > 0) return 'no-show-too-early';
  return null;
}

/** Returns whether `atMs` lies between the acceptance of `trip` and its end. */
export function wasTripActiveAt(trip, atMs) {
  const [acceptedEvent] = trip.events;
  return atMs >= Date.parse(acceptedEvent.at) && (trip.endedAt === null || atMs <= Date.parse(trip.endedAt));
}

/** Returns the event that has the effect of `decline` on an offer that is already accepted. */
export function buildHandBackEvent(decline) {
  return { ...decline, type: 'unassigned', lat: null, lng: null };
}
