/** The root of each query key. A query for one shift or one offer appends that id. */
export const QUERY_KEYS = {
  driver: ['driver'],
  shifts: ['shifts'],
  shiftTrips: ['shiftTrips'],
  trip: ['trip'],
  messages: ['messages'],
};
