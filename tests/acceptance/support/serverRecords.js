import { server } from './environment.js';

/** Returns the time of each fix that the server has stored for `driver`, oldest first. */
export async function listFixTimesMs(driver) {
  const shifts = await server.dispatch.listShifts(driver.id);
  const fixLists = await Promise.all(shifts.map((shift) => server.dispatch.listLocationFixes(shift.id)));
  return fixLists.flat().map((fix) => Date.parse(fix.at));
}

export async function listEventTypes(trip) {
  const { events } = await server.dispatch.getTrip(trip.id);
  return events.map((event) => event.type);
}
